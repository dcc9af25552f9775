import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { DatePicker } from '@/components/form/date-field';
import { List } from '@/components/list';
import { Sheet } from '@/components/sheet';
import { UiProvider } from '@/components/ui-provider';
import { RuleError } from '@/domain/errors';
import { RuntimeContext } from '@/providers/runtime-context';
import { TodayProvider } from '@/providers/today-provider';

jest.useFakeTimers();

const runtime = { clock: { getNow: () => new Date('2027-01-07T12:00:00').getTime() } };

async function renderComponent(element) {
  render(
    <RuntimeContext value={runtime}>
      <TodayProvider>
        <UiProvider>{element}</UiProvider>
      </TodayProvider>
    </RuntimeContext>,
  );
  await screen.findAllByRole('button');
}

function pressControl(name, role = 'button') {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test('a second tap in the same frame does not repeat a pending action', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderComponent(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a refused action shows its reason', async () => {
  const error = new RuleError('refused', 'This is the reason.');
  await renderComponent(<Button label="Save" onPress={() => Promise.reject(error)} />);
  await pressControl('Save');
  expect(screen.getByText('This is the reason.')).toBeOnTheScreen();
});

test('a sheet hides the screen under it from screen readers', async () => {
  await renderComponent(
    <>
      <Button label="Save" onPress={() => {}} />
      <Sheet title="Options" onClose={() => {}} />
    </>,
  );
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the view that the keyboard resizes has no entering animation', async () => {
  await renderComponent(<Sheet title="Options" onClose={() => {}} />);
  const keyboardAvoidingView = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(keyboardAvoidingView.findAll((node) => node.props.entering).length).toBe(0);
});

if (Platform.OS === 'android') {
  test('a list dismisses the keyboard on a drag', async () => {
    const empty = { icon: 'search', title: 'No rows', action: { label: 'Add', onPress() {} } };
    await renderComponent(<List list={{ rows: [] }} empty={empty} />);
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardDismissMode).toBe('on-drag');
  });

  test('Back closes the topmost sheet', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderComponent(
      <>
        <Sheet title="Lower" onClose={() => onClose('lower')} />
        <Sheet title="Upper" onClose={() => onClose('upper')} />
      </>,
    );
    const [, handleBackPress] = addBackListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(onClose.mock.calls).toEqual([['upper']]);
  });
}

test('the calendar jumps by a year', async () => {
  const onChange = jest.fn();
  await renderComponent(<DatePicker label="Date" value="2027-02-10" onChange={onChange} />);
  await pressControl(/^Date:/);
  await pressControl('Next year');
  await pressControl('February 29, 2028', 'checkbox');
  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

test('the calendar disables the days after maxDate', async () => {
  await renderComponent(<DatePicker label="Date" value={null} maxDate="2027-01-07" />);
  await pressControl(/^Date:/);
  expect(screen.getByRole('checkbox', { name: 'January 7, 2027' })).toBeEnabled();
  expect(screen.getByRole('checkbox', { name: 'January 8, 2027' })).toBeDisabled();
});
