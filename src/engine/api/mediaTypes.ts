export const JSON_MEDIA_TYPE = 'application/json';

/** Removes parameters such as `charset`. */
export function normalizeMediaType(mediaType: string): string {
  return mediaType.split(';')[0].trim().toLowerCase();
}

export function isJsonMediaType(mediaType: string): boolean {
  return /[/+]json$/.test(mediaType);
}

/** True when `range` is a wildcard that matches `mediaType` (RFC 9110, 12.5.1). */
export function matchesRange(range: string, mediaType: string): boolean {
  const [prefix, suffix] = range.split('*');
  return (
    range === '*/*' ||
    (suffix !== undefined && mediaType.startsWith(prefix) && mediaType.endsWith(suffix))
  );
}
