import { parseJson } from './parseJson';
import type { JsonValue, PayloadInspection } from './types';

/** `inspection` is the result of `inspectPayload(text)` and has no `parseError`. */
export function parseInspectedPayload(text: string, inspection: PayloadInspection): JsonValue {
  if (!inspection.hasExactNumbers) {
    return JSON.parse(text);
  }
  const result = parseJson(text);
  if (!result.ok) {
    throw new Error(`inspection does not belong to text: ${result.error.message}`);
  }
  return result.value;
}
