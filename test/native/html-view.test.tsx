import { beforeEach, expect, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from '@/services/device/html-view';

const getWebView = () => screen.getByLabelText('Preview');

beforeEach(() => {
  render(
    <HtmlView
      html="<p>Invoice</p>"
      contentWidth={794}
      isInteractive
      accessibilityLabel="Preview"
    />,
  );
});

test('shows the HTML with JavaScript disabled', () => {
  expect(getWebView().props).toMatchObject({
    source: { html: '<p>Invoice</p>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://client.example/', false],
  ['tel:0302312500', false],
])('the permission to load %s is %s', (url, expected) => {
  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the web view after %s',
  (eventName) => {
    const terminatedWebView = getWebView();
    fireEvent(terminatedWebView, eventName);
    expect(getWebView() === terminatedWebView).toBe(false);
  },
);
