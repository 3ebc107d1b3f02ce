import { buildInsertPayloads } from '../../database/payloadRepository';
import { encodeUtf8 } from '../../models/utf8';
import { createActionThunk } from '../core/createAppThunk';
import { runWrite } from '../core/runWrite';
import { preparePayloads } from '../payloads/preparePayloads';
import { buildNewProject } from '../projects/buildNewProject';
import { chooseProjectName } from '../projects/chooseProjectName';
import { runReplay } from '../replay/runReplay';
import { SAMPLE_PAYLOADS } from './samplePayloads';
import { SAMPLE_BASELINE_TEXT, SAMPLE_CANDIDATE_TEXT } from './sampleSchemas';

/** Stores the Orders sample and replays it, so that it opens with results. */
export const createSampleProject = createActionThunk(
  'sample/createSampleProject',
  async (_argument: void, api) => {
    const { database, idGenerator } = api.extra;
    const projectId = idGenerator.generateId();
    await runWrite(api, async () => {
      const project = { id: projectId, name: await chooseProjectName(database, 'Orders') };
      const schemas = {
        baseline: { text: SAMPLE_BASELINE_TEXT },
        candidate: { text: SAMPLE_CANDIDATE_TEXT },
      };
      const sources = SAMPLE_PAYLOADS.map(({ fileName, text }) => ({
        id: idGenerator.generateId(),
        fileName,
        bytes: encodeUtf8(text),
      }));
      const preparedPayloads = await preparePayloads(api.extra, sources);
      await database.runBatch([
        ...buildNewProject(api.extra, project, schemas),
        ...preparedPayloads
          .filter(prepared => prepared !== null)
          .flatMap(({ insertContent, payload }) => [
            insertContent,
            buildInsertPayloads(projectId, [payload]),
          ]),
      ]);
    });
    // If this fails, the project opens as not replayed yet, with Replay one tap away.
    await api.dispatch(runReplay({ projectId }));
    return { projectId };
  },
);
