import { isJsonMediaType, JSON_MEDIA_TYPE } from '../mediaTypes';
import type { ApiResponse, Content } from '../types';

/** Takes the exact status, then its range, then `default`. */
export function findResponse(responses: ApiResponse[], status: string): ApiResponse | undefined {
  return [status, `${status[0]}XX`, 'default']
    .map(key => responses.find(response => response.status === key))
    .find(Boolean);
}

/**
 * Takes the exact media type, then its range. A payload is JSON whatever its header says, so plain
 * JSON describes it next, and any JSON type when `mediaType` is empty.
 */
export function findContent(contents: Content[], mediaType: string): Content | undefined {
  const wildcard = `${(mediaType || JSON_MEDIA_TYPE).split('/')[0]}/*`;
  const match = [mediaType, wildcard, JSON_MEDIA_TYPE, '*/*']
    .map(key => contents.find(content => content.mediaType === key))
    .find(Boolean);
  return match ?? contents.find(content => mediaType === '' && isJsonMediaType(content.mediaType));
}
