import { Buffer } from 'node:buffer';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';

import {
  scheduleSharedCopyCleanup,
  SHARED_COPY_RETENTION_MS,
  shareSheet,
} from '@/services/device/share-sheet';

import { File, readSandbox } from './support/expo-file-system';

jest.mock('expo-sharing');
jest.useFakeTimers();

const pdf = { bytes: Buffer.from('%PDF'), mimeType: 'application/pdf', fileName: 'Invoice.pdf' };
const listCopies = () => Object.values(readSandbox());

async function shareAndRelaunch(elapsedMs) {
  await shareSheet.shareFile(pdf);
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + elapsedMs);
  scheduleSharedCopyCleanup();
  jest.advanceTimersByTime(0);
}

beforeEach(() => {
  jest.clearAllTimers();
  shareAsync.mockResolvedValue(undefined);
});

test('shares the file under its own name and type', async () => {
  await shareSheet.shareFile(pdf);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/Invoice\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('keeps the copy for a receiver that reads it after the sheet has closed', async () => {
  await shareSheet.shareFile(pdf);
  jest.advanceTimersByTime(SHARED_COPY_RETENTION_MS - 1);
  expect(listCopies()).toEqual(['%PDF']);
});

test('deletes the copy after the retention time', async () => {
  await shareSheet.shareFile(pdf);
  jest.advanceTimersByTime(SHARED_COPY_RETENTION_MS);
  expect(listCopies()).toEqual([]);
});

test('deletes the copy at once when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
  await expect(shareSheet.shareFile(pdf)).rejects.toThrow('Another share request');
  expect(listCopies()).toEqual([]);
});

test('refuses to share a truncated copy', async () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(1);
  await expect(shareSheet.shareFile(pdf)).rejects.toThrow('ENOSPC');
});

test('a launch deletes an expired copy', async () => {
  await shareAndRelaunch(SHARED_COPY_RETENTION_MS);
  expect(listCopies()).toEqual([]);
});

test('a launch keeps a recent copy', async () => {
  await shareAndRelaunch(1000);
  expect(listCopies()).toEqual(['%PDF']);
});
