import { parseJson } from '../engine/json/parsing/parseJson';
import type { ParseError } from '../engine/json/types';
import { parsePatch } from '../engine/patch/parsePatch';
import type { EditorSyntax } from './messages';

export function findSyntaxError(text: string, syntax: EditorSyntax): ParseError | null {
  if (syntax === 'plain') {
    return null;
  }
  const result = syntax === 'patch' ? parsePatch(text) : parseJson(text);
  return result.ok ? null : result.error;
}
