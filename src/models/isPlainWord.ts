const PLAIN_WORD = /^(?=.*[A-Za-z])[A-Za-z0-9_-]{1,40}$/;
const MAX_DIGIT_COUNT = 2;
/** A generated ID can have few digits, as `cus_NffrFeUfNV2Hib` has. */
const PREFIXED_RANDOM_ID = /^[a-z]+[_-](?=.*[A-Z])\w{10,}$/;

/** Whether a member name or a path segment reads as vocabulary, and not as an ID or an address. */
export function isPlainWord(text: string): boolean {
  return (
    PLAIN_WORD.test(text) &&
    !PREFIXED_RANDOM_ID.test(text) &&
    text.replace(/\D/g, '').length <= MAX_DIGIT_COUNT
  );
}
