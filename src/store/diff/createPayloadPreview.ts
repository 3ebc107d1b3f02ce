import { clipText } from '../../engine/text/clipText';
import type { PayloadPreview } from './types';

const MAX_LINE_COUNT = 16;
const LEADING_LINE_COUNT = 3;
const MAX_LINE_LENGTH = 200;

/** Returns the lines around the marked one, without the indentation that they have in common. */
export function createPayloadPreview(text: string, markedLineNumber: number): PayloadPreview {
  const allLines = text.trimEnd().split('\n');
  const lastStartIndex = allLines.length - MAX_LINE_COUNT;
  const preferredStartIndex = markedLineNumber - 1 - LEADING_LINE_COUNT;
  const startIndex = Math.max(0, Math.min(preferredStartIndex, lastStartIndex));
  const lines = allLines.slice(startIndex, startIndex + MAX_LINE_COUNT);
  const indentWidth = Math.min(...lines.map(line => line.search(/\S/)));
  return {
    lineCount: allLines.length,
    lines: lines.map((line, index) => {
      const lineNumber = startIndex + index + 1;
      return {
        lineNumber,
        text: clipText(line.slice(indentWidth), MAX_LINE_LENGTH),
        mark: lineNumber === markedLineNumber ? 'error' : 'none',
      };
    }),
  };
}
