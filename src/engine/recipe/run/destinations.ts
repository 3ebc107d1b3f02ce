// Move, split and join take members out of objects and write others, without overwriting a value.

import { findChild, findTarget } from '../../patch/findTarget';
import { describeLocation } from '../../patch/OperationError';
import { openContainer, scanChildren, type SourceNode } from '../../patch/sourceTree';
import { isAncestor } from '../../pointer/parsePointer';
import { WILDCARD, type Match } from '../../wildcards/listMatches';
import { createRemoval, createWrite } from './operations';
import type { StepRun } from './StepRun';

function isSource(node: SourceNode, sources: Match[]): boolean {
  return sources.some(source => source.node === node);
}

/** True when `node` holds nothing that would remain after `sources` are removed. */
function holdsOnlySources(node: SourceNode, sources: Match[]): boolean {
  if (isSource(node, sources)) {
    return true;
  }
  const object = openContainer(node);
  if (!object?.childrenByKey || scanChildren(object, Infinity) === 0) {
    return false;
  }
  for (const { value } of object.childrenByKey.values()) {
    if (!holdsOnlySources(value, sources)) {
      return false;
    }
  }
  return true;
}

/** Returns the deepest value on the way to `tokens`, which is at its first `depth` tokens. */
function findDeepestValue(root: SourceNode, tokens: string[]): { node: SourceNode; depth: number } {
  let node = root;
  for (let depth = 0; depth < tokens.length; depth++) {
    const container = openContainer(node);
    const child = container && findChild(container, tokens[depth]);
    if (!child) {
      return { node, depth };
    }
    node = child.value;
  }
  return { node, depth: tokens.length };
}

function findConflict(run: StepRun, sources: Match[], destination: Match): string | null {
  const { tokens, node, parent } = destination;
  if (node) {
    const isFree = parent?.childrenByKey && holdsOnlySources(node, sources);
    return isFree ? null : `${describeLocation(tokens)} already has a value.`;
  }
  if (parent?.childrenByKey) {
    return null;
  }
  const ancestor = findDeepestValue(run.document.root, tokens);
  const canHoldMembers =
    isSource(ancestor.node, sources) || openContainer(ancestor.node)?.childrenByKey;
  return canHoldMembers && !tokens.includes(WILDCARD, ancestor.depth)
    ? null
    : `There is no object at ${describeLocation(tokens.slice(0, -1))} to put it in.`;
}

/** Reports the first of `sources` as undecided, unless they can give way to `destinations`. */
export function checkDestinations(run: StepRun, sources: Match[], destinations: Match[]): boolean {
  let reason = sources.every(source => source.parent?.childrenByKey)
    ? null
    : 'It is an item of a list, not a field of an object.';
  for (let index = 0; index < destinations.length; index++) {
    reason ??= findConflict(run, sources, destinations[index]);
  }
  if (reason !== null) {
    run.reportUndecided(sources[0], reason);
  }
  return reason === null;
}

/** Lists the objects to create on the way to `tokens`, outermost first. */
export function listMissingParents(run: StepRun, tokens: string[]): string[][] {
  const { depth } = findDeepestValue(run.document.root, tokens);
  return tokens.slice(depth + 1).map((_, index) => tokens.slice(0, depth + index + 1));
}

/** Removes `sources` and adds `destinations`, which take their position in the same object. */
export function replaceMembers(
  run: StepRun,
  sources: Match[],
  destinations: Match[],
  valueTexts: string[],
): void {
  for (let index = sources.length - 1; index > 0; index--) {
    run.apply(createRemoval(sources[index].tokens));
  }
  const sourceTokens = sources[0].tokens;
  const parentTokens = sourceTokens.slice(0, -1);
  const { container, child } = findTarget(run.document, sourceTokens);
  let position = container.children.findIndex(child);
  run.apply(createRemoval(sourceTokens));

  function addMember(tokens: string[], valueText: string): void {
    const isSibling = tokens.length === sourceTokens.length && isAncestor(parentTokens, tokens);
    run.apply(createWrite('add', tokens, valueText, isSibling ? { index: position++ } : null));
  }

  destinations.forEach(({ tokens, parent }, index) => {
    if (parent !== container) {
      listMissingParents(run, tokens).forEach(objectTokens => addMember(objectTokens, '{}'));
    }
    addMember(tokens, valueTexts[index]);
  });
}
