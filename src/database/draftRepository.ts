import type { EditorDraft, DraftKey } from '../models/editorDraft';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

export async function listDrafts(database: Database, projectId: string): Promise<EditorDraft[]> {
  const rows = await database.runQuery<EditorDraft>(
    'SELECT projectId, draftKey, text FROM Draft WHERE projectId = ?',
    [projectId],
  );
  return rows.map(row => ({ ...row, text: JSON.parse(row.text) }));
}

/** Stores nothing when the project has been deleted in the meantime. */
export function buildSetDraft({ projectId, draftKey, text }: EditorDraft): SqlStatement {
  // Quoting 5 MB would stall the main thread, so SQLite quotes any text that the driver can bind.
  const isBindable = text.isWellFormed() && !text.includes('\0');
  return {
    sql: `INSERT OR REPLACE INTO Draft (projectId, draftKey, text)
      SELECT id, ?, ${isBindable ? 'json_quote(?)' : '?'} FROM Project WHERE id = ?`,
    params: [draftKey, isBindable ? text : JSON.stringify(text), projectId],
  };
}

export function buildDeleteDrafts(projectId: string, draftKeys: DraftKey[]): SqlStatement {
  return {
    sql: 'DELETE FROM Draft WHERE projectId = ? AND draftKey IN (SELECT value FROM json_each(?))',
    params: [projectId, JSON.stringify(draftKeys)],
  };
}
