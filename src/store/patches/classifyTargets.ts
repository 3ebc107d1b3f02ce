import type { ChangedPatchTarget, FailedPatchTarget, PatchTarget } from '../../models/patchRun';
import type { Payload } from '../../models/payload';

/**
 * A target of a run, compared with the corpus as it is now. It is in `conflict` while its payload
 * is not the recorded result. `payload` is null once it has been deleted.
 */
export type ClassifiedTarget =
  | { state: 'applied'; target: ChangedPatchTarget; payload: Payload }
  | { state: 'conflict' | 'reverted'; target: ChangedPatchTarget; payload: Payload | null }
  | { state: 'failed'; target: FailedPatchTarget; payload: Payload | null };

export type TargetState = ClassifiedTarget['state'];

export function classifyTargets(targets: PatchTarget[], payloads: Payload[]): ClassifiedTarget[] {
  const payloadsById = new Map(payloads.map(payload => [payload.id, payload]));
  return targets.map((target): ClassifiedTarget => {
    const payload = payloadsById.get(target.payloadId) ?? null;
    if (target.status === 'failed') {
      return { state: 'failed', target, payload };
    }
    if (target.status === 'reverted') {
      return { state: 'reverted', target, payload };
    }
    return payload?.sha256 === target.afterSha
      ? { state: 'applied', target, payload }
      : { state: 'conflict', target, payload };
  });
}
