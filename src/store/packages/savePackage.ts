import { readProject } from '../../database/projectRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { FormatError } from '../../formats/FormatError';
import { PACKAGE_EXTENSION } from '../../formats/package/layout';
import { FailureError } from '../../models/failure';
import { createActionThunk } from '../core/createAppThunk';
import { exportFile } from '../files/exportFile';
import { createPackageWriter } from './createPackageWriter';
import { writePackage } from './writePackage';

export const savePackage = createActionThunk(
  'packages/savePackage',
  async ({ projectId }: { projectId: string }, api) => {
    const { database, writeQueue } = api.extra;
    const project = await readProject(database, projectId);
    const fileName = `${createSafeFileName(project.name)}.${PACKAGE_EXTENSION}`;
    await exportFile(api, {
      jobKind: 'savePackage',
      projectId,
      fileName,
      destination: { kind: 'save' },
      // The write queue keeps the project unchanged from the first entry to the last.
      writeContent: (appendBytes, job) =>
        writeQueue.runExclusive(() =>
          writePackage(api.extra, job, createPackageWriter(api.extra, appendBytes), projectId),
        ),
    }).catch(throwSaveFailure);
    return { fileName };
  },
);

function throwSaveFailure(error: unknown): never {
  if (error instanceof FormatError) {
    const reason = `The project is too large for a package. ${error.message}`;
    throw new FailureError({ code: 'invalidInput', reason });
  }
  throw error;
}
