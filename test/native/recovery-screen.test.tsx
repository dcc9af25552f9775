import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';

import { keychain } from './support/keychain';
import { launchApp } from './support/launch';
import { renderApp } from './support/render-app';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchApp();
  keychain.clear();
  await renderApp((await launchApp()).lifecycle);
});

test('a database without its key opens the recovery screen', async () => {
  expect(await screen.findByText('Your records can’t be unlocked')).toBeOnTheScreen();
});

test('cancelling the erasure creates no new key', async () => {
  await pressButton('Erase and start again');
  await pressButton('Cancel');
  expect(keychain.size).toBe(0);
});

test('confirming the erasure opens onboarding', async () => {
  await pressButton('Erase and start again');
  await pressButton('Erase');
  expect(await screen.findByRole('button', { name: /^Country/ })).toBeOnTheScreen();
});
