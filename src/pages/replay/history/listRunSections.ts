import { getOutcomeTag, SEVERITY_APPEARANCE } from '../../../Components/verdicts/outcomeAppearance';
import { VERDICT_APPEARANCE } from '../../../Components/verdicts/verdictAppearance';
import type { Verdict } from '../../../engine/replay/types';
import type { RunComparison, UnfixedReason } from '../../../models/compareRuns';
import { VERDICTS } from '../../../models/replay';
import type { RecordedChange, RecordedVerdict, RunRecord } from '../../../models/runHistory';
import type { Tone } from '../../../theme/tones';

type PayloadEntry = { payloadId: string; note?: string };

export type RunItem =
  | ({ kind: 'payload'; fileName: string } & PayloadEntry)
  /** The history keeps no names, so the payloads that have left the corpus share one row. */
  | { kind: 'deleted'; payloadCount: number }
  | ({ kind: 'change' } & RecordedChange);

/** `label` is for the section's chip, and `count` includes the deleted payloads. */
export type RunSection = {
  label: string;
  title: string;
  tone: Tone;
  count: number;
  items: RunItem[];
};

/** The current name of each payload, by ID. */
type FileNames = Map<string, string>;

type Heading = Pick<RunSection, 'label' | 'title' | 'tone'>;

const NOT_CHECKED = getOutcomeTag({ kind: 'not_checked' });

const UNFIXED_NOTES: Record<UnfixedReason, string> = {
  deleted: 'It was not in the corpus',
  notChecked: 'Its operation fails closed',
  parseError: 'It is no longer valid JSON',
  unmatched: 'It no longer matches an operation',
  reassigned: 'It was assigned to another body',
  settingsChanged: 'It was checked with other keyword settings',
  baselineChanged: 'It fails the new baseline',
  failsBaseline: 'It now fails the baseline too',
  rejectedByOldReaders: 'It passes the candidate, but old readers reject it',
};

function createPayloadSection(
  heading: Heading,
  entries: PayloadEntry[],
  fileNames: FileNames,
): RunSection {
  const items = entries.flatMap((entry): RunItem[] => {
    const fileName = fileNames.get(entry.payloadId);
    return fileName === undefined ? [] : [{ kind: 'payload', fileName, ...entry }];
  });
  if (items.length < entries.length) {
    items.push({ kind: 'deleted', payloadCount: entries.length - items.length });
  }
  return { ...heading, count: entries.length, items };
}

function createChangeSection(heading: Heading, changes: RecordedChange[] = []): RunSection {
  const items = changes.map((change): RunItem => ({ kind: 'change', ...change }));
  return { ...heading, count: changes.length, items };
}

function getVerdictLabel({ verdict, isChecked }: RecordedVerdict): string {
  return (isChecked ? VERDICT_APPEARANCE[verdict] : NOT_CHECKED).label;
}

function describeOrigin({ before, isEdited }: RunComparison['newRegressions'][number]): string {
  if (before === undefined) {
    return 'Added to the corpus';
  }
  return `Before: ${getVerdictLabel(before)}${isEdited ? ' · edited' : ''}`;
}

/** The sections that have an item, those that need attention first. */
export function listComparisonSections(
  comparison: RunComparison,
  fileNames: FileNames,
): RunSection[] {
  const { newRegressions, fixedRegressions, unfixedRegressions, breakingChanges } = comparison;
  const { tone } = SEVERITY_APPEARANCE.breaking;
  return [
    createPayloadSection(
      { label: 'New', title: 'New regressions', tone },
      newRegressions.map(entry => ({ payloadId: entry.payloadId, note: describeOrigin(entry) })),
      fileNames,
    ),
    createChangeSection(
      { label: 'New breaking', title: 'New breaking changes', tone },
      breakingChanges?.added,
    ),
    createChangeSection(
      { label: 'Differing', title: 'Breaking changes that differ', tone },
      breakingChanges?.modified,
    ),
    createPayloadSection(
      { label: 'Fixed', title: 'Fixed regressions', tone: 'success' },
      fixedRegressions.map(({ payloadId, isEdited }) => ({
        payloadId,
        note: isEdited ? 'Edited, and passes the candidate' : undefined,
      })),
      fileNames,
    ),
    createPayloadSection(
      { label: 'Not fixed', title: 'Regressions gone without a fix', tone: 'warning' },
      unfixedRegressions.map(({ payloadId, reason }) => ({
        payloadId,
        note: UNFIXED_NOTES[reason],
      })),
      fileNames,
    ),
    createPayloadSection(
      { label: 'Other verdicts', title: 'Other verdicts that changed', tone: 'neutral' },
      comparison.otherVerdictChanges.map(({ before, after }) => ({
        payloadId: after.payloadId,
        note: `Before: ${getVerdictLabel(before)} · now: ${getVerdictLabel(after)}`,
      })),
      fileNames,
    ),
    createChangeSection(
      { label: 'No longer listed', title: 'No longer listed as breaking', tone: 'neutral' },
      breakingChanges?.removed,
    ),
  ].filter(({ count }) => count > 0);
}

/** A side or an operation that fails closed decides a verdict by itself, so that is no finding. */
function getFinding({ verdict, isChecked }: RecordedVerdict, run: RunRecord): Verdict | null {
  const isValidated = verdict !== 'parse_error' && verdict !== 'unmatched';
  return !isChecked || (isValidated && run.outcome.kind === 'not_checked') ? null : verdict;
}

/** One section for each verdict that occurs, then the payloads that were not checked. */
export function listVerdictSections(
  run: RunRecord,
  verdicts: RecordedVerdict[],
  fileNames: FileNames,
): RunSection[] {
  return [...VERDICTS, null]
    .map(finding => {
      const { label, tone } = finding ? VERDICT_APPEARANCE[finding] : NOT_CHECKED;
      const entries = verdicts
        .filter(recorded => getFinding(recorded, run) === finding)
        .map(({ payloadId, isRejectedByOldReaders }) => ({
          payloadId,
          note: finding && isRejectedByOldReaders ? 'Old readers reject it' : undefined,
        }));
      return createPayloadSection({ label, title: label, tone }, entries, fileNames);
    })
    .filter(({ count }) => count > 0);
}
