import { isJsonMediaType, JSON_MEDIA_TYPE, matchesRange } from '../mediaTypes';
import type { ApiResponse, Content, HttpExchange } from '../types';

const ANY_MEDIA_TYPE = '*/*';

/** With a 304, a browser records the cached body of the 200 response (RFC 9110, 15.4.5). */
export function getBodyStatus({ status }: HttpExchange): number | null {
  return status === 304 ? 200 : status;
}

/** Takes the exact status, then its range, then `default`. */
export function findResponse(responses: ApiResponse[], status: string): ApiResponse | undefined {
  const findStatus = (key: string): ApiResponse | undefined =>
    responses.find(response => response.status === key);
  return findStatus(status) ?? findStatus(`${status[0]}XX`) ?? findStatus('default');
}

/**
 * Takes the exact media type, then the longest range. A payload is JSON whatever its header says, so
 * plain JSON describes it next, unless `requiresMediaType`. An empty `mediaType` takes any JSON type.
 */
export function findContent(
  contents: Content[],
  mediaType: string,
  requiresMediaType = false,
): Content | undefined {
  const exactType = mediaType || JSON_MEDIA_TYPE;
  const findType = (type: string): Content | undefined =>
    contents.find(content => content.mediaType === type);
  const exactMatch = findType(exactType);
  if (exactMatch !== undefined) {
    return exactMatch;
  }
  const ranges = contents
    .map(content => content.mediaType)
    .filter(range => range !== ANY_MEDIA_TYPE && matchesRange(range, exactType))
    .sort((left, right) => right.length - left.length);
  const fallbackTypes = requiresMediaType ? [] : [JSON_MEDIA_TYPE];
  const match = [...ranges, ...fallbackTypes, ANY_MEDIA_TYPE].map(findType).find(Boolean);
  return match ?? contents.find(content => mediaType === '' && isJsonMediaType(content.mediaType));
}
