import { getOrInsert } from '../collections';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import { listKeywordValues, listNames } from '../schema/query/keywordValues';
import { applyPlaceholders } from './applyPlaceholders';
import { createPlaceholderLister } from './createPlaceholderLister';
import { listNodes, type ExampleNode } from './ExampleNode';
import type { Reduction } from './Reduction';
import type { Reducing } from './types';

/** True when an OpenAPI discriminator selects a schema by the value of `node`. */
export function isMappedValue({ parent, key, original }: ExampleNode): boolean {
  const nodes = parent?.getLocation().nodes ?? [];
  return (
    typeof original === 'string' &&
    listKeywordValues(nodes, 'propertyName').includes(key) &&
    listNames(nodes, 'mapping').includes(original)
  );
}

/** Numbers the distinct items of each `uniqueItems` array. `nodes` has parents before children. */
function assignVariants(nodes: ExampleNode[]): Map<ExampleNode, number> {
  const variants = new Map<ExampleNode, number>();
  for (const node of nodes) {
    const children = node.listChildren();
    const isSet =
      Array.isArray(node.original) &&
      listKeywordValues(node.getLocation().nodes, 'uniqueItems').includes(true);
    const indexes = new Map<string, number>();
    for (const child of children) {
      const index = isSet
        ? getOrInsert(indexes, getCanonicalKey(child.buildValue().value), () => indexes.size)
        : 0;
      variants.set(child, (variants.get(node) ?? 0) + index);
    }
  }
  return variants;
}

/** Replaces strings, numbers and booleans. Returns the nodes that the steps did not suffice for. */
export function* replaceValues(reduction: Reduction): Reducing<Set<ExampleNode>> {
  const nodes = listNodes(reduction.root);
  const variants = assignVariants(nodes);
  const listPlaceholders = createPlaceholderLister(reduction);
  const scalars = nodes.filter(node => node.isScalar() && !isMappedValue(node));
  return yield* applyPlaceholders(reduction, scalars, node =>
    listPlaceholders(node.getLocation(), node.original, variants.get(node) ?? 0).map(value => ({
      value,
    })),
  );
}

/**
 * Half of all placeholders for booleans equal the original by chance. This lists those that could
 * be inverted, which therefore say nothing about the original, and leaves them as they are.
 */
export function* findFreeBooleans(reduction: Reduction): Reducing<Set<ExampleNode>> {
  const nodes = listNodes(reduction.root).filter(
    ({ original, edit }) => typeof original === 'boolean' && edit.value === original,
  );
  const edits = nodes.map(node => node.edit);
  const freeNodes = new Set(nodes);
  const fixedNodes = yield* reduction.applyEdits(nodes, ({ edit }) => ({
    ...edit,
    value: !edit.value,
  }));
  fixedNodes.forEach(node => freeNodes.delete(node));
  nodes.forEach((node, index) => node.setEdit(edits[index]));
  return freeNodes;
}
