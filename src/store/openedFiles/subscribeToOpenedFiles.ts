import { convertToFailure } from '../../models/failure';
import type { LocalFile } from '../../services/FileService';
import { createSerialQueue } from '../createSerialQueue';
import { deleteLocalFiles } from '../files/localFiles';
import type { AppThunk } from '../types';
import { addOpenedFile } from './openedFilesSlice';
import { recognizeFile } from './recognizeFile';

/** Queues each file that another app opens. Returns the function that unsubscribes. */
export function subscribeToOpenedFiles(): AppThunk<() => void> {
  return (dispatch, _getState, extra) => {
    const { fileService, idGenerator } = extra;
    const arrivalQueue = createSerialQueue();

    function addFailure(error: unknown): void {
      const failure = convertToFailure(error);
      dispatch(addOpenedFile({ id: idGenerator.generateId(), kind: 'unusable', failure }));
    }

    async function addFile(file: LocalFile): Promise<void> {
      try {
        const usableFile = await recognizeFile(extra, file);
        dispatch(addOpenedFile({ id: idGenerator.generateId(), ...usableFile }));
      } catch (error) {
        await deleteLocalFiles(extra, [file]);
        addFailure(error);
      }
    }

    return fileService.subscribeToOpenedFiles({
      onFile: file => arrivalQueue.runTask(() => addFile(file)),
      onError: addFailure,
    });
  };
}
