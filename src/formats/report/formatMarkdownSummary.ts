import type { SchemaSide } from '../../engine/schema/types';
import { formatCount, formatQuantity } from '../../models/formatCount';
import {
  OMITTED_CAUSES_NOTE,
  PROFILE_LABELS,
  REPORT_DISCLAIMER,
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
import { formatCodeSpan, formatPartialList, formatPointerSpan, formatProse } from './markdownText';
import type { ReportScope, ReportSummary } from './types';

const MAX_LISTED_KEYWORD_COUNT = 20;

const FAIL_CLOSED_EFFECTS: Record<SchemaSide, string> = {
  baseline: 'Every payload counts as invalid against it, which hides any regression.',
  candidate: 'Every payload counts as invalid against it, whatever the payload contains.',
};

const STALE_WARNING =
  '> **This run is stale.** The schemas, the payloads or the keyword settings changed after it.';

export function formatMarkdownHeader(summary: ReportSummary): string {
  const { kind, headline, details } = summary.outcome;
  const isChecked = kind !== 'not_checked';
  const blocks = [
    `# Replay report: ${formatProse(summary.projectName)}`,
    ...SCHEMA_SIDES.flatMap(side => formatFailClosedWarning(summary.run, side)),
    ...formatOperationWarning(summary),
    ...(summary.isStale ? [STALE_WARNING] : []),
    [`**${headline}.**`, ...details.map(({ sentence }) => sentence)].join(' '),
    ...(isChecked ? [formatCountTable(summary)] : []),
    `Scope: ${formatScope(summary.scope)}`,
    ...(isChecked ? formatFindings(summary) : []),
    '## Evidence',
    ...(sumVerdictCounts(summary.scopeCounts) === 0 ? ['No payload is in this scope.'] : []),
  ];
  return `${blocks.join('\n\n')}\n`;
}

function formatFindings(summary: ReportSummary): string[] {
  return [
    ...formatMarkdownChanges(summary),
    ...formatCauses(summary),
    ...formatMarkdownOperations(summary),
  ];
}

export function formatMarkdownFooter(summary: ReportSummary): string {
  const { run, role, isStale, generatedAt } = summary;
  const { profile, annotationKeywords } = run.schemaOptions;
  const details = [
    `- Replayed: ${run.finishedAt} (${isStale ? 'stale' : 'up to date'})`,
    `- Baseline SHA-256: ${formatCodeSpan(run.baselineSha)}`,
    `- Candidate SHA-256: ${formatCodeSpan(run.candidateSha)}`,
    `- Role: ${role === null ? 'By location in the API' : ROLE_LABELS[role]}`,
    `- Keyword profile: ${PROFILE_LABELS[profile]}`,
    `- Keywords marked as annotations: ${annotationKeywords.map(formatCodeSpan).join(', ') || 'none'}`,
    `- Formats: ${formatFormatChecks(summary)}`,
    `- Exported from Schemaproof: ${generatedAt}`,
  ];
  return `\n## Run\n\n${details.join('\n')}\n\n_${REPORT_DISCLAIMER}_\n`;
}

function formatFormatChecks({ run, uncheckedFormats }: ReportSummary): string {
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

function formatCountTable(summary: ReportSummary): string {
  const { run, scope } = summary;
  const isFiltered = scope.kind !== 'all';
  const runColumn = { all: run.counts, checked: run.findings.checkedCounts };
  const scopeColumn = { all: summary.scopeCounts, checked: summary.scopeCheckedCounts };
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

function formatCauses({ run, causes, causeCount }: ReportSummary): string[] {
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
