import { buildDuplicateProject } from '../../database/buildDuplicateProject';
import { readProject } from '../../database/projectRepository';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { chooseProjectName } from './chooseProjectName';

export const duplicateProject = createActionThunk(
  'projects/duplicateProject',
  ({ projectId }: { projectId: string }, api) =>
    runWrite(api, async () => {
      const { clock, database, idGenerator } = api.extra;
      const source = await readProject(database, projectId);
      const copy = {
        id: idGenerator.generateId(),
        name: await chooseProjectName(database, source.name),
        createdAt: clock.getIsoTimestamp(),
      };
      await database.runBatch(buildDuplicateProject(projectId, copy));
      return { projectId: copy.id, projectName: copy.name };
    }),
);
