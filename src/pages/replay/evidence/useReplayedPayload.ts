import { getPayloadDraftKey } from '../../../models/editorDraft';
import type { Payload } from '../../../models/payload';
import type { ReplayResult, ReplayRun } from '../../../models/replay';
import type { ResultReference } from '../../../store/evidence/evidenceQueries';
import { useAppSelector } from '../../../store/hooks';
import { selectHasDraft } from '../../../store/state/draftsSlice';
import { useLatestReplay, usePayloads, useProjectId } from '../../shared/queries/workspaceHooks';

export type ReplayedPayload = {
  run: ReplayRun;
  result: ReplayResult;
  reference: ResultReference;
  /** What has happened to the payload since the run. */
  status: 'unchanged' | 'edited' | 'deleted';
  /** The payload's editor shows the replayed text: it is unchanged and has no draft. */
  isEditorCurrent: boolean;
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
  const draftKey = getPayloadDraftKey(payloadId);
  const hasDraft = useAppSelector(state => selectHasDraft(state, { projectId, draftKey }));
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
  const status = getStatus(payloads, result);
  return { run, result, reference, status, isEditorCurrent: status === 'unchanged' && !hasDraft };
}
