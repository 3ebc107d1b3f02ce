/** A pattern cannot be tested on one text in bounded time. The message is text for users. */
export class PatternLimitError extends Error {
  readonly pattern: string;

  constructor(pattern: string) {
    super(`The pattern ${pattern} would take too long to check against this text`);
    this.name = 'PatternLimitError';
    this.pattern = pattern;
  }
}
