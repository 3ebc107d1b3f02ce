import type { PayloadInspection } from '../types';
import { parseJson } from './parseJson';

export function inspectPayload(text: string): PayloadInspection {
  const result = parseJson(text);
  return result.ok
    ? { parseError: null, hasExactNumbers: result.hasExactNumbers }
    : { parseError: result.error, hasExactNumbers: false };
}
