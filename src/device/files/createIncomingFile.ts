import { copyFile, moveFile, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { IncomingFile } from '../../services/FileService';
import { convertUriToPath, inferFileName } from './fileUris';
import { deleteIfPresent, prepareCopyPath } from './temporaryFiles';

/**
 * What the system says about a file. On Android, `uri` names the original in a content provider.
 * On iOS, it names a copy that the system has made in one of the app's Inbox directories.
 */
export type FileSource = { uri: string; name?: string | null; size?: number | null };

const PROGRESS_INTERVAL_MILLISECONDS = 250;

export function createIncomingFile(source: FileSource): IncomingFile {
  const { uri } = source;
  const name = source.name ?? inferFileName(uri);
  return {
    name,
    sizeBytes: source.size ?? null,

    async createCopy(onProgress) {
      const path = await prepareCopyPath();
      try {
        await (Platform.OS === 'ios'
          ? moveFile(convertUriToPath(uri), path)
          : copyWithProgress(uri, path, onProgress));
        return { name, path, sizeBytes: (await stat(path)).size };
      } catch (error) {
        await deleteIfPresent(path);
        throw error;
      }
    },

    async discard() {
      if (Platform.OS === 'ios') {
        await deleteIfPresent(convertUriToPath(uri));
      }
    },
  };
}

/**
 * `copyFile` reports nothing, so the size of the copy is polled. Copying by `read` is no option: it
 * ignores a short `skip`, and so returns the wrong bytes from a provider that streams.
 */
async function copyWithProgress(
  uri: string,
  path: string,
  onProgress?: (copiedBytes: number) => void,
): Promise<void> {
  if (onProgress === undefined) {
    return copyFile(uri, path);
  }
  const timer = setInterval(() => {
    // `stat` rejects until the provider has opened the file and the copy exists.
    stat(path)
      .then(({ size }) => onProgress(size))
      .catch(() => undefined);
  }, PROGRESS_INTERVAL_MILLISECONDS);
  await copyFile(uri, path).finally(() => clearInterval(timer));
}
