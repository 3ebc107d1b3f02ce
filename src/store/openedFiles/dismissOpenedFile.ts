import type { AppThunk } from '../core/types';
import { deleteLocalFiles } from '../files/localFiles';
import { type OpenedFile, removeOpenedFile } from '../state/openedFilesSlice';

/** Deletes the app's copy. The original belongs to the other app. */
export function dismissOpenedFile(openedFile: OpenedFile): AppThunk {
  return (dispatch, _getState, extra) => {
    dispatch(removeOpenedFile(openedFile.id));
    if (openedFile.kind !== 'unusable') {
      deleteLocalFiles(extra, openedFile.files);
    }
  };
}
