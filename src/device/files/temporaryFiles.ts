import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';

// The cache directory is not backed up, and react-native-share's FileProvider can serve it.
// Each entry has a generated name: a received file, or a directory that holds one export.
const ROOT_DIRECTORY = `${CachesDirectoryPath}/transfers`;

function generateTemporaryPath(): string {
  return `${ROOT_DIRECTORY}/${randomUUID()}`;
}

export async function createTemporaryFile(fileName: string): Promise<string> {
  const directory = generateTemporaryPath();
  // On Android, react-native-fs parses a path that contains a colon as a URI with a scheme.
  const path = `${directory}/${fileName.replaceAll(':', '-')}`;
  await mkdir(directory);
  await writeFile(path, '', 'base64');
  return path;
}

/** Returns a new path for a picked or opened file, in a directory that exists. */
export async function prepareCopyPath(): Promise<string> {
  await mkdir(ROOT_DIRECTORY);
  return generateTemporaryPath();
}

export async function deleteTemporaryFile(path: string): Promise<void> {
  const [entryName] = path.slice(ROOT_DIRECTORY.length + 1).split('/');
  if (!path.startsWith(`${ROOT_DIRECTORY}/`) || entryName === '') {
    throw new Error(`path is not a file in ${ROOT_DIRECTORY}: ${path}`);
  }
  await deleteIfPresent(`${ROOT_DIRECTORY}/${entryName}`);
}

export async function emptyTemporaryDirectories(): Promise<void> {
  await emptyDirectory(ROOT_DIRECTORY);
  if (Platform.OS === 'ios') {
    // The picker's copies remain there when the app exits before it has moved them.
    const temporaryPaths = await listPaths(TemporaryDirectoryPath);
    await Promise.all(temporaryPaths.filter(path => path.endsWith('-Inbox')).map(emptyDirectory));
  }
}

/** iOS copies a file that another app opens into this directory, which backups include. */
export async function emptyOpenedFileInbox(): Promise<void> {
  if (Platform.OS === 'ios') {
    await emptyDirectory(`${DocumentDirectoryPath}/Inbox`);
  }
}

async function emptyDirectory(directory: string): Promise<void> {
  await Promise.all((await listPaths(directory)).map(deleteIfPresent));
}

async function listPaths(directory: string): Promise<string[]> {
  const names = (await exists(directory)) ? await readdir(directory) : [];
  return names.map(name => `${directory}/${name}`);
}

/** The system can empty the cache directory at any time, and `unlink` rejects a missing path. */
export async function deleteIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}
