import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';

import { emitAppState } from './support/app-state';
import { openLifecycle, renderApp } from './support/render-app';
import { openTestStore } from '../support/store';

// The permission hook stays real, and only the native calls behind it are replaced.
jest.mock('expo-camera', () => {
  const getMethod = jest.fn();
  const { createPermissionHook } = jest.requireActual('expo');
  return {
    CameraView: jest.requireActual('expo-camera').CameraView,
    Camera: { getCameraPermissionsAsync: getMethod },
    useCameraPermissions: createPermissionHook({ getMethod, requestMethod: getMethod }),
  };
});

const GRANTED = { granted: true, canAskAgain: true };
const PERMANENTLY_DENIED = { granted: false, canAskAgain: false };
const PHOTO_URI = 'file:///cache/Camera/photo.jpg';
const importPhoto = jest.fn();

const findButton = (name) => screen.findByRole('button', { name });
const emitCameraEvent = (name) => fireEvent(screen.UNSAFE_getByType(CameraView), name);

async function openScanner(permission) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  const { sqlite } = await openTestStore();
  const lifecycle = await openLifecycle(sqlite.export(), { images: { importPhoto } });
  await renderApp(lifecycle, '/scan-receipt');
}

beforeEach(() => {
  importPhoto.mockResolvedValue({ bytes: Uint8Array.of(1), mimeType: 'image/jpeg' });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: PHOTO_URI });
});

test('disables the shutter until the camera is ready', async () => {
  await openScanner(GRANTED);
  expect(await findButton('Take photo')).toBeDisabled();
});

test('passes the camera’s file to the image service, then opens the form', async () => {
  await openScanner(GRANTED);
  const shutterButton = await findButton('Take photo');
  emitCameraEvent('cameraReady');
  await act(async () => fireEvent.press(shutterButton));

  expect(importPhoto).toHaveBeenCalledWith(PHOTO_URI, { maxDimensionPx: 2400 });
  expect(await findButton('View receipt')).toBeOnTheScreen();
});

test('explains a camera that fails to start', async () => {
  await openScanner(GRANTED);
  await findButton('Take photo');
  emitCameraEvent('mountError');

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('opens the system settings when the system no longer prompts', async () => {
  await openScanner(PERMANENTLY_DENIED);
  const settingsButton = await findButton('Open phone settings');
  await act(async () => fireEvent.press(settingsButton));

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('starts the camera on return from granting access in the system settings', async () => {
  await openScanner(PERMANENTLY_DENIED);
  await findButton('Open phone settings');
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await emitAppState('active');

  expect(await findButton('Take photo')).toBeOnTheScreen();
});
