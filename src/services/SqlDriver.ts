export type SqlValue = string | number | Uint8Array | null;

export type SqlStatement = { sql: string; params?: SqlValue[] };

export type SqlRow = Record<string, SqlValue>;

/**
 * One SQLite connection. Calls run in the order in which they were made, off the main thread.
 * A call rejects with an Error whose message contains SQLite's own message.
 */
export type SqlDriver = {
  /** Runs one statement outside a transaction. The first call opens the database. */
  runQuery(statement: SqlStatement): Promise<SqlRow[]>;
  /** Runs the statements in one transaction. `statements` is not empty. */
  runBatch(statements: SqlStatement[]): Promise<void>;
};
