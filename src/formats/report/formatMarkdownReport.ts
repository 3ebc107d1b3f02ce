import type { SchemaSide } from '../../engine/schema/types';
import { formatCount, formatQuantity } from '../../models/formatCount';
import {
  OMITTED_CAUSES_NOTE,
  PROFILE_LABELS,
  REPORT_DISCLAIMER,
  SIDE_LABELS,
  VERDICT_LABELS,
} from '../../models/labels';
import {
  type ReplayRun,
  sumVerdictCounts,
  VERDICT_COUNT_KEYS,
  type VerdictCounts,
  VERDICTS,
} from '../../models/replay';
import { ROLE_LABELS } from '../../models/roles';
import { SCHEMA_SIDES } from '../../models/schema';
import { areFormatsChecked } from '../../models/schemaOptions';
import { countUncheckedItems } from '../../models/skippedItems';
import { formatMarkdownChanges } from './formatMarkdownChanges';
import { formatCauseText } from './formatMarkdownFindings';
import { formatMarkdownOperations, formatOperationWarning } from './formatMarkdownOperations';
import { formatNote, formatOutcome, STALE_WARNING } from './formatMarkdownReview';
import { formatMarkdownScan } from './formatMarkdownScan';
import { formatCodeSpan, formatPartialList, formatPointerSpan, formatProse } from './markdownText';
import type { ReportScope, ReportOverview } from './types';

type CountColumn = {
  title: string;
  all: VerdictCounts;
  checked: VerdictCounts;
  skippedCount?: number;
};

const MAX_LISTED_KEYWORD_COUNT = 20;

const FAIL_CLOSED_EFFECTS: Record<SchemaSide, string> = {
  baseline: 'Every payload counts as invalid against it, which hides any regression.',
  candidate: 'Every payload counts as invalid against it, whatever the payload contains.',
};

export function formatMarkdownHeader(overview: ReportOverview): string {
  const isChecked = overview.outcome.kind !== 'not_checked';
  const blocks = [
    `# Replay report: ${formatProse(overview.projectName)}`,
    ...SCHEMA_SIDES.flatMap(side => formatFailClosedWarning(overview.run, side)),
    ...formatOperationWarning(overview),
    ...(overview.isStale ? [STALE_WARNING] : []),
    formatOutcome(overview.outcome),
    ...formatNote(overview.note),
    ...(isChecked ? [formatCountTable(overview)] : []),
    `Scope: ${formatScope(overview.scope)}`,
    ...(isChecked ? formatFindings(overview) : []),
    '## Evidence',
    ...describeUnlistedPayloads(overview),
  ];
  return `${blocks.join('\n\n')}\n`;
}

function describeUnlistedPayloads({
  outcome,
  scopeCounts,
  scopeCheckedCounts,
}: ReportOverview): string[] {
  if (sumVerdictCounts(scopeCounts) === 0) {
    return ['No payload is in this scope.'];
  }
  const { stable } = scopeCheckedCounts;
  const isCounted = stable > 0 && outcome.kind !== 'not_checked';
  return isCounted ? [`Not listed: ${formatQuantity(stable, 'stable payload')}.`] : [];
}

function formatFindings(overview: ReportOverview): string[] {
  return [
    ...formatMarkdownChanges(overview),
    ...formatCauses(overview),
    ...formatMarkdownOperations(overview),
    ...formatMarkdownScan(overview),
  ];
}

export function formatMarkdownFooter(overview: ReportOverview): string {
  const { run, role, isStale, generatedAt } = overview;
  const { profile, annotationKeywords } = run.schemaOptions;
  const details = [
    `- Replayed: ${run.finishedAt} (${isStale ? 'stale' : 'up to date'})`,
    ...SCHEMA_SIDES.flatMap(side => formatSchemaLines(overview, side)),
    `- Role: ${role === null ? 'By location in the API' : ROLE_LABELS[role]}`,
    `- Keyword profile: ${PROFILE_LABELS[profile]}`,
    `- Keywords marked as annotations: ${annotationKeywords.map(formatCodeSpan).join(', ') || 'none'}`,
    `- Formats: ${formatFormatChecks(overview)}`,
    `- Exported from Schemaproof: ${generatedAt}`,
  ];
  return `\n## Run\n\n${details.join('\n')}\n\n_${REPORT_DISCLAIMER}_\n`;
}

function formatSchemaLines({ run, origins }: ReportOverview, side: SchemaSide): string[] {
  const origin = origins[side];
  const edit = origin?.isEdited ? ', edited' : '';
  return [
    ...(origin ? [`- ${SIDE_LABELS[side]} file: ${formatCodeSpan(origin.fileName)}${edit}`] : []),
    `- ${SIDE_LABELS[side]} SHA-256: ${formatCodeSpan(run[`${side}Sha`])}`,
  ];
}

function formatFormatChecks({ run, uncheckedFormats }: ReportOverview): string {
  const names = uncheckedFormats.map(formatCodeSpan).join(', ');
  if (areFormatsChecked(run.schemaOptions)) {
    return names === '' ? 'checked' : `checked, except ${names}`;
  }
  return names === '' ? 'not checked' : `not checked (${names})`;
}

function formatFailClosedWarning(run: ReplayRun, side: SchemaSide): string[] {
  if (run.unsupported[side].length === 0) {
    return [];
  }
  const items = run.unsupported[side]
    .slice(0, MAX_LISTED_KEYWORD_COUNT)
    .map(({ pointer, reason }) => `${formatPointerSpan(pointer)}: ${formatProse(reason)}`);
  const lines = formatPartialList(items, run.unsupported[side].length);
  const warning = `**Warning: the ${side} schema fails closed.** ${FAIL_CLOSED_EFFECTS[side]}`;
  return [[`> ${warning}`, '>', ...lines.map(line => `> ${line}`)].join('\n')];
}

function listCountColumns(overview: ReportOverview): CountColumn[] {
  const { run, scan, scope, scopeCounts, scopeCheckedCounts } = overview;
  const title = scan === null ? 'Payloads' : 'Corpus';
  const columns: CountColumn[] = [{ title, all: run.counts, checked: run.findings.checkedCounts }];
  if (scope.kind !== 'all') {
    columns.push({ title: 'In this report', all: scopeCounts, checked: scopeCheckedCounts });
  }
  if (scan !== null) {
    const skippedCount = countUncheckedItems(scan.skipGroups);
    columns.push({ title: 'Scan', all: scan.counts, checked: scan.checkedCounts, skippedCount });
  }
  return columns;
}

/** No row when all of `counts` are 0. */
function formatOptionalRow(label: string, counts: number[]): string[][] {
  return counts.some(count => count > 0) ? [[label, ...counts.map(formatCount)]] : [];
}

function formatCountTable(overview: ReportOverview): string {
  const { run } = overview;
  const columns = listCountColumns(overview);
  const uncheckedCounts = columns.map(
    ({ all, checked }) => sumVerdictCounts(all) - sumVerdictCounts(checked),
  );
  const skippedCounts = columns.map(({ skippedCount = 0 }) => skippedCount);
  const rows = [
    ['Verdict', ...columns.map(({ title }) => title)],
    ['---', ...columns.map(() => '---:')],
    ...VERDICTS.filter(
      verdict => verdict !== 'unmatched' || run.findings.operationCounts !== null,
    ).map(verdict => [
      VERDICT_LABELS[verdict],
      ...columns.map(({ checked }) => formatCount(checked[VERDICT_COUNT_KEYS[verdict]])),
    ]),
    ...formatOptionalRow('Not checked', uncheckedCounts),
    ...formatOptionalRow('Skipped', skippedCounts),
  ];
  return rows.map(cells => `| ${cells.join(' | ')} |`).join('\n');
}

function formatScope(scope: ReportScope): string {
  switch (scope.kind) {
    case 'all':
      return 'all verdicts';
    case 'verdict':
      return `only ${VERDICT_LABELS[scope.verdict]}`;
    case 'payloads':
      return `only ${formatCodeSpan(scope.label)}`;
  }
}

function formatCauses({ run, causes, causeCount }: ReportOverview): string[] {
  if (causeCount === 0) {
    return [];
  }
  const items = causes.map(
    cause => `**${formatQuantity(cause.payloadCount, 'payload')}:** ${formatCauseText(cause)}`,
  );
  const notes = run.findings.hasOmittedCauses ? [OMITTED_CAUSES_NOTE] : [];
  return ['## Causes', formatPartialList(items, causeCount).join('\n'), ...notes];
}
