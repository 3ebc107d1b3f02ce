import type { JsonValue } from '../json/types';
import type { EvidenceError } from '../replay/types';
import { collapseArrayIndices } from './collapseArrayIndices';
import type { Cause } from './types';

const NUMERIC_TOKEN = /\/\d+(?:\/|$)/;

/** Only the instance tells whether such a token is an index or a member named "0". */
export function hasNumericToken(errors: EvidenceError[]): boolean {
  return errors.some(error => NUMERIC_TOKEN.test(error.instancePointer));
}

/** Equal causes give equal JSON text. */
export function encodeCause({ instancePattern, keyword, message }: Cause): string {
  return JSON.stringify({ instancePattern, keyword, message });
}

/** The distinct causes of the errors of one payload. `payloadText` is valid JSON. */
export function findCauses(payloadText: string, errors: EvidenceError[]): Cause[] {
  // Rounded numbers do not matter here.
  const instance: JsonValue = hasNumericToken(errors) ? JSON.parse(payloadText) : null;
  const causes = new Map<string, Cause>();
  for (const { instancePointer, keyword, message } of errors) {
    const instancePattern = collapseArrayIndices(instance, instancePointer);
    const cause = { instancePattern, keyword, message };
    causes.set(encodeCause(cause), cause);
  }
  return Array.from(causes.values());
}
