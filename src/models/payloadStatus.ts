import type { Verdict } from '../engine/replay/types';
import { getOutcome } from './outcome';
import { isResultCurrent, isValidJson, type Payload } from './payload';
import { isChecked, type ReplayResult } from './replay';
import { getSchemaPairKey, getSchemaPairReference } from './schema';
import type { Workspace } from './workspace';

/** `stale` means that a schema or its options changed after the replay, and `edited` the payload. */
export type PayloadStatusKind = Verdict | 'not_checked' | 'stale' | 'edited' | 'not_replayed';

/** What is known of a stored payload today. `result` is set only when `kind` is its verdict. */
export type PayloadStatus = { kind: PayloadStatusKind; result?: ReplayResult };

/** A verdict holds while its payload and the schemas are unchanged, whatever other payloads do. */
export function createStatusFinder(workspace: Workspace): (payload: Payload) => PayloadStatus {
  const { project, schemas, replay } = workspace;
  const resultsById = new Map(replay?.results.map(result => [result.payloadId, result]));
  const schemaPairKey = getSchemaPairKey(getSchemaPairReference(schemas, project.schemaOptions));
  const isRunCurrent =
    replay !== null &&
    getSchemaPairKey(replay.run) === schemaPairKey &&
    !replay.run.findings.predatesRoles;
  const isRunChecked = replay !== null && getOutcome(replay.run).kind !== 'not_checked';

  return payload => {
    const result = resultsById.get(payload.id);
    if (!isValidJson(payload)) {
      return { kind: 'parse_error' };
    }
    if (result === undefined) {
      return { kind: 'not_replayed' };
    }
    if (!isResultCurrent(result, payload)) {
      return { kind: 'edited' };
    }
    if (!isRunCurrent) {
      return { kind: 'stale' };
    }
    return isRunChecked && isChecked(result)
      ? { kind: result.verdict, result }
      : { kind: 'not_checked' };
  };
}
