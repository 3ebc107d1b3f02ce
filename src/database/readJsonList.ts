import type { SqlValue } from '../services/SqlDriver';
import type { Database } from './createDatabase';

type ListQuery = {
  /** Comma-separated. Each becomes a field of an item. */
  columns: string;
  /** By column, an SQL expression to read instead of it, such as `json(column)` for a JSON column. */
  conversions?: Partial<Record<string, string>>;
  /** What follows FROM: one table and its WHERE clause. */
  source: string;
  params: SqlValue[];
};

/**
 * Reads a list of thousands of rows as one JSON text, in the order of insertion. SQLite builds the
 * text on its own thread, whereas the driver converts rows one value at a time on the main thread.
 */
export async function readJsonList<Item>(
  database: Database,
  { columns, conversions = {}, source, params }: ListQuery,
): Promise<Item[]> {
  const members = columns.split(/,\s*/).map(name => `'${name}', ${conversions[name] ?? name}`);
  const [{ items }] = await database.runQuery<{ items: string }>(
    `SELECT json_group_array(json_object(${members.join(', ')}) ORDER BY rowid) AS items
      FROM ${source}`,
    params,
  );
  return JSON.parse(items);
}
