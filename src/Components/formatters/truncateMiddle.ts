/** Shortens `text` to `maxLength` code points, for text inside a sentence. */
export function truncateMiddle(text: string, maxLength: number): string {
  // A code point has at most two code units, so a long text is never split up as a whole.
  const head = Array.from(text.slice(0, 2 * maxLength + 1));
  if (head.length <= maxLength) {
    return text;
  }
  const tailLength = Math.floor((maxLength - 1) / 2);
  const tail = Array.from(text.slice(-2 * maxLength));
  const start = head.slice(0, maxLength - 1 - tailLength).join('');
  return `${start}…${tail.slice(tail.length - tailLength).join('')}`;
}
