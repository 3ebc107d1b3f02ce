import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';
import { FailureError } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import { convertUriToPath } from './fileUris';

// The cache directory is not backed up, and react-native-share's FileProvider can serve it.
// Each entry has a generated name: a received file, or a directory that holds one export.
const ROOT_DIRECTORY = `${CachesDirectoryPath}/transfers`;

export function generateTemporaryPath(): string {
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

/** Stores a picked or opened file at `path`, a result of `generateTemporaryPath`. */
export async function receiveFile(uri: string, name: string, path: string): Promise<LocalFile> {
  try {
    await mkdir(ROOT_DIRECTORY);
    if (Platform.OS === 'ios') {
      // The URI names a copy that the system made in one of the app's Inbox directories.
      await moveFile(convertUriToPath(uri), path);
    } else {
      await copyFile(uri, path);
    }
    return { name, path, sizeBytes: (await stat(path)).size };
  } catch {
    await deleteTemporaryFile(path);
    throw new FailureError({ code: 'fileUnreadable', fileName: name });
  }
}

export async function deleteTemporaryFile(path: string): Promise<void> {
  const [entryName] = path.slice(ROOT_DIRECTORY.length + 1).split('/');
  if (!path.startsWith(`${ROOT_DIRECTORY}/`) || entryName === '') {
    throw new Error(`path is not a file in ${ROOT_DIRECTORY}: ${path}`);
  }
  await deleteIfPresent(`${ROOT_DIRECTORY}/${entryName}`);
}

export async function deleteTemporaryFilesExcept(
  retainedPaths: ReadonlySet<string>,
): Promise<void> {
  for (const directory of [ROOT_DIRECTORY, ...(await listInboxDirectories())]) {
    const paths = await listPaths(directory);
    await Promise.all(paths.filter(path => !retainedPaths.has(path)).map(deleteIfPresent));
  }
}

/** iOS leaves its copy in one of these when the app exits before `receiveFile` has moved it. */
async function listInboxDirectories(): Promise<string[]> {
  if (Platform.OS !== 'ios') {
    return [];
  }
  const temporaryPaths = await listPaths(TemporaryDirectoryPath);
  const pickerInboxes = temporaryPaths.filter(path => path.endsWith('-Inbox'));
  return [`${DocumentDirectoryPath}/Inbox`, ...pickerInboxes];
}

async function listPaths(directory: string): Promise<string[]> {
  const names = (await exists(directory)) ? await readdir(directory) : [];
  return names.map(name => `${directory}/${name}`);
}

/** The system can empty the cache directory at any time, and `unlink` rejects a missing path. */
async function deleteIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}
