import { formatAddress } from '../../../models/formatAddress';
import type { Payload } from '../../../models/payload';
import { createWordMatcher } from '../../shared/search/createWordMatcher';
import { normalizeSearchText } from '../../shared/search/normalizeSearchText';

// Fewer digits would match fingerprints by chance while the user types a number from a name.
const MIN_FINGERPRINT_PREFIX_LENGTH = 6;

/**
 * Matches a part of the name or the start of the fingerprint, in any letter case. With
 * `searchesAddresses`, it also matches the words of the call or the assignment.
 */
export function searchPayloads(
  payloads: Payload[],
  query: string,
  searchesAddresses = false,
): Payload[] {
  const term = normalizeSearchText(query.trim());
  if (term === '') {
    return payloads;
  }
  const canBeFingerprint = term.length >= MIN_FINGERPRINT_PREFIX_LENGTH;
  const matchesWords = createWordMatcher(term);
  return payloads.filter(
    payload =>
      normalizeSearchText(payload.fileName).includes(term) ||
      (canBeFingerprint && payload.sha256.startsWith(term)) ||
      (searchesAddresses &&
        matchesWords(`${formatAddress(payload)} ${payload.exchange?.host ?? ''}`)),
  );
}
