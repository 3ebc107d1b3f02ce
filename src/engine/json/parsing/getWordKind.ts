const NUMBER = /^-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][-+]?\d+)?$/;

/** Classifies the unquoted text that `skipWord` spans. */
export function getWordKind(word: string): 'literal' | 'number' | 'invalid' {
  if (word === 'true' || word === 'false' || word === 'null') {
    return 'literal';
  }
  return NUMBER.test(word) ? 'number' : 'invalid';
}
