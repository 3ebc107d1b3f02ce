import { formatMemberStep } from '../fields/formatMemberStep';
import type { SourceRange } from '../json/types';
import { formatPointer } from '../pointer/formatPointer';
import { alignToCodePoint, clipText, ELLIPSIS } from '../text/clipText';
import { isSecretName, isSecretText } from './isSecret';
import type { ContentMatch, ValuePath } from './types';

const MAX_LENGTH_BEFORE = 12;
const MAX_MATCHED_LENGTH = 60;
const MAX_LENGTH_AFTER = 20;
const MAX_NAME_LENGTH = 40;
const MAX_STEP_COUNT = 3;
const SECRET_SCAN_RADIUS = 100;

/** For example `items[1].sku`. Of a longer path, only the end is kept. */
function formatPathEnd(path: ValuePath): string {
  const text = path
    .slice(-MAX_STEP_COUNT)
    .map(token =>
      typeof token === 'number' ? `[${token}]` : formatMemberStep(clipText(token, MAX_NAME_LENGTH)),
    )
    .join('')
    .replace(/^\./, '');
  return path.length > MAX_STEP_COUNT ? ELLIPSIS + text : text;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A text without a path can be invalid JSON, whose member names are a part of it. */
function canRevealSecret(path: ValuePath, text: string, offset: number): boolean {
  const nearbyText = text.slice(
    Math.max(0, offset - SECRET_SCAN_RADIUS),
    offset + SECRET_SCAN_RADIUS,
  );
  const names = path.length === 0 ? [nearbyText] : path.map(String);
  return [text, nearbyText].some(isSecretText) || names.some(isSecretName);
}

/** Shows `range` of `text` with its surroundings. Those of a secret are left out. */
export function createContentMatch(
  path: ValuePath,
  text: string,
  { startOffset, endOffset }: SourceRange,
): ContentMatch {
  const location = { pointer: formatPointer(path), field: formatPathEnd(path) };
  const matched = collapseWhitespace(
    clipText(text.slice(startOffset, endOffset), MAX_MATCHED_LENGTH),
  );
  if (canRevealSecret(path, text, startOffset)) {
    const before = startOffset > 0 ? ELLIPSIS : '';
    return { ...location, before, matched, after: endOffset < text.length ? ELLIPSIS : '' };
  }
  const clipOffset = alignToCodePoint(text, Math.max(0, startOffset - MAX_LENGTH_BEFORE));
  return {
    ...location,
    before: collapseWhitespace(
      (clipOffset > 0 ? ELLIPSIS : '') + text.slice(clipOffset, startOffset),
    ),
    matched,
    after: collapseWhitespace(clipText(text.slice(endOffset), MAX_LENGTH_AFTER)),
  };
}
