import type { Database } from './schema';

export interface StoredEditorState {
  /** The unfinished expression, in the editor's own serialization. */
  expression: string;
  /** Canonical stored text, or null before the first result. */
  ans: string | null;
}

export const EMPTY_EDITOR_STATE: StoredEditorState = { expression: '', ans: null };

export async function loadEditorState(db: Database): Promise<StoredEditorState> {
  const row = await db.selectFrom('editor_state').select(['expression', 'ans']).executeTakeFirst();
  return row ?? EMPTY_EDITOR_STATE;
}

export async function saveEditorState(db: Database, state: StoredEditorState): Promise<void> {
  await db
    .replaceInto('editor_state')
    .values({ id: 1, expression: state.expression, ans: state.ans })
    .execute();
}
