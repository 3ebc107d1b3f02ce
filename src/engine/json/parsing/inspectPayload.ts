import type { JsonValue, PayloadInspection } from '../types';
import { markExactNumbers, parseMarkedText } from './exactNumberMarkers';
import { parseJson } from './parseJson';

export function inspectPayload(text: string): PayloadInspection {
  const result = parseJson(text);
  return result.ok
    ? { parseError: null, hasExactNumbers: result.hasExactNumbers }
    : { parseError: result.error, hasExactNumbers: false };
}

/** `inspection` is the result of `inspectPayload(text)` and has no `parseError`. */
export function parseInspectedPayload(text: string, inspection: PayloadInspection): JsonValue {
  if (!inspection.hasExactNumbers) {
    return JSON.parse(text);
  }
  // The text is known to be valid, so the other checks of `parseJson` are only a fallback. A number
  // at the root has no punctuation before it, and so is never marked.
  const markedText = markExactNumbers(text);
  const exactValue = markedText === text ? null : parseMarkedText(markedText);
  if (exactValue !== null) {
    return exactValue;
  }
  const result = parseJson(text);
  if (!result.ok) {
    throw new Error(`inspection does not belong to text: ${result.error.message}`);
  }
  return result.value;
}
