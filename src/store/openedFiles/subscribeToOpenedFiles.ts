import { isJsonFileName } from '../../formats/capture/fileNames';
import { convertToFailure } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { IncomingFile, LocalFile } from '../../services/FileService';
import { createSerialQueue } from '../createSerialQueue';
import { copyIncomingFiles } from '../files/incomingFiles';
import { assertIsCopied, deleteLocalFiles } from '../files/localFiles';
import type { AppThunk } from '../types';
import { addOpenedFile } from './openedFilesSlice';
import { recognizeFile } from './recognizeFile';

/** Any other name may be that of a package, which only its content shows. */
function getMaxOpenedBytes(fileName: string): number {
  return isJsonFileName(fileName) ? LIMITS.captureBytes : LIMITS.packageBytes;
}

/** Queues each file that another app opens. Returns the function that unsubscribes. */
export function subscribeToOpenedFiles(): AppThunk<() => void> {
  return (dispatch, getState, extra) => {
    const { fileService, idGenerator } = extra;
    const arrivalQueue = createSerialQueue();

    function addFailure(error: unknown): void {
      const failure = convertToFailure(error);
      if (failure.code !== 'cancelled') {
        dispatch(addOpenedFile({ id: idGenerator.generateId(), kind: 'unusable', failure }));
      }
    }

    async function addFile(file: LocalFile): Promise<void> {
      try {
        assertIsCopied(file);
        const usableFile = await recognizeFile(extra, file);
        dispatch(addOpenedFile({ id: idGenerator.generateId(), ...usableFile }));
      } catch (error) {
        await deleteLocalFiles(extra, [file]);
        addFailure(error);
      }
    }

    async function addFiles(files: IncomingFile[]): Promise<void> {
      const api = { dispatch, getState, extra };
      for (const file of await copyIncomingFiles(api, files, getMaxOpenedBytes)) {
        await addFile(file);
      }
    }

    return fileService.subscribeToOpenedFiles({
      onFiles: files => arrivalQueue.runTask(() => addFiles(files)).catch(addFailure),
      onError: addFailure,
    });
  };
}
