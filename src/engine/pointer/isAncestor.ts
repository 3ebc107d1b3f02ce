/** Returns true when `ancestorTokens` is a proper prefix of `tokens`. */
export function isAncestor(ancestorTokens: string[], tokens: string[]): boolean {
  return (
    ancestorTokens.length < tokens.length &&
    ancestorTokens.every((token, index) => token === tokens[index])
  );
}
