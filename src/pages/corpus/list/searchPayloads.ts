import type { Payload } from '../../../models/payload';
import { normalizeSearchText } from '../../shared/search/normalizeSearchText';

// Fewer digits would match fingerprints by chance while the user types a number from a name.
const MIN_FINGERPRINT_PREFIX_LENGTH = 6;

/** Matches a part of the name or the start of the fingerprint, in any letter case. */
export function searchPayloads(payloads: Payload[], query: string): Payload[] {
  const term = normalizeSearchText(query.trim());
  if (term === '') {
    return payloads;
  }
  const canBeFingerprint = term.length >= MIN_FINGERPRINT_PREFIX_LENGTH;
  return payloads.filter(
    ({ fileName, sha256 }) =>
      normalizeSearchText(fileName).includes(term) || (canBeFingerprint && sha256.startsWith(term)),
  );
}
