import { deleteLocalFiles } from '../files/localFiles';
import type { AppThunk } from '../types';
import { removeOpenedFile } from './openedFilesSlice';
import type { OpenedFile } from './types';

/** Deletes the app's copy. The original belongs to the other app. */
export function dismissOpenedFile(openedFile: OpenedFile): AppThunk {
  return (dispatch, _getState, extra) => {
    dispatch(removeOpenedFile(openedFile.id));
    if (openedFile.kind !== 'unusable') {
      deleteLocalFiles(extra, openedFile.files);
    }
  };
}
