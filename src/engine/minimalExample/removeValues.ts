import { listNumericValues } from '../counterexamples/instances/constraints';
import { parsePointer } from '../pointer/parsePointer';
import { listKeywordValues } from '../schema/query/keywordValues';
import type { ExampleNode, NodeEdit } from './ExampleNode';
import type { PayloadFailure } from './readPayloadFailure';
import type { Reduction } from './Reduction';
import type { Reducing } from './types';

/** More mean that most of the group is needed, as in an array that exceeds `maxItems`. */
const MAX_FAILURES_PER_ROUND = 100;

const REMOVAL: NodeEdit = { isRemoved: true };
const NULL_VALUE: NodeEdit = { value: null };

/** Finds the values that have the errors to keep, and their ancestors. */
export function findErrorPaths(
  root: ExampleNode,
  { errors, causes }: PayloadFailure,
): Set<ExampleNode> {
  const baselineError = Array.from(errors.values()).find(error => error.side === 'baseline');
  const nodes = new Set([root]);
  for (const { instancePointer } of Array.from(causes.values()).concat(baselineError ?? [])) {
    let node: ExampleNode | undefined = root;
    for (const token of parsePointer(instancePointer) ?? []) {
      node = node?.findChild(token);
      nodes.add(node ?? root);
    }
  }
  return nodes;
}

/** Lists the values under `starts` that no error and no `required` or `minItems` seems to need. */
function listOptionalNodes(starts: ExampleNode[], errorPaths: Set<ExampleNode>): ExampleNode[] {
  const optionalNodes: ExampleNode[] = [];
  const parents = starts.slice();
  for (let index = 0; index < parents.length; index++) {
    const children = parents[index].listChildren();
    if (children.length > 0) {
      const { requiredNames, nodes } = parents[index].getLocation();
      const minItems = Math.max(0, ...listNumericValues(nodes, 'minItems'));
      children.forEach(child => {
        const { key } = child;
        const isRequired = typeof key === 'number' ? key < minItems : requiredNames.has(key);
        (isRequired || errorPaths.has(child) ? parents : optionalNodes).push(child);
      });
    }
  }
  return optionalNodes;
}

/** Removes the optional values of all levels together, so a large payload needs few replays. */
export function* removeOptionalValues(
  reduction: Reduction,
  errorPaths: Set<ExampleNode>,
): Reducing<void> {
  let parents = [reduction.root];
  while (parents.length > 0 && reduction.hasSteps()) {
    const nodes = listOptionalNodes(parents, errorPaths);
    parents = yield* reduction.applyEdits(nodes, () => REMOVAL, MAX_FAILURES_PER_ROUND);
    reduction.root.dropRemovedValues();
  }
}

function isNullable(node: ExampleNode): boolean {
  return listKeywordValues(node.getLocation().nodes, 'type').flat().includes('null');
}

/** Returns true when it removed a value, or replaced one that has children with null. */
function* tryEachRemoval(reduction: Reduction, errorPaths: Set<ExampleNode>): Reducing<boolean> {
  const nodes = reduction.root.listChildren();
  let hasChanged = false;
  for (let index = 0; index < nodes.length && reduction.hasSteps(); index++) {
    const node = nodes[index];
    const children = node.listChildren();
    const canBeNull = children.length > 0 && !errorPaths.has(node) && isNullable(node);
    const isReduced =
      (yield* reduction.tryEdits([node], () => REMOVAL)) ||
      (canBeNull && (yield* reduction.tryEdits([node], () => NULL_VALUE)));
    if (isReduced) {
      hasChanged = true;
    } else {
      children.forEach(child => nodes.push(child));
    }
  }
  return hasChanged;
}

/** One removal can allow another, so this repeats. Returns false when the steps ran out. */
export function* removeRemainingValues(
  reduction: Reduction,
  errorPaths: Set<ExampleNode>,
): Reducing<boolean> {
  let hasChanged = true;
  while (hasChanged && reduction.hasSteps()) {
    hasChanged = yield* tryEachRemoval(reduction, errorPaths);
  }
  return reduction.hasSteps();
}
