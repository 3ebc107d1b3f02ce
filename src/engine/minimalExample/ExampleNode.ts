import { listReachable } from '../collections';
import type { JsonObject, JsonValue } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { setMember } from '../json/values/setMember';
import type { ChildKey } from '../schema/types';
import type { SchemaLocation } from './SchemaLocation';

const CHARACTERS_PER_STEP = 100;

/** How a value differs from the original. It is replaced as a whole, so that a trial can be undone. */
export type NodeEdit = { isRemoved?: boolean; name?: string; value?: JsonValue };

/** `size` is the number of steps that a replay of `value` costs. */
type BuiltValue = { value: JsonValue; size: number };

const NO_EDIT: NodeEdit = {};

function isContainer(value: JsonValue): boolean {
  return Array.isArray(value) || isJsonObject(value);
}

/** Counts `value` and the values in it. Each `charactersPerValue` of a string count as one more. */
export function countValues(value: JsonValue, charactersPerValue = Infinity): number {
  if (!isContainer(value)) {
    return typeof value === 'string' ? 1 + value.length / charactersPerValue : 1;
  }
  const children = Array.isArray(value) ? value : Object.values(value as JsonObject);
  let count = 1;
  for (let index = 0; index < children.length; index++) {
    count += countValues(children[index], charactersPerValue);
  }
  return count;
}

/** One value of a payload that is being reduced. Its children get nodes only when they are listed. */
export class ExampleNode {
  edit = NO_EDIT;
  private children: ExampleNode[] | null = null;
  private built: BuiltValue | null = null;

  constructor(
    readonly original: JsonValue,
    readonly parent: ExampleNode | null,
    /** In the original. */
    readonly key: ChildKey,
    private location: SchemaLocation | null = null,
  ) {}

  getLocation(): SchemaLocation {
    return (this.location ??= (this.parent as ExampleNode).getLocation().getChild(this.key));
  }

  /** True for a string, a number or a boolean. Null is only a type, and holds no data. */
  isScalar(): boolean {
    return this.original !== null && !isContainer(this.original);
  }

  /** True for a member whose name no schema declares for its object, such as the key of a map. */
  hasUndeclaredName(): boolean {
    const { parent, key } = this;
    return (
      parent !== null && typeof key === 'string' && !parent.getLocation().declaredNames.has(key)
    );
  }

  /** Lists the children that are in the example. */
  listChildren(): ExampleNode[] {
    const { original } = this;
    if (!isContainer(original) || this.edit.value !== undefined) {
      return [];
    }
    this.children ??= Array.isArray(original)
      ? original.map((item, index) => new ExampleNode(item, this, index))
      : Object.entries(original as JsonObject).map(
          ([name, member]) => new ExampleNode(member, this, name),
        );
    return this.children.filter(child => !child.edit.isRemoved);
  }

  /** `token` is from a pointer into the original. Call it before any removal. */
  findChild(token: string): ExampleNode | undefined {
    const children = this.children ?? this.listChildren();
    return Array.isArray(this.original)
      ? children[Number(token)]
      : children.find(child => child.key === token);
  }

  /** Makes the removals below it final, so that later trials need not skip those values again. */
  dropRemovedValues(): void {
    if (this.children !== null) {
      this.children = this.listChildren();
      for (const child of this.children) {
        child.dropRemovedValues();
      }
    }
  }

  setEdit(edit: NodeEdit): void {
    this.edit = edit;
    this.built = null;
    for (let ancestor = this.parent; ancestor !== null; ancestor = ancestor.parent) {
      ancestor.built = null;
    }
  }

  /** Reuses the values of the subtrees that have no new edit. */
  buildValue(): BuiltValue {
    if (this.built === null) {
      const value = this.edit.value === undefined ? this.original : this.edit.value;
      const hasChildNodes = this.children !== null && this.edit.value === undefined;
      this.built = hasChildNodes
        ? this.buildContainer()
        : { value, size: countValues(value, CHARACTERS_PER_STEP) };
    }
    return this.built;
  }

  private buildContainer(): BuiltValue {
    const container: JsonValue[] | JsonObject = Array.isArray(this.original) ? [] : {};
    let size = 1;
    for (const child of this.listChildren()) {
      const built = child.buildValue();
      size += built.size;
      if (Array.isArray(container)) {
        container.push(built.value);
      } else {
        setMember(container, child.edit.name ?? String(child.key), built.value);
      }
    }
    return { value: container, size };
  }
}

/** Lists the values of the example, each before its children. */
export function listNodes(root: ExampleNode): ExampleNode[] {
  return listReachable([root], node => node.listChildren());
}
