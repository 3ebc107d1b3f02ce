import type { FileService } from '../../services/FileService';
import { createOpenedFileSource } from './createOpenedFileSource';
import { appendBytes, readBytes } from './fileContent';
import { pickFiles } from './pickFiles';
import { saveFile } from './saveFile';
import {
  createTemporaryFile,
  deleteTemporaryFile,
  emptyOpenedFileInbox,
  emptyTemporaryDirectories,
} from './temporaryFiles';

export function createFileService(): FileService {
  const openedFileSource = createOpenedFileSource();
  return {
    pickFiles,
    readFile: readBytes,
    createTemporaryFile,
    appendFile: appendBytes,
    saveFile,
    deleteTemporaryFile,
    async deleteAllTemporaryFiles() {
      await emptyTemporaryDirectories();
      // The file that launched the app is in the Inbox until the store has started and copied it.
      if (!(await openedFileSource.hasWaitingFiles())) {
        await emptyOpenedFileInbox();
      }
    },
    subscribeToOpenedFiles: openedFileSource.subscribe,
  };
}
