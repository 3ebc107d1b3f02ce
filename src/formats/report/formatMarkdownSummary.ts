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
  VERDICT_COUNT_KEYS,
  type VerdictCounts,
  VERDICTS,
} from '../../models/replay';
import { SCHEMA_SIDES } from '../../models/schema';
import { areFormatsChecked } from '../../models/schemaOptions';
import { formatCodeSpan, formatPointerSpan, formatProse } from './markdownText';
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
    ...(summary.isStale ? [STALE_WARNING] : []),
    [`**${headline}.**`, ...details].join(' '),
    ...(isChecked ? [formatCountTable(summary)] : []),
    `Scope: ${formatScope(summary.scope)}`,
    ...(isChecked ? formatCauses(summary) : []),
    '## Evidence',
    ...(sumCounts(summary.scopeCounts) === 0 ? ['No payload is in this scope.'] : []),
  ];
  return `${blocks.join('\n\n')}\n`;
}

export function formatMarkdownFooter(summary: ReportSummary): string {
  const { run, isStale, generatedAt } = summary;
  const { profile, annotationKeywords } = run.schemaOptions;
  const details = [
    `- Replayed: ${run.finishedAt} (${isStale ? 'stale' : 'up to date'})`,
    `- Baseline SHA-256: ${formatCodeSpan(run.baselineSha)}`,
    `- Candidate SHA-256: ${formatCodeSpan(run.candidateSha)}`,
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

function formatCountTable({ run, scope, scopeCounts }: ReportSummary): string {
  const isFiltered = scope.kind !== 'all';
  const columns = isFiltered ? [run.counts, scopeCounts] : [run.counts];
  const rows = [
    isFiltered ? ['Verdict', 'Payloads', 'In this report'] : ['Verdict', 'Payloads'],
    ['---', ...columns.map(() => '---:')],
    ...VERDICTS.filter(verdict => verdict !== 'unmatched').map(verdict => [
      VERDICT_LABELS[verdict],
      ...columns.map(counts => formatCount(counts[VERDICT_COUNT_KEYS[verdict]])),
    ]),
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
    ({ payloadCount, instancePattern, message }) =>
      `**${formatQuantity(payloadCount, 'payload')}:** ${formatPointerSpan(instancePattern)} ${formatProse(message)}`,
  );
  const notes = run.findings.hasOmittedCauses ? [OMITTED_CAUSES_NOTE] : [];
  return ['## Causes', formatPartialList(items, causeCount).join('\n'), ...notes];
}

function formatPartialList(items: string[], totalCount: number): string[] {
  const lines = items.map(item => `- ${item}`);
  const omittedCount = totalCount - items.length;
  return omittedCount === 0 ? lines : [...lines, `- and ${formatCount(omittedCount)} more`];
}

function sumCounts(counts: VerdictCounts): number {
  return VERDICTS.reduce((sum, verdict) => sum + counts[VERDICT_COUNT_KEYS[verdict]], 0);
}
