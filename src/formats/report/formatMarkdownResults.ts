import type { EvidenceError } from '../../engine/replay/types';
import type { SchemaSide } from '../../engine/schema/types';
import { formatCount, formatQuantity } from '../../models/formatCount';
import {
  formatBodyLabel,
  formatRouteLabel,
  SIDE_LABELS,
  VERDICT_LABELS,
} from '../../models/labels';
import { type ReplayResultWithEvidence, VERDICT_COUNT_KEYS } from '../../models/replay';
import { formatCodeSpan, formatPointerSpan, formatProse } from './markdownText';
import type { ResultChunk } from './types';

export function formatMarkdownResults(chunk: ResultChunk): string {
  const { results, previousVerdict, scopeCounts } = chunk;
  return results
    .map((result, index) => {
      const { verdict } = result;
      if (verdict === (index === 0 ? previousVerdict : results[index - 1].verdict)) {
        return formatResult(result);
      }
      const count = scopeCounts && formatCount(scopeCounts[VERDICT_COUNT_KEYS[verdict]]);
      return `\n### ${VERDICT_LABELS[verdict]} (${count ?? 'not checked'})\n\n${formatResult(result)}`;
    })
    .join('');
}

function formatRoute({ route, fileName }: ReplayResultWithEvidence): string {
  if (route === null) {
    return '';
  }
  const note = route.failsClosed ? 'fails closed' : route.role;
  const label = fileName.startsWith(`${route.label} (`)
    ? formatBodyLabel(route)
    : formatRouteLabel(route);
  return ` · ${formatCodeSpan(label)} (${note})`;
}

function formatResult(result: ReplayResultWithEvidence): string {
  const { fileName, payloadSha, parseError, errors, omittedErrorCounts } = result;
  let text = `- **${formatCodeSpan(fileName)}**${formatRoute(result)} · SHA-256 \`${payloadSha}\`\n`;
  if (parseError !== null) {
    text += `  - Line ${parseError.line}, column ${parseError.column}: ${formatProse(parseError.message)}\n`;
  }
  text += errors.map(error => formatError(error, result.verdict === 'still_failing')).join('');
  text += formatOmittedCount('baseline', omittedErrorCounts.baseline);
  return text + formatOmittedCount('candidate', omittedErrorCounts.candidate);
}

/** Every error of a regression is new, so only a payload that fails both sides has marks. */
function formatError(error: EvidenceError, marksNewErrors: boolean): string {
  const mark = marksNewErrors && error.isNew ? ', new' : '';
  const problem = `${formatPointerSpan(error.instancePointer)} ${formatProse(error.message)}`;
  const origin = `${formatCodeSpan(error.keyword)} at ${formatPointerSpan(error.schemaPointer)}`;
  return `  - ${SIDE_LABELS[error.side]}${mark}: ${problem} (${origin})\n`;
}

function formatOmittedCount(side: SchemaSide, count: number): string {
  return count === 0 ? '' : `  - ${SIDE_LABELS[side]}: ${formatQuantity(count, 'more error')}\n`;
}
