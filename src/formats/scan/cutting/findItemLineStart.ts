import { isOpeningBracket, skipValue, skipWhitespace } from '../../../engine/json/parsing/scanner';

/**
 * Returns the line break, indentation and bracket with which the items of an array start their
 * lines, such as `\n  {`, or null when they do not. It marks the next item after a malformed one.
 */
export function findItemLineStart(text: string, arrayOffset: number): string | null {
  function getLineStart(separatorOffset: number): string | null {
    const itemOffset = skipWhitespace(text, separatorOffset + 1);
    const indentation = /[\r\n][ \t]*$/.exec(text.slice(separatorOffset, itemOffset))?.[0];
    if (indentation === undefined || !isOpeningBracket(text[itemOffset])) {
      return null;
    }
    // Where members are not indented further, a nested value starts its line in the same way.
    const bracket = text[itemOffset];
    const hasFlatMembers = text.includes(`${indentation}"`, itemOffset);
    return hasFlatMembers ? null : indentation + bracket;
  }

  // The first item may share the line of the array's bracket.
  const firstEndOffset = skipValue(text, skipWhitespace(text, arrayOffset + 1));
  return getLineStart(arrayOffset) ?? getLineStart(skipWhitespace(text, firstEndOffset));
}
