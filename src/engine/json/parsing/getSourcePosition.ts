import { listLineStarts } from '../../text/lineIndex';
import { countCodePoints } from '../../text/textLength';
import type { SourcePosition } from '../types';

export function getSourcePosition(text: string, offset: number): SourcePosition {
  const precedingText = text.slice(0, offset);
  const lineStarts = listLineStarts(precedingText);
  const linePrefix = precedingText.slice(lineStarts[lineStarts.length - 1]);
  return { line: lineStarts.length, column: countCodePoints(linePrefix) + 1 };
}
