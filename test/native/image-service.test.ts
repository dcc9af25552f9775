import { Buffer } from 'node:buffer';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_FILE_BYTES } from '@/domain/limits';
import { deleteTemporaryFile } from '@/services/device/file-system';
import { createImageService, MAX_PNG_BYTES } from '@/services/device/image-service';

import { readSandbox, writeCacheFile } from './support/expo-file-system';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const images = createImageService(deleteTemporaryFile);
const options = { maxDimensionPx: 600 };
let image;
let context;

function mockPickedAsset(overrides = {}) {
  launchImageLibraryAsync.mockImplementation(async () => {
    const uri = writeCacheFile('ImagePicker', 'picked');
    return {
      canceled: false,
      assets: [{ uri, mimeType: 'image/jpeg', fileSize: 1, ...overrides }],
    };
  });
}

beforeEach(() => {
  const saveAsync = async () => ({
    uri: writeCacheFile('ImageManipulator', 'encoded'),
    base64: 'AQID',
  });
  image = { width: 300, height: 400, saveAsync: jest.fn(saveAsync), release() {} };
  context = { renderAsync: jest.fn(async () => image), resize: jest.fn(), release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  mockPickedAsset();
});

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
  ['image/webp', 'image/png'],
])('encodes %s as %s', async (mimeType, expectedMimeType) => {
  mockPickedAsset({ mimeType });
  expect(await images.pickImage(options)).toEqual({
    bytes: Uint8Array.of(1, 2, 3),
    mimeType: expectedMimeType,
  });
});

test('encodes an image as JPEG when its PNG exceeds MAX_PNG_BYTES', async () => {
  mockPickedAsset({ mimeType: 'image/webp' });
  image.saveAsync.mockResolvedValueOnce({
    uri: writeCacheFile('ImageManipulator', 'encoded'),
    base64: Buffer.alloc(MAX_PNG_BYTES + 1).toString('base64'),
  });
  expect((await images.pickImage(options)).mimeType).toBe('image/jpeg');
});

test('scales the longer side down to maxDimensionPx', async () => {
  await images.pickImage({ maxDimensionPx: 100 });
  expect(context.resize).toHaveBeenCalledWith({ width: 75, height: 100 });
});

test('does not enlarge a small image', async () => {
  await images.pickImage(options);
  expect(context.resize).not.toHaveBeenCalled();
});

test('picking leaves no temporary file', async () => {
  await images.pickImage(options);
  expect(readSandbox()).toEqual({});
});

test('importing a photo leaves no temporary file', async () => {
  await images.importPhoto(writeCacheFile('Camera', 'photo.jpg'), options);
  expect(readSandbox()).toEqual({});
});

test('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await images.pickImage(options)).toBeNull();
});

test('refuses a file over the size limit without decoding it', async () => {
  mockPickedAsset({ fileSize: MAX_FILE_BYTES + 1 });
  await expect(images.pickImage(options)).rejects.toMatchObject({ code: 'image_too_large' });
  expect(context.renderAsync).not.toHaveBeenCalled();
});

test('refuses a file that the picker cannot read', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  await expect(images.pickImage(options)).rejects.toMatchObject({ code: 'image_unreadable' });
});

test('refuses a file that cannot be decoded, and deletes its copy', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(images.pickImage(options)).rejects.toMatchObject({ code: 'image_unreadable' });
  expect(readSandbox()).toEqual({});
});

test('does not report full storage as an unreadable image', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('ENOSPC (No space left on device)'));
  await expect(images.pickImage(options)).rejects.toThrow('ENOSPC');
});
