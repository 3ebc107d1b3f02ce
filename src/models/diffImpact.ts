import type { ReplayResult } from './replay';

/** A payload that fails both sides counts as broken by each change that gives it a new error. */
export type EntryImpact = { brokenPayloadIds: string[]; recoveredPayloadIds: string[] };

/** By entry index. An entry that affects no payload is absent. */
export type DiffImpact = Partial<Record<number, EntryImpact>>;

export function getDiffImpact(results: ReplayResult[]): DiffImpact {
  const impact: DiffImpact = {};
  for (const { payloadId, verdict, entryIndexes } of results) {
    const listName = verdict === 'recovered' ? 'recoveredPayloadIds' : 'brokenPayloadIds';
    for (const entryIndex of entryIndexes) {
      impact[entryIndex] ??= { brokenPayloadIds: [], recoveredPayloadIds: [] };
      impact[entryIndex][listName].push(payloadId);
    }
  }
  return impact;
}
