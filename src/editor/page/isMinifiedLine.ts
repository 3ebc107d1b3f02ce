import type { Line } from '@codemirror/state';

const MAX_REGULAR_LINE_LENGTH = 500;

/** True for a line that probably holds many values, and that can fill the screen when it wraps. */
export function isMinifiedLine(line: Line): boolean {
  return line.length > MAX_REGULAR_LINE_LENGTH;
}
