import type { JsonObject } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import { JSON_MEDIA_TYPE, normalizeMediaType } from '../mediaTypes';
import type { Content, Located } from '../types';
import { listStrings, type ObjectReader } from './ObjectReader';

/** `itemSchema` describes each item of a stream in OpenAPI 3.2. */
export const SCHEMA_KEYWORDS = ['schema', 'itemSchema'];

export function findMemberPointer({ pointer, value }: Located, keyword: string): string | null {
  return (value[keyword] ?? null) === null ? null : appendToken(pointer, keyword);
}

export function findSchemaPointer(owner: Located): string | null {
  return findMemberPointer(owner, 'schema') ?? findMemberPointer(owner, 'itemSchema');
}

/** Reads the `content` of an object of OpenAPI 3. */
export function readContents(reader: ObjectReader, owner: Located): Content[] {
  return reader.listMembers(reader.readMember(owner, 'content')).map(content => ({
    pointer: content.pointer,
    value: content.value,
    mediaType: normalizeMediaType(content.name),
    schemaPointer: findSchemaPointer(content),
  }));
}

/** The media types that an operation of Swagger 2.0 lists, or inherits from `root`. */
export function readSwaggerMediaTypes(
  root: JsonObject,
  operation: Located,
  listName: 'consumes' | 'produces',
): string[] {
  const names = listStrings(operation.value[listName] ?? root[listName]);
  return Array.from(new Set(names.map(normalizeMediaType)));
}

/** In Swagger 2.0, the one schema of `owner` serves each media type that `operation` lists. */
export function readSwaggerContents(
  reader: ObjectReader,
  operation: Located,
  listName: 'consumes' | 'produces',
  owner: Located,
): Content[] {
  const schemaPointer = findSchemaPointer(owner);
  if (schemaPointer === null) {
    return [];
  }
  const listedTypes = readSwaggerMediaTypes(reader.root.value, operation, listName);
  const mediaTypes = listedTypes.length === 0 ? [JSON_MEDIA_TYPE] : listedTypes;
  const { pointer, value } = owner;
  return mediaTypes.map(mediaType => ({
    pointer,
    value,
    mediaType,
    schemaPointer,
  }));
}
