import type { DatabaseConnection } from '../db/openDatabase';
import type { Database } from '../db/schema';

/** Runs `write` and resolves to whether it succeeded. Never rejects. */
export type Persist = (
  failureMessage: string,
  write: (db: Database) => Promise<unknown>,
) => Promise<boolean>;

/** An unavailable database is reported once, at launch, so its skipped writes report nothing. */
export function createPersist(
  connection: DatabaseConnection,
  reportFailure: (failureMessage: string) => void,
): Persist {
  return async (failureMessage, write) => {
    if (connection.status !== 'ready') return false;
    try {
      await write(connection.db);
      return true;
    } catch {
      reportFailure(failureMessage);
      return false;
    }
  };
}
