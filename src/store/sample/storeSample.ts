import { buildInsertPayloads } from '../../database/payloadRepository';
import type { PayloadAddress } from '../../engine/api/types';
import { mapSides, type Sides } from '../../engine/schema/comparison/sides';
import type { ProjectSchemaOptions } from '../../models/schemaOptions';
import { encodeUtf8 } from '../../models/utf8';
import { runWrite } from '../core/runWrite';
import type { ThunkApi } from '../core/types';
import { preparePayloads } from '../payloads/preparePayloads';
import { buildNewProject } from '../projects/buildNewProject';
import { chooseProjectName } from '../projects/chooseProjectName';
import { runReplay } from '../replay/runReplay';

export type SamplePayload = PayloadAddress & { fileName: string; text: string };

type Sample = {
  name: string;
  schemaOptions: ProjectSchemaOptions;
  schemaTexts: Sides<string>;
  payloads: readonly SamplePayload[];
};

/** Stores `sample` as a project and replays it, so that it opens with results. */
export async function storeSample(api: ThunkApi, sample: Sample): Promise<{ projectId: string }> {
  const { database, idGenerator } = api.extra;
  const projectId = idGenerator.generateId();
  await runWrite(api, async () => {
    const name = await chooseProjectName(database, sample.name);
    const project = { id: projectId, name, schemaOptions: sample.schemaOptions };
    const schemas = mapSides(sample.schemaTexts, text => ({ text }));
    const sources = sample.payloads.map(({ text, ...payload }) => ({
      ...payload,
      id: idGenerator.generateId(),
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
}
