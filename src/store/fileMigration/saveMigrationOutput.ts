import { MAX_CHUNK_BYTES } from '../../models/chunks';
import { FailureError } from '../../models/failure';
import type { OutputKind } from '../../models/fileMigration';
import type { LocalFile } from '../../services/FileService';
import { createActionThunk } from '../core/createAppThunk';
import type { ThunkApi } from '../core/types';
import { exportFile } from '../files/exportFile';
import { readLocalFile } from '../files/localFiles';
import { markOutputSaved, selectFileMigration } from '../state/fileMigrationSlice';

/** A file is saved under the name that it was created with, so another name takes a copy. */
async function saveCopy(
  api: ThunkApi,
  projectId: string,
  file: LocalFile,
  fileName: string,
): Promise<void> {
  await exportFile(api, {
    jobKind: 'exportFiles',
    projectId,
    fileName,
    destination: { kind: 'save' },
    async writeContent(appendBytes, job) {
      for (let offset = 0; offset < file.sizeBytes; offset += MAX_CHUNK_BYTES) {
        job.reportProgress(Math.floor((100 * offset) / file.sizeBytes), 100);
        const length = Math.min(MAX_CHUNK_BYTES, file.sizeBytes - offset);
        await appendBytes(await readLocalFile(api.extra, file, { offset, length }));
      }
    },
  });
}

/** The name of a partial output says so, because nothing in its lines does. */
export const saveMigrationOutput = createActionThunk(
  'fileMigration/saveMigrationOutput',
  async ({ projectId, kind }: { projectId: string; kind: OutputKind }, api) => {
    const migration = selectFileMigration(api.getState(), projectId);
    if (!migration?.outputs) {
      throw new Error(`The project with projectId ${projectId} has no migration outputs`);
    }
    const file = migration.outputs[kind];
    const isComplete = migration.completeness.status === 'complete';
    const fileName = isComplete ? file.name : file.name.replace(/\.jsonl$/, '-partial.jsonl');
    if (!isComplete) {
      await saveCopy(api, projectId, file, fileName);
    } else if ((await api.extra.fileService.saveFile(file.path)) === 'cancelled') {
      throw new FailureError({ code: 'cancelled' });
    }
    api.dispatch(markOutputSaved({ projectId, kind }));
    return { fileName };
  },
);
