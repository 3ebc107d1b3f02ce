import type { DiffRow, FormattedDiff, ScopedIdentity } from '../engine/diff/rows/types';
import type { Severity } from '../engine/diff/types';
import { clipText } from '../engine/text/clipText';
import { countCodePoints } from '../engine/text/textLength';
import { FailureError } from './failure';
import { formatCount } from './formatCount';
import type { ChangeSummary, ReplayRun } from './replay';

/** The words of a change when it was accepted. They outlast the row, which can differ or be gone. */
export type AcceptedChange = Pick<
  DiffRow,
  'field' | 'message' | 'severity' | 'role' | 'beforeText' | 'afterText'
>;

/** The user's decision that a change is intended. `reason` is empty when none was given. */
export type Acceptance = ScopedIdentity & {
  reason: string;
  acceptedAt: string;
  change: AcceptedChange;
};

/** No two of `acceptances` have the same identity. */
export type Review = { acceptances: Acceptance[]; note: string };

export const EMPTY_REVIEW: Review = { acceptances: [], note: '' };

/** A lapsed acceptance is of an earlier form or a narrower scope of the change, and covers nothing. */
export type ChangeState =
  | { status: 'open' }
  | { status: 'accepted'; reason: string }
  | { status: 'lapsed'; acceptance: Acceptance };

const OPEN_STATE: ChangeState = { status: 'open' };

/** In UTF-16 code units. A field can be a pointer that contains a key of megabytes. */
const MAX_FIELD_LENGTH = 500;

/** False for a row that cannot be accepted, because it stands for something that fails closed. */
export function isRowChecked({ failClosedSide, isUnchecked }: DiffRow): boolean {
  return failClosedSide === null && isUnchecked === undefined;
}

/** False when the outcome is `not_checked`, so that none of the rows can be accepted. */
export function isDiffChecked({
  outcome,
  failClosedSides,
  isCandidateEmpty,
}: FormattedDiff): boolean {
  return outcome.kind !== 'cannotCompare' && failClosedSides.length === 0 && !isCandidateEmpty;
}

/** The reason of an acceptance, lapsed or not. It is empty without one. */
export function getStoredReason(state: ChangeState): string {
  if (state.status === 'open') {
    return '';
  }
  return state.status === 'accepted' ? state.reason : state.acceptance.reason;
}

export function summarizeAcceptedChange(row: DiffRow, severity: Severity): AcceptedChange {
  const { field, message, role, beforeText, afterText } = row;
  return {
    field: clipText(field, MAX_FIELD_LENGTH),
    message,
    severity,
    role,
    beforeText,
    afterText,
  };
}

export function isReviewEmpty({ acceptances, note }: Review): boolean {
  return acceptances.length === 0 && note === '';
}

/** Equal reviews have equal texts, whatever the order of their acceptances and members. */
export function encodeReview({ acceptances, note }: Review): string {
  const records = acceptances.map(
    ({ identity, fingerprint, scope, reason, acceptedAt, change }) => {
      const { operationCount, exemptions } = scope;
      const { field, message, severity, role, beforeText, afterText } = change;
      const acceptedChange = { field, message, severity, role, beforeText, afterText };
      return {
        identity,
        fingerprint,
        scope: { operationCount, exemptions },
        reason,
        acceptedAt,
        change: acceptedChange,
      };
    },
  );
  records.sort((left, right) => (left.identity < right.identity ? -1 : 1));
  return JSON.stringify({ acceptances: records, note });
}

/** Returns why a typed reason or note is refused, as text for users, or null when it is stored. */
export function findReviewTextProblem(text: string, maxLength: number): string | null {
  const length = countCodePoints(text.trim());
  return length > maxLength
    ? `Use at most ${formatCount(maxLength)} characters. This has ${formatCount(length)}.`
    : null;
}

/** Returns the form of a typed reason or note that is stored. Throws when it is refused. */
export function parseReviewText(text: string, maxLength: number): string {
  const reason = findReviewTextProblem(text, maxLength);
  if (reason !== null) {
    throw new FailureError({ code: 'invalidInput', reason });
  }
  return text.toWellFormed().trim();
}

/** True when a change with the identity of `acceptance` is the same, and reaches no further. */
export function coversChange(
  acceptance: Acceptance,
  { fingerprint, scope }: Partial<ScopedIdentity>,
): boolean {
  if (fingerprint !== acceptance.fingerprint || scope === undefined) {
    return false;
  }
  const exemptions = new Set(scope.exemptions);
  return (
    scope.operationCount <= acceptance.scope.operationCount &&
    acceptance.scope.exemptions.every(exemption => exemptions.has(exemption))
  );
}

/** Returns the state of each of `changes`. One without an identity is open. */
export function matchAcceptances(
  changes: Partial<ScopedIdentity>[],
  { acceptances }: Review,
): ChangeState[] {
  const acceptancesByIdentity = new Map<string | undefined, Acceptance>(
    acceptances.map(acceptance => [acceptance.identity, acceptance]),
  );
  return changes.map((change): ChangeState => {
    const acceptance = acceptancesByIdentity.get(change.identity);
    if (acceptance === undefined) {
      return OPEN_STATE;
    }
    return coversChange(acceptance, change)
      ? { status: 'accepted', reason: acceptance.reason }
      : { status: 'lapsed', acceptance };
  });
}

/**
 * Returns the state of each of the run's `changes`, in agreement with its outcome. A run of other
 * schemas than the current ones keeps what was accepted in it, whatever `review` has become.
 */
export function listChangeStates(
  { findings }: Pick<ReplayRun, 'findings'>,
  changes: ChangeSummary[],
  review: Review,
): ChangeState[] {
  const acceptedIndexes = new Set(findings.accepted?.entryIndexes);
  return matchAcceptances(changes, review).map((state, entryIndex): ChangeState => {
    const isAccepted = acceptedIndexes.has(entryIndex);
    if (isAccepted === (state.status === 'accepted')) {
      return state;
    }
    return isAccepted ? { status: 'accepted', reason: '' } : OPEN_STATE;
  });
}
