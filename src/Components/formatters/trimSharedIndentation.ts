const MAX_SHARED_INDENTATION = 2;

/** Reduces the indentation that all lines share, so that deeply nested lines fit a phone. */
export function trimSharedIndentation(lines: string[]): string[] {
  const sharedLength = lines
    .filter(line => line.trim() !== '')
    .reduce((length, line) => Math.min(length, line.search(/\S/)), Infinity);
  return lines.map(line => line.slice(Math.max(0, sharedLength - MAX_SHARED_INDENTATION)));
}
