import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { appendToken } from '../../pointer/formatPointer';
import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import { getLastToken } from '../../pointer/splitPointer';
import { decodeFragment } from '../../schema/document/resolveUri';
import { formatSchemaValue } from '../../schema/formatSchemaValue';
import type { OpenApiVersion, UnsupportedKeyword } from '../../schema/types';
import type { Located } from '../types';

export type LocatedMember = Located & { name: string };

/**
 * Reads the objects of a description, and follows their references. What cannot be read is left
 * out and recorded in `faults`. A null value, which YAML gives for an empty key, counts as empty.
 */
export class ObjectReader {
  readonly faults: UnsupportedKeyword[] = [];
  readonly root: Located;
  readonly version: OpenApiVersion;

  constructor(root: JsonObject, version: OpenApiVersion) {
    this.root = { pointer: '', value: root };
    this.version = version;
  }

  /** Returns a reader of the same description with its own `faults`. */
  createChild(): ObjectReader {
    return new ObjectReader(this.root.value, this.version);
  }

  addFault(pointer: string, reason: string): null {
    this.faults.push({ pointer, keyword: getLastToken(pointer), reason, remedy: null });
    return null;
  }

  /** Does not follow a reference. */
  readInlineObject(value: JsonValue, pointer: string): Located | null {
    return value === null || isJsonObject(value)
      ? { pointer, value: value ?? {} }
      : this.addFault(pointer, 'Must be an object');
  }

  resolveReference(start: Located | null): Located | null {
    if (start?.value.$ref === undefined) {
      return start;
    }
    const visitedPointers = new Set<string>();
    let object: Located | null = start;
    while (object?.value.$ref !== undefined) {
      if (visitedPointers.has(object.pointer)) {
        return this.addFault(appendToken(object.pointer, '$ref'), 'Leads back to itself');
      }
      visitedPointers.add(object.pointer);
      object = this.findTarget(object);
    }
    return object;
  }

  /** Returns an empty object when the root has none at `pointer`. */
  findObject(pointer: string): Located {
    const value = getValueAtPointer(this.root.value, pointer);
    return { pointer, value: isJsonObject(value) ? value : {} };
  }

  /** Returns null when `parent` lacks the member. */
  readMember(parent: Located, name: string): Located | null {
    const value = parent.value[name];
    return value === undefined
      ? null
      : this.resolveReference(this.readInlineObject(value, appendToken(parent.pointer, name)));
  }

  /** Reads the members of `map` whose names pass `isIncluded`. */
  listMembers(
    map: Located | null,
    isIncluded: (name: string) => boolean = () => true,
  ): LocatedMember[] {
    if (map === null) {
      return [];
    }
    return Object.keys(map.value)
      .filter(isIncluded)
      .flatMap(name => {
        const member = this.readMember(map, name);
        return member === null ? [] : { pointer: member.pointer, value: member.value, name };
      });
  }

  /** Reads the items of the array that is the member `name` of `parent`. */
  listItems(parent: Located, name: string): Located[] {
    const pointer = appendToken(parent.pointer, name);
    const items = parent.value[name] ?? [];
    if (!Array.isArray(items)) {
      this.addFault(pointer, 'Must be an array');
      return [];
    }
    return items.flatMap(
      (item, index) =>
        this.resolveReference(this.readInlineObject(item, appendToken(pointer, index))) ?? [],
    );
  }

  private findTarget({ pointer, value: { $ref } }: Located): Located | null {
    const isLocal = typeof $ref === 'string' && $ref.startsWith('#/');
    const targetPointer = isLocal ? decodeFragment($ref.slice(1)) : null;
    const target =
      targetPointer === null ? undefined : getValueAtPointer(this.root.value, targetPointer);
    if (targetPointer === null || target === undefined) {
      const reason = `${formatSchemaValue($ref)} is not in this description`;
      return this.addFault(appendToken(pointer, '$ref'), reason);
    }
    return this.readInlineObject(target, targetPointer);
  }
}

export function isNotExtension(name: string): boolean {
  return !name.startsWith('x-');
}

/** Returns the strings of an array, and none of any other value. */
export function listStrings(value: JsonValue | undefined): string[] {
  return Array.isArray(value) ? value.filter(item => typeof item === 'string') : [];
}
