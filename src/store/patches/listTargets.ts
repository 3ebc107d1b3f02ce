import { isValidJson, type Payload } from '../../models/payload';
import type { ReplayResult } from '../../models/replay';
import type { Workspace } from '../../models/workspace';
import type { TargetSelection } from '../state/patchTypes';

/** The selected payloads that exist and parse, in corpus order. */
export function listTargets(payloads: Payload[], selection: TargetSelection): Payload[] {
  const selectedIds = selection.kind === 'all' ? null : new Set(selection.payloadIds);
  return payloads.filter(payload => isValidJson(payload) && (selectedIds?.has(payload.id) ?? true));
}

/** A payload that was edited after the replay may be fixed already, so its result is left out. */
export function listCurrentResults({
  payloads,
  replay,
}: Pick<Workspace, 'payloads' | 'replay'>): ReplayResult[] {
  const shasById = new Map(payloads.map(payload => [payload.id, payload.sha256]));
  return (replay?.results ?? []).filter(
    result => shasById.get(result.payloadId) === result.payloadSha,
  );
}
