export const JSON_MEDIA_TYPE = 'application/json';

/** Removes parameters such as `charset`. */
export function normalizeMediaType(mediaType: string): string {
  return mediaType.split(';')[0].trim().toLowerCase();
}

export function isJsonMediaType(mediaType: string): boolean {
  return /[/+]json$/.test(mediaType);
}
