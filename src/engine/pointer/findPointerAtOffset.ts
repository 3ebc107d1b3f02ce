import {
  decodeString,
  isOpeningBracket,
  skipString,
  skipWhitespace,
  skipWord,
} from '../json/parsing/scanner';
import { MAX_NESTING_DEPTH } from '../limits';
import { formatPointer } from './formatPointer';

/** An open container. `child` is the index of its latest item, or the offset of its latest key. */
type Frame = { isObject: boolean; child: number | null };

/** A cursor in indentation or after punctuation belongs to the next token of its line. */
function findLastTokenOffset(text: string, cursorOffset: number): number {
  if (/[^\s,:[{]/.test(text[cursorOffset - 1] ?? '')) {
    return cursorOffset - 1;
  }
  let offset = cursorOffset;
  while (text[offset] === ' ' || text[offset] === '\t') {
    offset++;
  }
  return offset;
}

function beginValue(frame: Frame | undefined): void {
  if (frame?.isObject === false) {
    frame.child = (frame.child ?? -1) + 1;
  }
}

/** Returns the containers around the cursor, or null when the brackets before it do not match. */
function listOpenFrames(text: string, cursorOffset: number): Frame[] | null {
  const lastTokenOffset = Math.min(findLastTokenOffset(text, cursorOffset), text.length - 1);
  const frames: Frame[] = [];
  let offset = skipWhitespace(text, 0);
  while (offset <= lastTokenOffset) {
    const character = text[offset];
    const frame: Frame | undefined = frames[frames.length - 1];
    let endOffset = offset + 1;
    if (isOpeningBracket(character)) {
      beginValue(frame);
      frames.push({ isObject: character === '{', child: null });
    } else if (character === '}' || character === ']') {
      if (frames.pop()?.isObject !== (character === '}')) {
        return null;
      }
    } else if (character === '"') {
      beginValue(frame);
      endOffset = skipString(text, offset);
      if (frame?.isObject && text[skipWhitespace(text, endOffset)] === ':') {
        frame.child = offset;
      }
    } else if (character !== ',' && character !== ':') {
      beginValue(frame);
      endOffset = Math.max(skipWord(text, offset), endOffset);
    }
    offset = skipWhitespace(text, endOffset);
  }
  return frames.length > MAX_NESTING_DEPTH ? null : frames;
}

/**
 * Returns the pointer of the value, or of the key, at `cursorOffset`. It reads only the text up to
 * the cursor, which need not be valid. The result is null when that text names no location.
 */
export function findPointerAtOffset(text: string, cursorOffset: number): string | null {
  const frames = listOpenFrames(text, cursorOffset);
  if (frames === null) {
    return null;
  }
  const tokens: (string | number)[] = [];
  for (const [depth, { isObject, child }] of frames.entries()) {
    if (child === null) {
      return depth === frames.length - 1 ? formatPointer(tokens) : null;
    }
    try {
      tokens.push(isObject ? decodeString(text, child, skipString(text, child)) : child);
    } catch {
      // The key has an invalid escape.
      return null;
    }
  }
  return formatPointer(tokens);
}
