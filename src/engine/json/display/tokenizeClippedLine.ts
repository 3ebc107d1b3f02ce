import { ELLIPSIS } from '../../text/clipText';
import type { SourceToken } from '../types';
import { tokenizeLine } from './tokenizeLine';

/** The first quote is followed by what follows a string, so it closes one. */
const STARTS_INSIDE_STRING = /^(?:[^"\\]|\\.)*"\s*(?:[,:}\]]|$)/;

/** Like `tokenizeLine`, for a line whose leading ellipsis may have replaced an opening quote. */
export function tokenizeClippedLine(lineText: string): SourceToken[] {
  const lacksOpeningQuote = lineText.startsWith(ELLIPSIS) && STARTS_INSIDE_STRING.test(lineText);
  return tokenizeLine(lacksOpeningQuote ? `"${lineText.slice(ELLIPSIS.length)}` : lineText);
}
