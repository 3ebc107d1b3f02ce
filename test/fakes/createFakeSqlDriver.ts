import initSqlJs from 'sql.js';
import { runSqlJsBatch, runSqlJsQuery } from '../../dev/runSqlJs';
import type { SqlStatement } from '../../src/services/SqlDriver';

const sqlJs = initSqlJs();

export const DISK_FULL_MESSAGE = 'database or disk is full';

/** Real SQLite in memory. `fileBytes` is the result of an earlier `exportFile`. */
export async function createFakeSqlDriver(fileBytes?: Uint8Array) {
  const database = new (await sqlJs).Database(fileBytes);
  let nextWriteError: Error | null = null;

  return {
    async runQuery(statement: SqlStatement) {
      return runSqlJsQuery(database, statement);
    },
    async runBatch(statements: SqlStatement[]) {
      const error = nextWriteError;
      nextWriteError = null;
      if (error !== null) {
        throw error;
      }
      runSqlJsBatch(database, statements);
    },
    failNextWrite(message = DISK_FULL_MESSAGE) {
      nextWriteError = new Error(message);
    },
    /** Makes SQLite itself report a full disk once the file grows by more than `freePageCount`. */
    limitFreePages(freePageCount: number) {
      const [{ page_count: pageCount }] = runSqlJsQuery(database, { sql: 'PRAGMA page_count' });
      database.run(`PRAGMA max_page_count = ${Number(pageCount) + freePageCount}`);
    },
    countRows(table: string) {
      return runSqlJsQuery(database, { sql: `SELECT count(*) AS count FROM ${table}` })[0].count;
    },
    /** sql.js reopens the connection to export it, which resets the pragmas. */
    exportFile() {
      const bytes = database.export();
      database.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      return bytes;
    },
  };
}
