import { inspectPayload } from '../engine/json/inspectPayload';
import type { ParseError } from '../engine/json/types';
import type { EditorSyntax } from './messages';

export function findSyntaxError(text: string, syntax: EditorSyntax): ParseError | null {
  return syntax === 'plain' ? null : inspectPayload(text).parseError;
}
