const WORD_CHARACTERS = /^(?=.*[A-Za-z])[A-Za-z0-9_-]{1,40}$/;
const MAX_DIGIT_COUNT = 2;

/** One word of a camelCase name, an abbreviation or a number. */
const FRAGMENT = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])|\d+/g;
const MIN_RANDOM_FRAGMENT_COUNT = 4;
const MIN_WORD_FRAGMENT_LENGTH = 3.5;

/** Generated text, such as `NffrFeUfNV2Hib`, falls into many short fragments. */
function isRandomText(text: string): boolean {
  const fragmentCount = text.match(FRAGMENT)?.length ?? 0;
  return (
    fragmentCount >= MIN_RANDOM_FRAGMENT_COUNT &&
    text.length / fragmentCount < MIN_WORD_FRAGMENT_LENGTH
  );
}

/** Whether a member name or a path segment reads as vocabulary, and not as an ID or an address. */
export function isPlainWord(text: string): boolean {
  return (
    WORD_CHARACTERS.test(text) &&
    text.replace(/\D/g, '').length <= MAX_DIGIT_COUNT &&
    !text.split(/[_-]/).some(isRandomText)
  );
}
