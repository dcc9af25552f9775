import { beforeAll, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { openLifecycle, renderApp } from './support/render-app';
import { saveSampleBusiness } from '../../dev/sample/sample-business';
import { buildRouteHref, listProtectedPaths } from '../support/route-paths';
import { openTestStore } from '../support/store';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ granted: true }],
}));

const ERROR_TEXT = /Something went wrong|could not be shown|does not exist|couldn’t start/;

let sampleBytes;
let routeParameters;

beforeAll(async () => {
  const { store, sqlite, driver } = await openTestStore({ profile: null });
  await saveSampleBusiness(store);
  const [[documentId, clientId]] = await driver.executeQuery(
    "SELECT id, client_id FROM document_summaries WHERE status = 'partially_paid'",
    [],
  );
  routeParameters = { documentId, clientId };
  sampleBytes = sqlite.export();
});

async function openSampleLifecycle() {
  const lifecycle = await openLifecycle(sampleBytes.slice());
  // The number series screen has no content without this reply from the server.
  const { api } = lifecycle.bootStore.getState().runtime;
  jest.spyOn(api, 'listSeriesLetters').mockResolvedValue(['', 'B']);
  return lifecycle;
}

test.each(listProtectedPaths())('%s renders the sample business', async (path) => {
  const logError = jest.spyOn(console, 'error');
  const location = buildRouteHref(path, routeParameters);

  await renderApp(await openSampleLifecycle(), location);

  expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  expect(screen.queryByText(ERROR_TEXT)).not.toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('the Documents tab loads its rows out of sight', async () => {
  jest.requireMock('@/components/use-has-elapsed').useHasElapsed.mockReturnValue(true);

  await renderApp(await openSampleLifecycle());

  expect(screen.queryAllByText('Paid', { includeHiddenElements: true })).not.toHaveLength(0);
  expect(screen.queryByText('Paid')).not.toBeOnTheScreen();
});

test('an empty database opens onboarding', async () => {
  await renderApp(await openLifecycle());
  expect(await screen.findByRole('button', { name: /^Country/ })).toBeOnTheScreen();
});

test('an unknown link opens the not-found screen', async () => {
  await renderApp(await openSampleLifecycle(), '/unknown');
  expect(await screen.findByText('This page does not exist')).toBeOnTheScreen();
});
