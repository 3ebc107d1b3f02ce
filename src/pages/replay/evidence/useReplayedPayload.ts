import type { Payload } from '../../../models/payload';
import type { ReplayResult, ReplayRun } from '../../../models/replay';
import type { ResultReference } from '../../../store/evidence/evidenceQueries';
import { useLatestReplay, usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';

export type ReplayedPayload = {
  run: ReplayRun;
  result: ReplayResult;
  reference: ResultReference;
  /** What has happened to the payload since the run. */
  status: 'unchanged' | 'edited' | 'deleted';
};

function getStatus(payloads: Payload[], result: ReplayResult): ReplayedPayload['status'] {
  const payload = payloads.find(({ id }) => id === result.payloadId);
  if (payload === undefined) {
    return 'deleted';
  }
  return payload.sha256 === result.payloadSha ? 'unchanged' : 'edited';
}

export function useReplayedPayload(payloadId: string): ReplayedPayload | null {
  const projectId = useProjectId();
  const payloads = usePayloads();
  const replay = useLatestReplay();
  const result = replay?.results.find(candidate => candidate.payloadId === payloadId);
  if (replay === null || result === undefined) {
    return null;
  }
  const { run } = replay;
  const reference = {
    projectId,
    runId: run.id,
    baselineSha: run.baselineSha,
    candidateSha: run.candidateSha,
    schemaOptions: run.schemaOptions,
    payloadId,
    payloadSha: result.payloadSha,
  };
  return { run, result, reference, status: getStatus(payloads, result) };
}
