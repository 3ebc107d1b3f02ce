import { Mutex } from 'async-mutex';
import { getSourceFormat } from '../../formats/conversion/sourceFormat';
import { convertToFailure } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { IncomingFile, LocalFile } from '../../services/FileService';
import type { AppThunk } from '../core/types';
import { copyIncomingFiles } from '../files/incomingFiles';
import { assertIsCopied, deleteLocalFiles } from '../files/localFiles';
import { addOpenedFile, type FileGroup, type UsableFile } from '../state/openedFilesSlice';
import { recognizeFile } from './recognizeFile';

/** Any file but YAML and JSONC may be a package or a capture to scan, which its content shows. */
function getMaxOpenedBytes(fileName: string): number {
  return getSourceFormat(fileName) === null ? LIMITS.packageBytes : LIMITS.captureBytes;
}

function groupFiles(usableFiles: UsableFile[]): FileGroup[] {
  const isDocument = ({ kind }: UsableFile): boolean =>
    ['json', 'yaml', 'description'].includes(kind);
  const documents = usableFiles.filter(isDocument);
  const otherGroups = usableFiles
    .filter(usableFile => !isDocument(usableFile))
    .map(({ kind, file }) => ({ kind, files: [file] }));
  if (documents.length === 0) {
    return otherGroups;
  }
  const { kind } = documents.find(document => document.kind === 'description') ?? documents[0];
  return [{ kind, files: documents.map(({ file }) => file) }, ...otherGroups];
}

/** Queues each file that another app opens. Returns the function that unsubscribes. */
export function subscribeToOpenedFiles(): AppThunk<() => void> {
  return (dispatch, getState, extra) => {
    const { fileService, idGenerator } = extra;
    const arrivalQueue = new Mutex();

    function addFailure(error: unknown): void {
      const failure = convertToFailure(error);
      if (failure.code !== 'cancelled') {
        dispatch(addOpenedFile({ id: idGenerator.generateId(), kind: 'unusable', failure }));
      }
    }

    async function recognizeOrRefuse(file: LocalFile): Promise<UsableFile | null> {
      try {
        assertIsCopied(file);
        return await recognizeFile(extra, file);
      } catch (error) {
        await deleteLocalFiles(extra, [file]);
        addFailure(error);
        return null;
      }
    }

    async function addFiles(files: IncomingFile[]): Promise<void> {
      const api = { dispatch, getState, extra };
      const usableFiles: UsableFile[] = [];
      for (const file of await copyIncomingFiles(api, files, getMaxOpenedBytes)) {
        const usableFile = await recognizeOrRefuse(file);
        if (usableFile !== null) {
          usableFiles.push(usableFile);
        }
      }
      for (const group of groupFiles(usableFiles)) {
        dispatch(addOpenedFile({ id: idGenerator.generateId(), ...group }));
      }
    }

    return fileService.subscribeToOpenedFiles({
      onFiles: files => arrivalQueue.runExclusive(() => addFiles(files)).catch(addFailure),
      onError: addFailure,
    });
  };
}
