import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'schemaproof.sqlite';

/** Opens the database in a directory that operating system backups exclude. */
export async function openDatabase(): Promise<NitroSQLiteConnection> {
  const location = await prepareLocation();
  closeOrphanedConnection();
  return open({ name: DATABASE_NAME, location });
}

/** The result is relative to `filesDir` on Android and to Application Support on iOS. */
async function prepareLocation(): Promise<string> {
  if (Platform.OS === 'android') {
    return '../no_backup';
  }
  await mkdir(`${LibraryDirectoryPath}/Application Support/database`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  return 'database';
}

/** The native connection outlives a JavaScript reload, and `open` refuses a name that is open. */
function closeOrphanedConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws when no connection has this name, which is the case on a cold start.
  }
}
