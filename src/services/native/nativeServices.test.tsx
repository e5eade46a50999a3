import { Asset } from 'expo-asset';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createNativeDialect } from './createNativeDialect';
import { loadNativeInferenceSession } from './loadNativeInferenceSession';
import { nativeFileSharing } from './nativeFileSharing';
import { nativeHaptics } from './nativeHaptics';

const mockFiles = new Map();

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async () => mockFiles.size > 0,
    unlink: async () => mockFiles.clear(),
    mkdir: async () => undefined,
    writeFile: async (path, text) => mockFiles.set(path, text),
    appendFile: async (path, text) => mockFiles.set(path, mockFiles.get(path) + text),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  openDatabaseAsync: async () => ({}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

function shareCsv(fileName, chunks) {
  return nativeFileSharing.shareFile({ fileName, mimeType: 'text/csv', chunks });
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

describe('nativeFileSharing', () => {
  it('writes the chunks in order and shares the file by URL', async () => {
    await shareCsv('history.csv', ['a', 'b']);

    expect(mockFiles.get('/cache/exports/history.csv')).toBe('ab');
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/exports/history.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('deletes the previous export', async () => {
    await shareCsv('first.csv', ['a']);

    await shareCsv('second.csv', ['b']);

    expect([...mockFiles.keys()]).toEqual(['/cache/exports/second.csv']);
  });
});

it('excludes the database directory from backups on iOS', async () => {
  await createNativeDialect();

  const expectedCalls = Platform.OS === 'ios' ? [['/documents/SQLite']] : [];
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

it('plays haptics through the function that needs no permission', () => {
  nativeHaptics.playFeedback('selection');

  const expectedFunction =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync : Haptics.selectionAsync;
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it.each([
  ['is not linked', undefined],
  ['fails to install', { install: () => false }],
])('rejects before reading the model when ONNX Runtime %s', async (_description, nativeModule) => {
  NativeModules.Onnxruntime = nativeModule;
  const fromModule = jest.spyOn(Asset, 'fromModule');

  await expect(loadNativeInferenceSession()).rejects.toThrow('Onnxruntime.install');
  expect(fromModule).not.toHaveBeenCalled();
});
