import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import type { AliasResolver } from './createAliasResolver';
import type { SubschemaLinker } from './createSubschema';
import type { Predicate } from './types';

export type MemoizingLinker = SubschemaLinker & {
  /** Releases the memoized results, which refer to the instance that was evaluated last. */
  clearMemos(): void;
};

function isDefinition({ parent, path }: SchemaNode): boolean {
  return parent === null || path[0] === '$defs' || path[0] === 'definitions';
}

/** Returns the nodes that several paths lead to. */
function findSharedNodes(document: SchemaDocument, resolveAlias: AliasResolver): Set<SchemaNode> {
  const targets = new Set<SchemaNode>();
  const sharedNodes = new Set<SchemaNode>();
  document.references.forEach(reference => {
    const target = reference.target && resolveAlias(reference.target);
    if (target !== null) {
      (targets.has(target) || !isDefinition(target) ? sharedNodes : targets).add(target);
    }
  });
  document.resources.forEach(resource =>
    resource.dynamicAnchors.forEach(node => sharedNodes.add(node)),
  );
  return sharedNodes;
}

/** Returns the nodes that contain a reference at any depth. */
function findReferringNodes(document: SchemaDocument): Set<SchemaNode> {
  const referringNodes = new Set<SchemaNode>();
  document.references.forEach(reference => {
    let node: SchemaNode | null = reference.node;
    for (; node !== null && !referringNodes.has(node); node = node.parent) {
      referringNodes.add(node);
    }
  });
  return referringNodes;
}

/** Only a shared node that refers to others can multiply the paths, so only those are memoized. */
export function createSubschemaLinker(
  document: SchemaDocument,
  resolveAlias: AliasResolver,
): MemoizingLinker {
  const sharedNodes = findSharedNodes(document, resolveAlias);
  const referringNodes = findReferringNodes(document);
  const filledMemos: Map<JsonValue, boolean>[] = [];

  function memoizePredicate(isValid: Predicate): Predicate {
    const results = new Map<JsonValue, boolean>();
    return instance => {
      let result = results.get(instance);
      if (result === undefined) {
        result = isValid(instance);
        if (results.set(instance, result).size === 1) {
          filledMemos.push(results);
        }
      }
      return result;
    };
  }

  return {
    isShared: node => sharedNodes.has(node),
    memoizeIfNeeded: (node, isValid) =>
      sharedNodes.has(node) && referringNodes.has(node) ? memoizePredicate(isValid) : isValid,
    clearMemos: () => {
      while (filledMemos.length > 0) {
        filledMemos.pop()?.clear();
      }
    },
  };
}
