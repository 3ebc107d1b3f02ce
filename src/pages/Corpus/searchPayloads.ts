import type { Payload } from '../../models/payload';

// Fewer digits would match fingerprints by chance while the user types a number from a name.
const MIN_FINGERPRINT_PREFIX_LENGTH = 6;

const NON_ASCII_CHARACTER = /[^ -~]/;

/** Apple's file systems store accented names decomposed, while keyboards compose them. */
function normalizeText(text: string): string {
  // Hermes normalizes through the platform's library, a native call for each name.
  return (NON_ASCII_CHARACTER.test(text) ? text.normalize() : text).toLowerCase();
}

/** Matches a part of the name or the start of the fingerprint, in any letter case. */
export function searchPayloads(payloads: Payload[], query: string): Payload[] {
  const term = normalizeText(query.trim());
  if (term === '') {
    return payloads;
  }
  const canBeFingerprint = term.length >= MIN_FINGERPRINT_PREFIX_LENGTH;
  return payloads.filter(
    ({ fileName, sha256 }) =>
      normalizeText(fileName).includes(term) || (canBeFingerprint && sha256.startsWith(term)),
  );
}
