/** JSON has line breaks only between tokens, so this changes no value. */
export function removeLineBreaks(valueText: string): string {
  return valueText.replace(/\s*[\r\n]\s*/g, ' ');
}
