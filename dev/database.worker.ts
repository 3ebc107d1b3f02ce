import { expose } from 'comlink';
import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlRow, SqlStatement } from '../src/services/SqlDriver';
import { runSqlJsBatch, runSqlJsQuery } from './runSqlJs';

const STORAGE_KEY = 'schemaproof.sqlite';

/** `export()` reopens the connection, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'max_page_count', 'synchronous'];

class StoredDatabase {
  private readonly databasePromise = openDatabase();

  async waitUntilOpen(): Promise<void> {
    await this.databasePromise;
  }

  async runQuery(statement: SqlStatement): Promise<SqlRow[]> {
    return runSqlJsQuery(await this.databasePromise, statement);
  }

  /** Resolves to whether the batch inserted, updated or deleted a row. */
  async runBatch(statements: SqlStatement[]): Promise<boolean> {
    const database = await this.databasePromise;
    const previousChangeCount = readChangeCount(database);
    runSqlJsBatch(database, statements);
    return readChangeCount(database) > previousChangeCount;
  }

  async persistDatabase(): Promise<void> {
    await set(STORAGE_KEY, exportDatabase(await this.databasePromise));
  }
}

async function openDatabase(): Promise<Database> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  return new sqlJs.Database(storedBytes);
}

function readChangeCount(database: Database): number {
  const [row] = runSqlJsQuery(database, { sql: 'SELECT total_changes() AS changeCount' });
  return Number(row.changeCount);
}

function exportDatabase(database: Database): Uint8Array {
  const pragmaStatements = CONNECTION_PRAGMAS.map(name => {
    const [row] = runSqlJsQuery(database, { sql: `PRAGMA ${name}` });
    return `PRAGMA ${name} = ${row[name]}`;
  });
  const bytes = database.export();
  database.exec(pragmaStatements.join(';'));
  return bytes;
}

export type { StoredDatabase };

expose(new StoredDatabase());
