/**
 * Returns `regExp.test`, which gives null when the engine runs out of backtracking stack.
 *
 * Hermes builds a result array for every match, which is most of the cost for a short text. So while
 * texts keep matching an anchored pattern, its negation is tried first: when that finds nothing, the
 * pattern matches.
 */
export function createNativeTest(regExp: RegExp): (text: string) => boolean | null {
  const isAnchored = regExp.source.startsWith('^');
  let negation: RegExp | undefined;
  let expectsMatch = false;
  return text => {
    try {
      if (expectsMatch) {
        negation ??= new RegExp(`^(?!${regExp.source})`, regExp.flags);
        if (!negation.test(text)) {
          return true;
        }
      }
      const isMatch = regExp.test(text);
      expectsMatch = isMatch && isAnchored;
      return isMatch;
    } catch {
      return null;
    }
  };
}
