import type { RecordedChange, RecordedVerdict, RunContents, RunRecord } from './runHistory';
import { haveSameKeywordSettings } from './schemaOptions';

export type ComparedRun = RunRecord & RunContents;

/** Why a payload is no longer a regression although it was not fixed. */
export type UnfixedReason =
  | 'deleted'
  | 'notChecked'
  | 'parseError'
  | 'unmatched'
  | 'reassigned'
  | 'settingsChanged'
  | 'baselineChanged'
  | 'failsBaseline'
  | 'rejectedByOldReaders';

export type RunComparison = {
  /** `before` is undefined for a payload that was added. */
  newRegressions: { payloadId: string; before: RecordedVerdict | undefined; isEdited: boolean }[];
  fixedRegressions: { payloadId: string; isEdited: boolean }[];
  unfixedRegressions: { payloadId: string; reason: UnfixedReason }[];
  /** The payloads that are a regression in neither run, such as one that is no longer checked. */
  otherVerdictChanges: { before: RecordedVerdict; after: RecordedVerdict }[];
  /** Null unless both runs have them. A `modified` one has the same identity and other values. */
  breakingChanges: Record<'added' | 'modified' | 'removed', RecordedChange[]> | null;
  /** `promoted` means that the baseline is the earlier run's candidate. */
  baseline: 'same' | 'changed' | 'promoted';
  isCandidateChanged: boolean;
  isRoleChanged: boolean;
  areSettingsChanged: boolean;
  corpus: Record<'added' | 'deleted' | 'edited' | 'reassigned', number>;
};

type InputChanges = Pick<RunComparison, 'baseline' | 'areSettingsChanged'>;

function isRegression(recorded: RecordedVerdict | undefined): boolean {
  return recorded?.verdict === 'regression' && recorded.isChecked;
}

function haveSameVerdict(before: RecordedVerdict, after: RecordedVerdict): boolean {
  return (
    before.isChecked === after.isChecked && (!after.isChecked || before.verdict === after.verdict)
  );
}

/** Null when the regression `before` is fixed: checked in the same way, it now passes the candidate. */
function findUnfixedReason(
  before: RecordedVerdict,
  after: RecordedVerdict | undefined,
  inputs: InputChanges,
): UnfixedReason | null {
  if (after === undefined) {
    return 'deleted';
  }
  const rules: [isMet: boolean, reason: UnfixedReason][] = [
    [after.verdict === 'parse_error', 'parseError'],
    [after.verdict === 'unmatched', 'unmatched'],
    [!after.isChecked, 'notChecked'],
    [after.assignmentHash !== before.assignmentHash, 'reassigned'],
    // A payload that passes both sides owes that to the candidate, whatever the baseline became.
    [inputs.baseline !== 'same' && after.verdict !== 'stable', 'baselineChanged'],
    [inputs.areSettingsChanged, 'settingsChanged'],
    [after.verdict === 'still_failing', 'failsBaseline'],
    [after.isRejectedByOldReaders, 'rejectedByOldReaders'],
  ];
  return rules.find(([isMet]) => isMet)?.[1] ?? null;
}

function compareBaselines(earlier: RunRecord, later: RunRecord): RunComparison['baseline'] {
  if (later.baselineSha === earlier.baselineSha) {
    return 'same';
  }
  const isSwapped = later.candidateSha === earlier.baselineSha;
  return later.baselineSha === earlier.candidateSha && !isSwapped ? 'promoted' : 'changed';
}

function subtractChanges(changes: RecordedChange[], others: RecordedChange[]): RecordedChange[] {
  const identities = new Set(others.map(change => change.identity));
  return changes.filter(change => !identities.has(change.identity));
}

function listModifiedChanges(earlier: RecordedChange[], later: RecordedChange[]): RecordedChange[] {
  const fingerprints = new Map(earlier.map(change => [change.identity, change.fingerprint]));
  return later.filter(
    ({ identity, fingerprint }) =>
      fingerprints.has(identity) && fingerprints.get(identity) !== fingerprint,
  );
}

function compareChanges(
  earlier: RecordedChange[] | null,
  later: RecordedChange[] | null,
  { baseline }: InputChanges,
): RunComparison['breakingChanges'] {
  if (earlier === null || later === null) {
    return null;
  }
  // The earlier changes are part of a promoted baseline, so a later one of the same field is new.
  if (baseline === 'promoted') {
    return { added: later, modified: [], removed: earlier };
  }
  return {
    added: subtractChanges(later, earlier),
    modified: listModifiedChanges(earlier, later),
    removed: subtractChanges(earlier, later),
  };
}

function indexVerdicts({ verdicts }: RunContents): Map<string, RecordedVerdict> {
  return new Map(verdicts.map(recorded => [recorded.payloadId, recorded]));
}

/** Both runs must have been checked. */
export function compareRuns(earlier: ComparedRun, later: ComparedRun): RunComparison {
  const earlierVerdicts = indexVerdicts(earlier);
  const laterVerdicts = indexVerdicts(later);
  const inputs = {
    baseline: compareBaselines(earlier, later),
    isCandidateChanged: later.candidateSha !== earlier.candidateSha,
    isRoleChanged: later.schemaOptions.role !== earlier.schemaOptions.role,
    areSettingsChanged: !haveSameKeywordSettings(earlier.schemaOptions, later.schemaOptions),
  };
  const comparison: RunComparison = {
    ...inputs,
    newRegressions: [],
    fixedRegressions: [],
    unfixedRegressions: [],
    otherVerdictChanges: [],
    breakingChanges: compareChanges(earlier.breakingChanges, later.breakingChanges, inputs),
    corpus: { added: 0, deleted: 0, edited: 0, reassigned: 0 },
  };

  const { corpus } = comparison;
  const deletedVerdicts = earlier.verdicts.filter(({ payloadId }) => !laterVerdicts.has(payloadId));
  for (const { payloadId } of later.verdicts.concat(deletedVerdicts)) {
    const before = earlierVerdicts.get(payloadId);
    const after = laterVerdicts.get(payloadId);
    const isInBoth = before !== undefined && after !== undefined;
    const isEdited = isInBoth && before.textHash !== after.textHash;
    corpus.added += Number(before === undefined);
    corpus.deleted += Number(after === undefined);
    corpus.edited += Number(isEdited);
    corpus.reassigned += Number(isInBoth && before.assignmentHash !== after.assignmentHash);

    if (isRegression(after) && !isRegression(before)) {
      comparison.newRegressions.push({ payloadId, before, isEdited });
    } else if (before !== undefined && isRegression(before) && !isRegression(after)) {
      const reason = findUnfixedReason(before, after, inputs);
      if (reason === null) {
        comparison.fixedRegressions.push({ payloadId, isEdited });
      } else {
        comparison.unfixedRegressions.push({ payloadId, reason });
      }
    } else if (isInBoth && !haveSameVerdict(before, after)) {
      comparison.otherVerdictChanges.push({ before, after });
    }
  }
  return comparison;
}
