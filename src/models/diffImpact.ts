import { getOrInsert } from '../engine/collections';
import { getObservedSeverity } from '../engine/diff/rows/getObservedSeverity';
import type { DiffRow } from '../engine/diff/rows/types';
import type { Severity } from '../engine/diff/types';
import type { ReplayResult } from './replay';

export type EntryImpact = {
  /** A payload that fails both sides counts for each change that gives it a new error. */
  brokenPayloadIds: string[];
  recoveredPayloadIds: string[];
  /** The payloads that have the change's field, parameter or operation, whatever their verdict. */
  carryingPayloadIds: string[];
  /** The broken payloads, and the outgoing ones that the change recovers or that carry its field. */
  affectedPayloadIds: string[];
  /** The broken payloads that are incoming. They show that the change breaks senders. */
  incomingBrokenCount: number;
  /** The recovered payloads that are outgoing. They show that the change breaks readers. */
  outgoingRecoveredCount: number;
};

/** By entry index. An entry that concerns no payload is absent. */
export type DiffImpact = Partial<Record<number, EntryImpact>>;

function createEmptyImpact(): EntryImpact {
  return {
    brokenPayloadIds: [],
    recoveredPayloadIds: [],
    carryingPayloadIds: [],
    affectedPayloadIds: [],
    incomingBrokenCount: 0,
    outgoingRecoveredCount: 0,
  };
}

/** The entries whose `affectedPayloadIds` include the payload of `result`. */
export function listAffectingIndexes(
  result: Pick<ReplayResult, 'role' | 'verdict' | 'entryIndexes' | 'carriedIndexes'>,
): number[] {
  const { role, verdict, entryIndexes, carriedIndexes } = result;
  if (role === 'incoming') {
    return verdict === 'recovered' ? [] : entryIndexes;
  }
  return Array.from(new Set([...entryIndexes, ...carriedIndexes]));
}

export function getDiffImpact(results: ReplayResult[]): DiffImpact {
  const impact: DiffImpact = {};
  const getEntryImpact = (index: number): EntryImpact => (impact[index] ??= createEmptyImpact());
  for (const result of results) {
    const { payloadId, role, verdict } = result;
    for (const entryImpact of result.entryIndexes.map(getEntryImpact)) {
      if (verdict === 'recovered') {
        entryImpact.recoveredPayloadIds.push(payloadId);
        entryImpact.outgoingRecoveredCount += Number(role !== 'incoming');
      } else {
        entryImpact.brokenPayloadIds.push(payloadId);
        entryImpact.incomingBrokenCount += Number(role !== 'outgoing');
      }
    }
    for (const index of result.carriedIndexes) {
      getEntryImpact(index).carryingPayloadIds.push(payloadId);
    }
    for (const index of listAffectingIndexes(result)) {
      getEntryImpact(index).affectedPayloadIds.push(payloadId);
    }
  }
  return impact;
}

/**
 * A tightening that both roles share owes its severity to senders, whoever carries its field. So
 * does that of a parameter, which the response of a call carries.
 */
export function concernsOnlySenders({
  category,
  role,
  direction,
}: Pick<DiffRow, 'category' | 'role' | 'direction'>): boolean {
  const isSent = role === 'both' || (role === 'incoming' && category === 'parameters');
  return isSent && direction === 'tighten';
}

export function breaksReaders(
  change: Pick<DiffRow, 'category' | 'role' | 'direction' | 'severity'>,
): boolean {
  return change.severity === 'breaking' && !concernsOnlySenders(change);
}

/** The payloads that the outcome and the reports count for `row`. */
export function listExercisingPayloadIds(row: DiffRow, impact: EntryImpact | undefined): string[] {
  return (concernsOnlySenders(row) ? impact?.brokenPayloadIds : impact?.affectedPayloadIds) ?? [];
}

/** The severity of `row` once the payloads are considered. */
export function getRowSeverity(row: DiffRow, impact: EntryImpact | undefined): Severity {
  return getObservedSeverity(row, {
    brokenCount: impact?.incomingBrokenCount ?? 0,
    recoveredCount: impact?.outgoingRecoveredCount ?? 0,
  });
}

/** By operation key. A result without an operation is left out. */
export function groupResultsByOperation(results: ReplayResult[]): Map<string, ReplayResult[]> {
  const groups = new Map<string, ReplayResult[]>();
  for (const result of results) {
    const operation = result.route?.operation;
    if (operation) {
      getOrInsert(groups, operation.key, () => []).push(result);
    }
  }
  return groups;
}
