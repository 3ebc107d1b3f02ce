import type { SourceRange } from '../json/types';
import type { SearchTerm } from './types';

/** Finds a spelling of `term` in `text`, in any letter case. */
export function findText(text: string, { lowercaseTexts }: SearchTerm): SourceRange | null {
  const lowercaseText = text.toLowerCase();
  for (let index = 0; index < lowercaseTexts.length; index++) {
    const startOffset = lowercaseText.indexOf(lowercaseTexts[index]);
    if (startOffset !== -1) {
      return { startOffset, endOffset: startOffset + lowercaseTexts[index].length };
    }
  }
  return null;
}
