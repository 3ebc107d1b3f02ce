import { FailureError, getErrorMessage } from '../models/failure';
import type { SqlDriver, SqlStatement, SqlValue } from '../services/SqlDriver';
import { listWrittenTables, type Table } from './tables';

/** The driver with typed rows. Its promises reject with a FailureError. */
export type Database = {
  runQuery<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  runBatch(statements: SqlStatement[]): Promise<void>;
  /** The tables of the batches that were sent since the previous call. */
  takeWrittenTables(): Table[];
};

function throwDatabaseFailure(error: unknown): never {
  // The device's driver reports no error codes, only SQLite's message.
  const detail = getErrorMessage(error);
  if (detail.includes('database or disk is full')) {
    throw new FailureError({ code: 'storageFull' });
  }
  throw new FailureError({ code: 'databaseError', detail });
}

export function createDatabase(sqlDriver: SqlDriver): Database {
  const writtenTables = new Set<Table>();
  return {
    async runQuery<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      return (await sqlDriver.runQuery({ sql, params }).catch(throwDatabaseFailure)) as Row[];
    },
    async runBatch(statements: SqlStatement[]): Promise<void> {
      if (statements.length > 0) {
        statements.flatMap(listWrittenTables).forEach(table => writtenTables.add(table));
        await sqlDriver.runBatch(statements).catch(throwDatabaseFailure);
      }
    },
    takeWrittenTables() {
      const tables = Array.from(writtenTables);
      writtenTables.clear();
      return tables;
    },
  };
}

export function getRequiredRow<Row>(rows: Row[]): Row {
  if (rows.length === 0) {
    throw new FailureError({ code: 'recordNotFound' });
  }
  return rows[0];
}
