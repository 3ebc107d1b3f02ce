import type { AppThunk } from '../core/types';
import { deleteLocalFiles } from '../files/localFiles';
import { removeOpenedFile } from '../state/openedFilesSlice';
import type { OpenedFile } from '../state/openedFileTypes';

/** Deletes the app's copy. The original belongs to the other app. */
export function dismissOpenedFile(openedFile: OpenedFile): AppThunk {
  return (dispatch, _getState, extra) => {
    dispatch(removeOpenedFile(openedFile.id));
    if (openedFile.kind !== 'unusable') {
      deleteLocalFiles(extra, openedFile.files);
    }
  };
}
