import { joinWithAnd } from '../../../engine/text/joinWithAnd';
import { isResultCurrent, type Payload } from '../../../models/payload';
import { haveSameKeywordSettings } from '../../../models/schemaOptions';
import type { Workspace } from '../../../models/workspace';

const EARLIER_VERSION_TEXT = 'An earlier version of Schemaproof ran the last replay.';

/** Names the inputs that differ from those of the latest replay. Null when it is not stale. */
export function describeStaleness(
  workspace: Omit<Workspace, 'review' | 'scan' | 'snapshotCount'>,
): string | null {
  const { project, payloads, schemas, replay } = workspace;
  if (replay === null || !project.replayStale) {
    return null;
  }
  const { run, results } = replay;
  if (run.findings.predatesRoles) {
    return EARLIER_VERSION_TEXT;
  }
  const resultsById = new Map(results.map(result => [result.payloadId, result]));
  const isReplayed = (payload: Payload): boolean =>
    isResultCurrent(resultsById.get(payload.id), payload);
  const hasChanged = {
    baseline: schemas.baseline.sha256 !== run.baselineSha,
    candidate: schemas.candidate.sha256 !== run.candidateSha,
    corpus: payloads.length !== results.length || !payloads.every(isReplayed),
    role: project.schemaOptions.role !== run.schemaOptions.role,
    'keyword settings': !haveSameKeywordSettings(project.schemaOptions, run.schemaOptions),
  };
  const inputNames = Object.entries(hasChanged).flatMap(([name, isChanged]) =>
    isChanged ? [name] : [],
  );
  if (inputNames.length === 0 && run.findings.accepted === undefined) {
    return EARLIER_VERSION_TEXT;
  }
  return `The ${inputNames.length > 0 ? joinWithAnd(inputNames) : 'project'} changed since the last replay.`;
}
