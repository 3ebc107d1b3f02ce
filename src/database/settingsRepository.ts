import { DEFAULT_SETTINGS, type Settings } from '../models/settings';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

export async function readSettings(database: Database): Promise<Settings> {
  const rows = await database.runQuery<{ name: string; value: string }>(
    'SELECT name, value FROM Setting',
  );
  const storedSettings = Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function buildSetSettings(settings: Partial<Settings>): SqlStatement[] {
  return Object.entries(settings).map(([name, value]) => ({
    sql: 'INSERT OR REPLACE INTO Setting (name, value) VALUES (?, ?)',
    params: [name, JSON.stringify(value)],
  }));
}
