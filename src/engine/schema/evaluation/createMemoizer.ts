import type { JsonObject, JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { isDefinition, type SchemaNode } from '../document/SchemaNode';
import type { AliasResolver } from './createAliasResolver';
import type { Predicate } from './types';

/** Keeps the subschemas that several paths lead to from multiplying the work. */
export type Memoizer = {
  isShared(node: SchemaNode): boolean;
  /** Returns `isValid`, memoized if the node can cause an exponential number of evaluations. */
  memoizeIfNeeded(node: SchemaNode, isValid: Predicate): Predicate;
  /** Releases the memoized results, which refer to the instance that was evaluated last. */
  clearMemos(): void;
};

/** The error pass evaluates the rest of a chain again at each link, which is quadratic. */
const MAX_UNMEMOIZED_REFERENCE_COUNT = 500;

function isReachedOnlyByReference(node: SchemaNode): boolean {
  return node.parent === null || isDefinition(node);
}

/** Returns the nodes that several paths lead to. */
function findSharedNodes(document: SchemaDocument, resolveAlias: AliasResolver): Set<SchemaNode> {
  const targets = new Set<SchemaNode>();
  const sharedNodes = new Set<SchemaNode>();
  document.references.forEach(reference => {
    const target = reference.target && resolveAlias(reference.target);
    if (target !== null) {
      (targets.has(target) || !isReachedOnlyByReference(target) ? sharedNodes : targets).add(
        target,
      );
    }
  });
  document.resources.forEach(resource =>
    resource.dynamicAnchors.forEach(node => sharedNodes.add(node)),
  );
  for (const node of document.nodes) {
    if (node.original !== undefined) {
      sharedNodes.add(node);
    }
  }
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

function reevaluatesSiblings({ schema, resource: { dialect } }: SchemaNode): boolean {
  for (const keyword in schema as JsonObject) {
    if (dialect[keyword]?.siblings === 'all') {
      return true;
    }
  }
  return false;
}

export function createMemoizer(document: SchemaDocument, resolveAlias: AliasResolver): Memoizer {
  const sharedNodes = findSharedNodes(document, resolveAlias);
  const referringNodes = findReferringNodes(document);
  const filledMemos: Map<JsonValue, boolean>[] = [];
  const allowsLongChains = document.references.length > MAX_UNMEMOIZED_REFERENCE_COUNT;

  /**
   * A memo costs time, so only the nodes that can multiply the evaluations have one: a shared node
   * that refers to others, and one with `unevaluated*`, which evaluates its siblings a second time.
   */
  function needsMemo(node: SchemaNode): boolean {
    const isRevisited =
      sharedNodes.has(node) || (allowsLongChains && isReachedOnlyByReference(node));
    return (isRevisited && referringNodes.has(node)) || reevaluatesSiblings(node);
  }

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
    memoizeIfNeeded: (node, isValid) => (needsMemo(node) ? memoizePredicate(isValid) : isValid),
    clearMemos: () => {
      while (filledMemos.length > 0) {
        filledMemos.pop()?.clear();
      }
    },
  };
}
