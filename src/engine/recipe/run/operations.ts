import type { Operation, SourceFormatting } from '../../patch/types';
import { formatPointer } from '../../pointer/formatPointer';

export function createWrite(
  op: 'add' | 'replace',
  pathTokens: string[],
  valueText: string,
  formatting: SourceFormatting | null = null,
): Operation {
  const path = formatPointer(pathTokens);
  return { op, path, pathTokens, from: null, fromTokens: [], valueText, formatting };
}

export function createRemoval(pathTokens: string[]): Operation {
  const path = formatPointer(pathTokens);
  return {
    op: 'remove',
    path,
    pathTokens,
    from: null,
    fromTokens: [],
    valueText: null,
    formatting: null,
  };
}

export function createMove(fromTokens: string[], pathTokens: string[]): Operation {
  const path = formatPointer(pathTokens);
  const from = formatPointer(fromTokens);
  return { op: 'move', path, pathTokens, from, fromTokens, valueText: null, formatting: null };
}
