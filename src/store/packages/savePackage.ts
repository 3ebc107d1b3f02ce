import { readProject } from '../../database/projectRepository';
import { createSafeFileName } from '../../formats/createSafeFileName';
import { PACKAGE_EXTENSION } from '../../formats/package/layout';
import { createActionThunk } from '../core/createAppThunk';
import { exportPackage } from './exportPackage';
import { readPackageSource } from './readPackageSource';

export const savePackage = createActionThunk(
  'packages/savePackage',
  async ({ projectId }: { projectId: string }, api) => {
    const { database } = api.extra;
    const project = await readProject(database, projectId);
    const fileName = `${createSafeFileName(project.name)}.${PACKAGE_EXTENSION}`;
    await exportPackage(api, {
      jobKind: 'savePackage',
      projectId,
      fileName,
      destination: { kind: 'save' },
      readSource: () => readPackageSource(database, projectId),
    });
    return { fileName };
  },
);
