import type { Database } from './schema';

export interface Variable {
  name: string;
  /** Canonical stored text. */
  value: string;
  updatedAt: string;
}

export async function loadVariables(db: Database): Promise<Variable[]> {
  return db
    .selectFrom('variables')
    .select(['name', 'value', 'updated_at as updatedAt'])
    .orderBy('name')
    .execute();
}

/** Inserts or replaces `variable`. A different `previousName` is removed in the same transaction. */
export async function saveVariable(
  db: Database,
  variable: Variable,
  previousName: string = variable.name,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await deleteVariable(transaction, previousName);
    await transaction
      .replaceInto('variables')
      .values({ name: variable.name, value: variable.value, updated_at: variable.updatedAt })
      .execute();
  });
}

export async function deleteVariable(db: Database, name: string): Promise<void> {
  await db.deleteFrom('variables').where('name', '=', name).execute();
}
