import type { PayloadAddress, RouteSummary } from '../engine/api/types';
import type { ReplayResult } from './replay';
import type { RecordPosition, RecordUnit, ScanCause } from './scan';
import type { SkipGroup } from './skippedItems';

/** For each cause, and for the parse errors and the unmatched payloads. */
export const MAX_POSITIONS = 3;

/** An object that is used as a map has a cause for each key. Up to here, any cause is listed. */
export const SOFT_CAUSE_LIMIT = 200;

/** Up to here the first cause of a constraint is listed too, so that map keys cannot displace it. */
export const HARD_CAUSE_LIMIT = 1000;

/** What a chunk needs to know of a cause that the chunks before it have. */
export type KnownCause = {
  /** The result of `encodeCause`. */
  causeKey: string;
  /** Identifies the keyword in the schema, and the route, of the cause's first error. */
  constraintKey: string;
  positionCount: number;
};

export type TalliedCause = Pick<KnownCause, 'causeKey' | 'constraintKey'> & {
  cause: Omit<ScanCause, 'payloadCount' | 'positions' | 'isNew'>;
  payloadCount: number;
  /** Into the tally's `examples`, in file order. */
  exampleIndexes: number[];
};

export type TalliedExample = {
  position: RecordPosition;
  address: PayloadAddress;
  bytes: Uint8Array;
};

/** What the counts of a scan depend on. Most of a file's payloads share a few of these. */
export type ScanResult = Pick<
  ReplayResult,
  'verdict' | 'role' | 'route' | 'entryIndexes' | 'carriedIndexes' | 'isAttributed'
> & { hasNewErrors: boolean };

export type ResultGroup = { result: ScanResult; count: number };

export type CauseTally = {
  causes: TalliedCause[];
  examples: TalliedExample[];
  hasOmittedCauses: boolean;
};

/** The counts of one chunk. Each list is in the order of the first payloads. */
export type ChunkTally = CauseTally & {
  /** Null for a chunk without records. */
  recordUnit: RecordUnit | null;
  resultGroups: ResultGroup[];
  skipGroups: SkipGroup[];
  parseErrorPositions: RecordPosition[];
  unmatchedPositions: RecordPosition[];
};

/** Equal routes give equal text. */
export function encodeRoute(route: RouteSummary): string {
  const { operation, label, messageKind, status, missingSide, failsClosed } = route;
  return `${operation?.key} ${label} ${messageKind} ${status} ${missingSide} ${failsClosed}`;
}
