import { openDatabaseAsync } from 'expo-sqlite';
import type { Dialect } from 'kysely';
import { ExpoDialect } from 'kysely-expo';

import { DATABASE_FILE_NAME } from '../../src/services/expoServices';

export async function createPreviewDialect(): Promise<Dialect> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // ExpoDialect calls execSync once, which in a browser needs SharedArrayBuffer.
  database.execSync = (source) => void database.execAsync(source);
  return new ExpoDialect({ database });
}
