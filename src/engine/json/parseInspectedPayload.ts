import { MAX_NESTING_DEPTH } from '../limits';
import { parseWithScanner } from './parseWithScanner';
import type { JsonValue, PayloadInspection } from './types';

/** `inspection` is the result of `inspectPayload(text)` and has no `parseError`. */
export function parseInspectedPayload(text: string, inspection: PayloadInspection): JsonValue {
  if (!inspection.hasExactNumbers) {
    return JSON.parse(text);
  }
  const result = parseWithScanner(text, MAX_NESTING_DEPTH);
  if (!result.ok) {
    throw new Error(`inspection does not belong to text: ${result.error.message}`);
  }
  return result.value;
}
