import { LIMITS } from '../../models/limits';
import { parseName } from '../../models/names';
import { EMPTY_SCHEMA_TEXT } from '../../models/schema';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { buildNewProject } from './buildNewProject';

export const createProject = createActionThunk(
  'projects/createProject',
  ({ projectName }: { projectName: string }, api) =>
    runWrite(api, async () => {
      const project = {
        id: api.extra.idGenerator.generateId(),
        name: parseName(projectName, LIMITS.projectNameLength),
      };
      const schema = { text: EMPTY_SCHEMA_TEXT };
      const schemas = { baseline: schema, candidate: schema };
      await api.extra.database.runBatch(buildNewProject(api.extra, project, schemas));
      return { projectId: project.id };
    }),
);
