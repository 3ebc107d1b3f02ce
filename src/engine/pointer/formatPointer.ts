function escapeToken(token: string): string {
  return token.includes('~') || token.includes('/')
    ? token.replace(/~/g, '~0').replace(/\//g, '~1')
    : token;
}

export function appendToken(pointer: string, token: string | number): string {
  return pointer + '/' + (typeof token === 'number' ? token : escapeToken(token));
}

export function formatPointer(tokens: readonly (string | number)[]): string {
  let pointer = '';
  for (let index = 0; index < tokens.length; index++) {
    pointer = appendToken(pointer, tokens[index]);
  }
  return pointer;
}
