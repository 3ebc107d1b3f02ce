import type { Payload } from '../models/payload';
import type { LatestReplay, Workspace } from '../models/workspace';
import type { Database } from './createDatabase';
import { listPatchRuns } from './patchRunRepository';
import { listPayloads } from './payloadRepository';
import { readProject } from './projectRepository';
import { listCauses } from './replayCauseRepository';
import { listReplayResults } from './replayResultRepository';
import { readLatestReplayRun } from './replayRunRepository';
import { readSchemas } from './schemaRepository';
import { listSnapshots } from './snapshotRepository';

/** `knownReplay` is returned as it is while it is still the latest. */
async function readLatestReplay(
  database: Database,
  projectId: string,
  knownReplay: LatestReplay | null = null,
): Promise<LatestReplay | null> {
  const run = await readLatestReplayRun(database, projectId);
  if (run === null) {
    return null;
  }
  if (run.id === knownReplay?.run.id) {
    return knownReplay;
  }
  const runAddress = { projectId, runId: run.id };
  const [results, causes] = await Promise.all([
    listReplayResults(database, runAddress),
    listCauses(database, runAddress),
  ]);
  return { run, results, ...causes };
}

function hasOutdatedName({ results }: LatestReplay, payloads: Payload[]): boolean {
  const namesById = new Map(payloads.map(({ id, fileName }) => [id, fileName]));
  return results.some(
    ({ payloadId, fileName }) => (namesById.get(payloadId) ?? fileName) !== fileName,
  );
}

export async function readWorkspace(
  database: Database,
  projectId: string,
  knownReplay: LatestReplay | null = null,
): Promise<Workspace> {
  const [project, payloads, schemas, latestReplay, snapshots, patchRuns] = await Promise.all([
    readProject(database, projectId),
    listPayloads(database, projectId),
    readSchemas(database, projectId),
    readLatestReplay(database, projectId, knownReplay),
    listSnapshots(database, projectId),
    listPatchRuns(database, projectId),
  ]);
  // Names are all that can change in a run.
  const isRenamed = latestReplay !== null && hasOutdatedName(latestReplay, payloads);
  const replay = isRenamed ? await readLatestReplay(database, projectId) : latestReplay;
  return { project, payloads, schemas, replay, snapshots, patchRuns };
}
