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
  VERDICTS,
} from '../../models/replay';
import { ROLE_LABELS } from '../../models/roles';
import { SCHEMA_SIDES } from '../../models/schema';
import { areFormatsChecked } from '../../models/schemaOptions';
import { formatMarkdownChanges } from './formatMarkdownChanges';
import { formatMarkdownOperations, formatOperationWarning } from './formatMarkdownOperations';
import { formatNote, formatOutcome, STALE_WARNING } from './formatMarkdownReview';
import { formatCodeSpan, formatPartialList, formatPointerSpan, formatProse } from './markdownText';
import type { ReportScope, ReportOverview } from './types';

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

function formatCountTable(overview: ReportOverview): string {
  const { run, scope } = overview;
  const isFiltered = scope.kind !== 'all';
  const runColumn = { all: run.counts, checked: run.findings.checkedCounts };
  const scopeColumn = { all: overview.scopeCounts, checked: overview.scopeCheckedCounts };
  const columns = isFiltered ? [runColumn, scopeColumn] : [runColumn];
  const uncheckedCounts = columns.map(
    ({ all, checked }) => sumVerdictCounts(all) - sumVerdictCounts(checked),
  );
  const rows = [
    isFiltered ? ['Verdict', 'Payloads', 'In this report'] : ['Verdict', 'Payloads'],
    ['---', ...columns.map(() => '---:')],
    ...VERDICTS.filter(
      verdict => verdict !== 'unmatched' || run.findings.operationCounts !== null,
    ).map(verdict => [
      VERDICT_LABELS[verdict],
      ...columns.map(({ checked }) => formatCount(checked[VERDICT_COUNT_KEYS[verdict]])),
    ]),
    ...(uncheckedCounts[0] > 0 ? [['Not checked', ...uncheckedCounts.map(formatCount)]] : []),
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
    ({ payloadCount, instancePattern, message, routeLabel }) =>
      `**${formatQuantity(payloadCount, 'payload')}:** ${formatPointerSpan(instancePattern)} ${formatProse(message)}` +
      (routeLabel === undefined ? '' : ` · ${formatCodeSpan(routeLabel)}`),
  );
  const notes = run.findings.hasOmittedCauses ? [OMITTED_CAUSES_NOTE] : [];
  return ['## Causes', formatPartialList(items, causeCount).join('\n'), ...notes];
}
