import { parseJsonToDepth } from '../../engine/json/parsing/parseJson';
import { MAX_NESTING_DEPTH } from '../../engine/limits';
import { locatePointer } from '../../engine/pointer/locatePointer';
import { isJsonContainerText } from './isJsonText';

// The envelope adds levels around a payload that may itself be nested to the limit.
const MAX_ENVELOPE_DEPTH = 2 * MAX_NESTING_DEPTH;

/** `decodedText` is the content of a string that holds a JSON object or array. */
type UnwrappedValue = { sourceText: string; decodedText: string | null };

/**
 * Returns the value at `pointer`, or null when there is none. A malformed envelope is returned
 * whole, so that it is stored as a parse error.
 */
export function unwrapEnvelope(text: string, pointer: string): UnwrappedValue | null {
  if (pointer === '' || !parseJsonToDepth(text, MAX_ENVELOPE_DEPTH).ok) {
    return { sourceText: text, decodedText: null };
  }
  const range = locatePointer(text, pointer)?.valueRange;
  if (range === undefined) {
    return null;
  }
  const sourceText = text.slice(range.startOffset, range.endOffset);
  const content: string = sourceText[0] === '"' ? JSON.parse(sourceText) : '';
  return { sourceText, decodedText: isJsonContainerText(content) ? content : null };
}
