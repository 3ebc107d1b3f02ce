import { decodeFragment } from './resolveUri';
import type { SchemaNode } from './SchemaNode';

export function isDynamicReference(keyword: string): boolean {
  return keyword === '$dynamicRef' || keyword === '$recursiveRef';
}

/**
 * Returns the name that a `$dynamicRef` looks up in the dynamic scope. It is null when the initial
 * `target` is no `$dynamicAnchor`, and the keyword acts like `$ref` (Core 2020-12, 8.2.3.2).
 */
export function getDynamicAnchorName(reference: string, target: SchemaNode): string | null {
  const name = decodeFragment(reference.split('#')[1] ?? '');
  return name !== null && target.resource.dynamicAnchors.get(name) === target ? name : null;
}
