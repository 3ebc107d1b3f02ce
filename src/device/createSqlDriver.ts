import type {
  NitroSQLiteConnection,
  QueryResultRow,
  SQLiteQueryParams,
  SQLiteValue,
} from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlRow, SqlValue } from '../services/SqlDriver';
import { openDatabase } from './openDatabase';

export function createSqlDriver(): SqlDriver {
  let connectionPromise: Promise<NitroSQLiteConnection> | null = null;

  function getConnection(): Promise<NitroSQLiteConnection> {
    connectionPromise ??= openDatabase().catch(error => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async runQuery({ sql, params }) {
      const connection = await getConnection();
      const result = await connection.executeAsync<QueryResultRow>(sql, convertParams(params));
      // `result.results` is a native getter that would convert every row a second time.
      return result.rows._array.map(convertRow);
    },

    // Unlike `transaction`, a batch commits off the main thread and rejects with the first error.
    async runBatch(statements) {
      const connection = await getConnection();
      await connection.executeBatchAsync(
        statements.map(({ sql, params }) => ({ query: sql, params: convertParams(params) })),
      );
    },
  };
}

function convertParams(params: SqlValue[] = []): SQLiteQueryParams | undefined {
  // In a batch, `[]` also has the type of a list of parameter sets, which runs the statement 0 times.
  return params.length === 0 ? undefined : params.map(convertParam);
}

function convertParam(value: SqlValue): SQLiteValue {
  if (!(value instanceof Uint8Array)) {
    return value;
  }
  // The library binds a whole ArrayBuffer, so a view on part of one is copied.
  const bytes = value.byteLength === value.buffer.byteLength ? value : value.slice();
  return bytes.buffer as ArrayBuffer;
}

function convertRow(nativeRow: QueryResultRow): SqlRow {
  const row: SqlRow = {};
  for (const columnName in nativeRow) {
    // SQLite has no boolean storage class; the library accepts booleans only as parameters.
    const value = nativeRow[columnName] as Exclude<SQLiteValue, boolean>;
    row[columnName] = value instanceof ArrayBuffer ? new Uint8Array(value) : value;
  }
  return row;
}
