import { getOrInsert } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { isJsonObject } from '../../json/values/isJsonObject';
import { setMember } from '../../json/values/setMember';
import { stringifyJson } from '../../json/values/stringifyJson';
import type { EditOperation } from '../../patch/applyEdit';
import { appendToken } from '../../pointer/formatPointer';
import { getChildValue, getValueAtPointer } from '../../pointer/getValueAtPointer';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { ignoresReferenceSiblings } from '../../schema/document/drafts';
import {
  getNodePointer,
  isAppliedKeyword,
  type SchemaNode,
} from '../../schema/document/SchemaNode';
import { EditRefusal } from './types';

function listOperations(
  path: string,
  before: JsonValue | undefined,
  after: JsonValue | undefined,
): EditOperation[] {
  if (after === undefined) {
    return before === undefined ? [] : [{ op: 'remove', path }];
  }
  if (Array.isArray(before) && Array.isArray(after)) {
    const [beforeItems, afterItems] = [new Set(before), new Set(after)];
    const removals = before.flatMap((item, index) =>
      afterItems.has(item) ? [] : listOperations(appendToken(path, index), item, undefined),
    );
    const additions = after.flatMap(item =>
      beforeItems.has(item) ? [] : listOperations(`${path}/-`, undefined, item),
    );
    return removals.reverse().concat(additions);
  }
  if (before !== undefined && areValuesEqual(before, after)) {
    return [];
  }
  return [{ op: before === undefined ? 'add' : 'replace', path, valueText: stringifyJson(after) }];
}

/** Collects new values for members of the text's objects, and turns them into few operations. */
export class SchemaWriter {
  private readonly root: JsonValue;
  private readonly membersByPointer = new Map<string, Map<string, JsonValue | undefined>>();

  constructor(document: SchemaDocument) {
    this.root = document.root.resource.rootSchema;
  }

  /** Returns the member as the text spells it, or as it was last set. */
  getMember(pointer: string, name: string): JsonValue | undefined {
    const members = this.membersByPointer.get(pointer);
    return members?.has(name)
      ? members.get(name)
      : getChildValue(getValueAtPointer(this.root, pointer), name);
  }

  /** An undefined `value` removes the member. The kept items of an array must keep their identity. */
  setMember(pointer: string, name: string, value: JsonValue | undefined): void {
    getOrInsert(this.membersByPointer, pointer, () => new Map()).set(name, value);
  }

  getKeyword(node: SchemaNode, keyword: string): JsonValue | undefined {
    return this.getMember(getNodePointer(node), keyword);
  }

  /** Lists the items of a keyword that holds an array or, like `type`, one item without it. */
  listItems(node: SchemaNode, keyword: string): JsonValue[] {
    const value = this.getKeyword(node, keyword);
    return typeof value === 'string' || Array.isArray(value) ? [value].flat() : [];
  }

  /** Where the dialect would ignore the keyword beside a `$ref`, the reference moves into `allOf`. */
  setKeyword(node: SchemaNode, keyword: string, value: JsonValue | undefined): void {
    if (value !== undefined && ignoresReferenceSiblings(node.resource.draft)) {
      this.moveReference(node, 'allOf', []);
    }
    this.setMember(getNodePointer(node), keyword, value);
  }

  /** Replaces the node's `$ref`, if it has one, by a combinator of the reference and `others`. */
  moveReference(node: SchemaNode, combinator: 'allOf' | 'anyOf', others: JsonValue[]): void {
    const pointer = getNodePointer(node);
    const reference = this.getMember(pointer, '$ref');
    if (reference === undefined) {
      return;
    }
    const blockingKeyword = Object.keys(getValueAtPointer(this.root, pointer) as JsonObject).find(
      keyword =>
        ignoresReferenceSiblings(node.resource.draft)
          ? keyword !== '$ref' && isAppliedKeyword(node, keyword)
          : keyword === combinator,
    );
    if (blockingKeyword !== undefined) {
      throw new EditRefusal(
        `This has “${blockingKeyword}” beside “$ref”, and the change would alter what that means in ${node.resource.draft}. Make it in the text.`,
      );
    }
    this.setMember(pointer, '$ref', undefined);
    this.setMember(pointer, combinator, [{ $ref: reference }, ...others]);
  }

  /** Inner objects come first, because removing an item moves the ones after it. */
  listOperations(): EditOperation[] {
    const edits = Array.from(this.membersByPointer).sort(
      ([left], [right]) => right.length - left.length,
    );
    return edits.flatMap(([pointer, members]) => {
      const source = getValueAtPointer(this.root, pointer);
      if (isJsonObject(source)) {
        return Array.from(members).flatMap(([name, value]) =>
          listOperations(appendToken(pointer, name), getChildValue(source, name), value),
        );
      }
      // The schema `true` becomes an object.
      const object: JsonObject = {};
      members.forEach((value, name) => value === undefined || setMember(object, name, value));
      return Object.keys(object).length > 0 ? listOperations(pointer, source, object) : [];
    });
  }
}
