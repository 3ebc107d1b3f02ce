import { splitIntoChunks } from '../models/chunks';
import type { Content } from '../models/content';
import { FailureError } from '../models/failure';
import type { SqlStatement } from '../services/SqlDriver';
import type { Database } from './createDatabase';

const SHA_IS_LISTED = 'sha256 IN (SELECT value FROM json_each(?))';

export function buildInsertContent({ sha256, bytes }: Content): SqlStatement {
  // SQLite binds an empty buffer, whose address is null, as NULL.
  return {
    sql: `INSERT INTO Content (sha256, bytes) VALUES (?, coalesce(?, x'')) ON CONFLICT DO NOTHING`,
    params: [sha256, bytes],
  };
}

function getContentValue<Value>(valuesBySha: Map<string, Value>, sha256: string): Value {
  const value = valuesBySha.get(sha256);
  if (value === undefined) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return value;
}

/** Returns the bytes in the order of `shas`. The caller bounds their total size. */
export async function readContents(database: Database, shas: string[]): Promise<Uint8Array[]> {
  const rows = await database.runQuery<Content>(
    `SELECT sha256, bytes FROM Content WHERE ${SHA_IS_LISTED}`,
    [JSON.stringify(shas)],
  );
  const bytesBySha = new Map(rows.map(row => [row.sha256, row.bytes]));
  return shas.map(sha256 => getContentValue(bytesBySha, sha256));
}

export async function readContent(database: Database, sha256: string): Promise<Uint8Array> {
  const [bytes] = await readContents(database, [sha256]);
  return bytes;
}

/** Returns `items` in order, each with the size of its content. */
export async function addContentSizes<Item extends { sha256: string }>(
  database: Database,
  items: Item[],
): Promise<(Item & { sizeBytes: number })[]> {
  const shas = items.map(item => item.sha256);
  const rows = await database.runQuery<{ sha256: string; sizeBytes: number }>(
    `SELECT sha256, length(bytes) AS sizeBytes FROM Content WHERE ${SHA_IS_LISTED}`,
    [JSON.stringify(shas)],
  );
  const sizesBySha = new Map(rows.map(row => [row.sha256, row.sizeBytes]));
  return items.map(item => ({ ...item, sizeBytes: getContentValue(sizesBySha, item.sha256) }));
}

/** Yields `items` in order and in bounded chunks, each item with its bytes. */
export async function* readContentChunks<Item extends { sha256: string; sizeBytes: number }>(
  database: Database,
  items: Item[],
): AsyncGenerator<(Item & { bytes: Uint8Array })[]> {
  for (const chunk of splitIntoChunks(items, item => item.sizeBytes)) {
    const contents = await readContents(
      database,
      chunk.map(item => item.sha256),
    );
    yield chunk.map((item, index) => ({ ...item, bytes: contents[index] }));
  }
}

/** Yields each distinct content of `shas` once, in bounded chunks. */
export async function* readContentsBySha(
  database: Database,
  shas: string[],
): AsyncGenerator<Content[]> {
  const items = Array.from(new Set(shas), sha256 => ({ sha256 }));
  yield* readContentChunks(database, await addContentSizes(database, items));
}
