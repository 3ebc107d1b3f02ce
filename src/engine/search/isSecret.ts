import { splitName } from './splitName';

/** Names and the recognizable part of a value are short, and a document can be 5 MB of either. */
const MAX_EXAMINED_LENGTH = 200;

const SECRET_NAME_PART =
  /passw|passphrase|passcode|secret|token|credential|authoriz|cookie|session|signature|private|apikey|accesskey|mnemonic|cardnumber|accountnumber|connectionstring|(?:security|verification|recovery|backup|access)code/;

/** These also occur inside ordinary words, such as `shipping` and `author`. */
const SECRET_NAME_WORD =
  /^(?:key|pass|pwd|pin|auth|bearer|jwt|otp|totp|salt|hash|cvc|cvv|pan|iban|ssn|dsn)s?$/;

const SECRET_TEXT_PATTERNS = [
  /^(?:Bearer|Basic) \S{12,}$/,
  /-----BEGIN /,
  // A JSON Web Token, and the prefixes of Stripe, GitHub, Slack, OpenAI and AWS keys.
  /\b(?:eyJ[\w-]{8}|[sr]k_(?:live|test)_|whsec_|gh[opsur]_|github_pat_|xox[a-z]-|sk-[\w-]{16}|AKIA\w{16})/,
  // A URL with a password, and a query parameter or an assignment that holds a secret.
  /:\/\/[^/\s]*:[^/\s]*@/,
  /(?:passw\w*|pwd|secret|token|key|sig|signature)=/i,
];

/** True when a member of this name usually holds a password, a token or a card number. */
export function isSecretName(name: string): boolean {
  const words = splitName(name.slice(0, MAX_EXAMINED_LENGTH));
  return SECRET_NAME_PART.test(words.join('')) || words.some(word => SECRET_NAME_WORD.test(word));
}

/** True when `text` has the form of a credential, whatever its member is named. */
export function isSecretText(text: string): boolean {
  const start = text.slice(0, MAX_EXAMINED_LENGTH);
  return SECRET_TEXT_PATTERNS.some(pattern => pattern.test(start));
}
