import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getCalendars, getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { backupFiles } from '@/adapters/backup-files';
import { getRegionalSettings } from '@/adapters/regional-settings';
import { tokenStore } from '@/adapters/token-store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test('a backup is written to the cache and shared from there', async () => {
  const file = { uri: 'file:///cache/backup.json', create: jest.fn(), write: jest.fn() };
  File.mockImplementation(() => file);
  await backupFiles.shareFile('backup.json', '{}');

  expect(File).toHaveBeenLastCalledWith('cache', 'backup.json');
  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  expect(file.write).toHaveBeenCalledWith('{}');
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/json' }),
  );
});

test('picking accepts any type and reports the size without reading', async () => {
  const bytes = jest.fn(async () => Uint8Array.of(1));
  File.mockImplementation(() => ({ size: 7, bytes }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'content://backup' }] });
  const file = await backupFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(file.byteCount).toBe(7);
  expect(bytes).not.toHaveBeenCalled();
  expect(await file.readBytes()).toEqual(Uint8Array.of(1));
});

test('a cancelled pick is null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await backupFiles.pickFile()).toBeNull();
});

test('the first weekday is converted to count from Sunday as 0', () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE' }]);
  getCalendars.mockReturnValue([
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  ]);

  expect(getRegionalSettings()).toEqual({
    locale: 'de-DE',
    timezone: 'Europe/Berlin',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('the token stays on this device', async () => {
  await tokenStore.saveToken('token');

  expect(setItemAsync).toHaveBeenCalledWith('proPurchaseToken', 'token', { keychainAccessible: 1 });
});
