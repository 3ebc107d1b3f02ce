import { LIMITS } from '../../models/limits';
import { encodeUtf8 } from '../../models/utf8';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk } from '../core/createAppThunk';
import { writeTemporaryFile } from '../files/exportFile';
import { runJob } from '../jobs/runJob';

const FILE_NAME = 'pasted.json';

/** Writes a capture to a temporary file for the preview. Resolves to null for one payload. */
export const copyPastedCapture = createActionThunk(
  'imports/copyPastedCapture',
  async (text: string, api): Promise<LocalFile | null> => {
    const bytes = encodeUtf8(text);
    const head = bytes.slice(0, LIMITS.documentBytes);
    if (!(await api.extra.engineWorker.runTask('includesCapture', [head]))) {
      return null;
    }
    const path = await runJob(api, { kind: 'copyFiles', projectId: null }, job =>
      writeTemporaryFile(api.extra, job, {
        fileName: FILE_NAME,
        writeContent: appendBytes => appendBytes(bytes),
      }),
    );
    return { name: FILE_NAME, path, sizeBytes: bytes.length };
  },
);
