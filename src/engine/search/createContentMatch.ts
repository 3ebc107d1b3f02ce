import { formatMember } from '../diff/rows/words/formatField';
import type { SourceRange } from '../json/types';
import { alignToCodePoint, clipText, ELLIPSIS } from '../text/clipText';
import { isSecretName, isSecretText } from './isSecret';
import type { ContentMatch, ValuePath } from './types';

const MAX_LENGTH_BEFORE = 12;
const MAX_MATCHED_LENGTH = 60;
const MAX_LENGTH_AFTER = 20;
const MAX_STEP_COUNT = 3;

/** For example `items[1].sku`. Of a longer path, only the end is kept. */
function formatPathEnd(path: ValuePath): string {
  const text = path
    .slice(-MAX_STEP_COUNT)
    .map(token => (typeof token === 'number' ? `[${token}]` : formatMember(token)))
    .join('')
    .replace(/^\./, '');
  return path.length > MAX_STEP_COUNT ? ELLIPSIS + text : text;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Shows `range` of `text` with its surroundings. Those of a secret are left out. */
export function createContentMatch(
  path: ValuePath,
  text: string,
  { startOffset, endOffset }: SourceRange,
): ContentMatch {
  const field = formatPathEnd(path);
  const matched = collapseWhitespace(
    clipText(text.slice(startOffset, endOffset), MAX_MATCHED_LENGTH),
  );
  if (isSecretText(text) || path.some(token => typeof token === 'string' && isSecretName(token))) {
    const before = startOffset > 0 ? ELLIPSIS : '';
    return { field, before, matched, after: endOffset < text.length ? ELLIPSIS : '' };
  }
  const clipOffset = alignToCodePoint(text, Math.max(0, startOffset - MAX_LENGTH_BEFORE));
  return {
    field,
    before: collapseWhitespace(
      (clipOffset > 0 ? ELLIPSIS : '') + text.slice(clipOffset, startOffset),
    ),
    matched,
    after: collapseWhitespace(clipText(text.slice(endOffset), MAX_LENGTH_AFTER)),
  };
}
