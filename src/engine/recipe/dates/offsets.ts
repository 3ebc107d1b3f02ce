const FINAL_OFFSET = /(?:Z|([-+])([01]\d|2[0-3]):?([0-5]\d))$/;

/** Splits off the UTC offset that ends `text`, in minutes. */
export function splitOffset(text: string): { localText: string; offset: number } | null {
  const match = FINAL_OFFSET.exec(text);
  if (match === null) {
    return null;
  }
  const [, sign, hours = '0', minutes = '0'] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { localText: text.slice(0, match.index), offset: sign === '-' ? -magnitude : magnitude };
}

/**
 * `token` is date-fns's `XX`, `XXX`, `xx` or `xxx`. date-fns itself writes only the offset of a
 * time zone, not the one that a value was read with.
 */
export function formatOffset(offset: number, token: string): string {
  if (offset === 0 && token[0] === 'X') {
    return 'Z';
  }
  const parts = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  const digits = parts.map(part => String(part).padStart(2, '0'));
  return (offset < 0 ? '-' : '+') + digits.join(token.length === 3 ? ':' : '');
}
