/** LF, CRLF and a lone CR each end a line. */
export const LINE_BREAK = /\r\n?|\n/;

/** Returns the offset at which each line starts. */
export function listLineStarts(text: string): number[] {
  const lineFeedText = text.includes('\r') ? text.replace(/\r(?!\n)/g, '\n') : text;
  const lineStarts = [0];
  let offset = lineFeedText.indexOf('\n');
  while (offset !== -1) {
    lineStarts.push(offset + 1);
    offset = lineFeedText.indexOf('\n', offset + 1);
  }
  return lineStarts;
}

/** Returns the 0-based index of the line that contains `offset`. */
export function findLineIndex(lineStarts: number[], offset: number): number {
  let low = 0;
  let high = lineStarts.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (lineStarts[middle] <= offset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the offset of the line break that ends a line, or the length of `text`. */
export function getLineEnd(text: string, lineStarts: number[], lineIndex: number): number {
  if (lineIndex === lineStarts.length - 1) {
    return text.length;
  }
  const nextStart = lineStarts[lineIndex + 1];
  return nextStart - (text.endsWith('\r\n', nextStart) ? 2 : 1);
}
