import type { JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { stringifyJson } from '../../json/values/stringifyJson';
import { MAX_DOCUMENT_BYTES } from '../../limits';
import { listConstraints, type Constraint } from '../../schema/comparison/conjunctions';
import { listKeywordValues } from '../../schema/query/keywordValues';
import { getSizeRange, listChildConstraints, listNumericValues } from './constraints';
import type { Search } from './Search';
import { type ResolvedGoal } from './Search';
import type { InstanceVisitor } from './types';

/** Longer than any usual tuple. */
const MIN_REPEAT_INDEX = 16;
const REPEATED_ITEMS_PER_STEP = 50;

/** `fixedItem` is the item that has a goal of its own. */
type ArrayLayout = { length: number; fixedItem?: { index: number; value: JsonValue } };

/** One constraint for each item that `contains` asks for. */
function listContainedConstraints({ conjuncts, search }: ResolvedGoal): Constraint[] {
  return conjuncts.flatMap(parent =>
    listConstraints([parent], 'contains').flatMap(constraint => {
      const [count = 1] = listNumericValues([parent.node], 'minContains');
      search.spendSteps(count);
      return new Array<Constraint>(count).fill(constraint);
    }),
  );
}

function repeatLastItem(search: Search, items: JsonValue[], length: number): JsonValue[] | null {
  const lastItem = items[items.length - 1];
  const textLength = length * (stringifyJson(lastItem).length + 1);
  if (textLength > MAX_DOCUMENT_BYTES) {
    return null;
  }
  search.recordContainerSize(textLength);
  search.spendSteps(length / REPEATED_ITEMS_PER_STEP);
  return items.concat(new Array<JsonValue>(length - items.length).fill(lastItem));
}

/** The last items each pass one of `contained`. Returns null when an item cannot be generated. */
function buildArray(
  resolved: ResolvedGoal,
  { length, fixedItem }: ArrayLayout,
  contained: Constraint[],
): JsonValue[] | null {
  const { search, goal, nodes } = resolved;
  const hasUniqueItems = listKeywordValues(nodes, 'uniqueItems').includes(true);
  const seedItems = Array.isArray(goal.seed) ? goal.seed : [];
  const usedKeys = new Set(fixedItem ? [getCanonicalKey(fixedItem.value)] : []);
  const isAvailable = (item: JsonValue): boolean =>
    !hasUniqueItems || !usedKeys.has(getCanonicalKey(item));

  function findItem(index: number): JsonValue | undefined {
    if (index === fixedItem?.index) {
      return fixedItem.value;
    }
    const constraints = listChildConstraints(resolved, index).concat(
      contained[length - 1 - index] ?? [],
    );
    const seedItem = seedItems[index];
    if (
      index < seedItems.length &&
      search.passesConstraints(constraints, seedItem) &&
      isAvailable(seedItem)
    ) {
      return seedItem;
    }
    const variant = (goal.variant ?? 0) + (hasUniqueItems ? index : 0);
    return resolved.findInstance({ constraints, variant }, isAvailable);
  }

  // Generating each item of a long array would exhaust the budget.
  const repeatIndex = Math.max(MIN_REPEAT_INDEX, seedItems.length, (fixedItem?.index ?? 0) + 1);
  const canRepeat = !hasUniqueItems && contained.length === 0;
  const items: JsonValue[] = [];
  for (let index = 0; index < length; index++) {
    if (canRepeat && index > repeatIndex) {
      return repeatLastItem(search, items, length);
    }
    const isDuplicate = goal.hasDuplicateItems && index === length - 1;
    const value = isDuplicate ? items[index - 1] : findItem(index);
    if (value === undefined) {
      return null;
    }
    if (hasUniqueItems) {
      usedKeys.add(getCanonicalKey(value));
    }
    items.push(value);
  }
  return items;
}

export function visitArrays(resolved: ResolvedGoal, visit: InstanceVisitor): boolean {
  const { goal } = resolved;
  const [minItems, maxItems] = getSizeRange(resolved, 'minItems', 'maxItems');
  const seedLength = Array.isArray(goal.seed) ? Math.min(goal.seed.length, maxItems) : 0;
  const contained = listContainedConstraints(resolved);

  function visitArray(layout: ArrayLayout, containedConstraints: Constraint[]): boolean {
    const items = layout.length <= maxItems && buildArray(resolved, layout, containedConstraints);
    return Array.isArray(items) && visit(items);
  }

  function visitLengths(fixedItem?: ArrayLayout['fixedItem']): boolean {
    const keptLength = Math.max(seedLength, fixedItem ? fixedItem.index + 1 : 0);
    const length = Math.max(minItems, keptLength);
    const containingLength = Math.max(minItems, keptLength + contained.length);
    return (
      visitArray({ length, fixedItem }, []) ||
      (contained.length > 0 && visitArray({ length: containingLength, fixedItem }, contained)) ||
      visitArray({ length: length + 1, fixedItem }, [])
    );
  }

  const { child } = goal;
  if (child?.selector.kind !== 'items') {
    return visitLengths();
  }
  const index = Number(child.preferredKey ?? child.selector.startIndex);
  const constraints = child.goal.constraints.concat(listChildConstraints(resolved, index));
  return resolved.visitInstances({ ...child.goal, constraints }, value =>
    visitLengths({ index, value }),
  );
}
