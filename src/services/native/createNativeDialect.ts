import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Dialect } from 'kysely';
import { ExpoDialect } from 'kysely-expo';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { DATABASE_FILE_NAME } from '../expoServices';

export async function createNativeDialect(): Promise<Dialect> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // The flag on the directory covers the journal too. Android's manifest turns backups off.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(defaultDatabaseDirectory);
  return new ExpoDialect({ database });
}
