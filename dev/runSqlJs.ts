import type { Database } from 'sql.js';
import type { SqlRow, SqlStatement } from '../src/services/SqlDriver';

export function runSqlJsQuery(database: Database, statement: SqlStatement): SqlRow[] {
  const preparedStatement = database.prepare(statement.sql);
  try {
    preparedStatement.bind(statement.params ?? []);
    const rows: SqlRow[] = [];
    while (preparedStatement.step()) {
      rows.push(preparedStatement.getAsObject());
    }
    return rows;
  } finally {
    preparedStatement.free();
  }
}

/** Runs `statements` in one transaction, and throws the error of the statement that failed. */
export function runSqlJsBatch(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const statement of statements) {
      runSqlJsQuery(database, statement);
    }
    database.run('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.run('ROLLBACK');
  } catch {
    // After SQLITE_FULL or SQLITE_NOMEM, SQLite may have rolled back already, and ROLLBACK fails.
  }
}
