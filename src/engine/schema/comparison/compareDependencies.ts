import type { JsonValue } from '../../json/types';
import { compareAllowedValues } from './compareAssertions';
import { mapSides, mergeNames } from './sides';
import type { KeywordSlot, PairBuilder, SchemaView } from './types';
import { getSlot, listViewKeys } from './views';

const DEPENDENCY_KEYWORDS = ['dependencies', 'dependentRequired', 'dependentSchemas'];

/** Draft-07's `dependencies` holds both the name lists and the schemas of its two successors. */
function getDependencySlot(
  view: SchemaView,
  keyword: 'dependentRequired' | 'dependentSchemas',
  name: string,
): KeywordSlot {
  const slot = getSlot(view, 'dependencies' in view.owners ? 'dependencies' : keyword, name);
  const hasExpectedForm = Array.isArray(slot.value) === (keyword === 'dependentRequired');
  return hasExpectedForm ? slot : { ...slot, value: undefined };
}

export function compareDependencies(builder: PairBuilder): void {
  if (!DEPENDENCY_KEYWORDS.some(builder.hasKeyword)) {
    return;
  }
  const { views } = builder;
  const names = mapSides(views, view =>
    DEPENDENCY_KEYWORDS.flatMap(keyword => listViewKeys(view, keyword)),
  );
  mergeNames(names).forEach(name => {
    const listSlots = mapSides(views, view => getDependencySlot(view, 'dependentRequired', name));
    const lists = mapSides(listSlots, slot => (slot.value ?? []) as JsonValue[]);
    // A longer list of required names tightens, so the sides are swapped.
    builder.addChange(listSlots, compareAllowedValues(lists.candidate, lists.baseline), name);

    const slots = mapSides(views, view => getDependencySlot(view, 'dependentSchemas', name));
    builder.addEdge({ slots, selector: { kind: 'dependent', name }, isInPlace: true });
  });
}
