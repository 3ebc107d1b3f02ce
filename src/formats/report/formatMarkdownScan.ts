import { formatCount, formatQuantity } from '../../models/formatCount';
import { formatRouteLabel } from '../../models/labels';
import { sumVerdictCounts } from '../../models/replay';
import type { ScanSummary } from '../../models/scan';
import { formatCauseText, formatVerdictList } from './formatMarkdownFindings';
import { formatCodeSpan, formatPartialList } from './markdownText';
import type { ReportedScanCause, ReportOverview } from './types';

const MAX_CAUSE_COUNT = 50;
const MAX_OPERATION_COUNT = 100;

function describeFile({ fileName, completeness, counts, finishedAt }: ScanSummary): string {
  const extent = completeness.status === 'complete' ? 'The whole of' : '**Only the start** of';
  const payloads = formatQuantity(sumVerdictCounts(counts), 'payload');
  return `${extent} ${formatCodeSpan(fileName)} was scanned at ${finishedAt}: ${payloads}.`;
}

function formatCauses(summary: ScanSummary, causes: ReportedScanCause[]): string[] {
  if (causes.length === 0) {
    return [];
  }
  const items = causes.slice(0, MAX_CAUSE_COUNT).map(cause => {
    const count = `${cause.isExact ? '' : 'Up to '}${formatQuantity(cause.payloadCount, 'payload')}`;
    const position = `first at ${summary.recordUnit} ${formatCount(cause.firstPosition)}`;
    return `**${count}:** ${formatCauseText(cause)} · ${position}`;
  });
  return [
    '### Causes in the scan',
    formatPartialList(items, causes.length).join('\n'),
    ...(summary.hasOmittedCauses ? ['The scan found more causes than it keeps.'] : []),
  ];
}

function formatOperations({ operations }: ScanSummary): string[] {
  if (operations.length === 0) {
    return [];
  }
  const items = [...operations]
    .sort((left, right) => right.counts.regression - left.counts.regression)
    .slice(0, MAX_OPERATION_COUNT)
    .map(({ route, counts }) => {
      const traffic = route.failsClosed ? 'fails closed' : formatVerdictList(counts);
      return `${formatCodeSpan(formatRouteLabel(route))} · ${traffic}`;
    });
  return ['### Operations in the scan', formatPartialList(items, operations.length).join('\n')];
}

export function formatMarkdownScan({ scan, scanCauses }: ReportOverview): string[] {
  return scan === null
    ? []
    : [
        '## Scan',
        `${describeFile(scan)} The corpus can hold some of the same payloads.`,
        ...formatCauses(scan, scanCauses),
        ...formatOperations(scan),
      ];
}
