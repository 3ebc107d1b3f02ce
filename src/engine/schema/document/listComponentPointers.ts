import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { appendToken } from '../../pointer/formatPointer';
import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import type { SchemaDraft } from './drafts';

/** Returns the pointer of the object that holds the named schemas of a description. */
export function getComponentsPointer(draft: SchemaDraft): string {
  return draft === 'Swagger 2.0' ? '/definitions' : '/components/schemas';
}

/** Returns the pointer of each named schema of a description, by name. */
export function listComponentPointers(root: JsonValue, draft: SchemaDraft): Map<string, string> {
  const pointer = getComponentsPointer(draft);
  const components = getValueAtPointer(root, pointer) ?? null;
  const names = isJsonObject(components) ? Object.keys(components) : [];
  return new Map(names.map(name => [name, appendToken(pointer, name)]));
}
