import type { JsonValue } from '../../json/types';
import { extendConjunction, type Conjunction } from '../../schema/comparison/conjunctions';
import type { Search } from './Search';

/** Visits each choice of one branch per union. The branches that `seed` passes come first. */
export function visitConjunctions(
  search: Search,
  conjunction: Conjunction,
  seed: JsonValue | undefined,
  visit: (conjunction: Conjunction) => boolean,
): boolean {
  const { conjuncts, typeMask, unions } = conjunction;
  if (typeMask === 0) {
    return false;
  }
  if (unions.length === 0) {
    return visit(conjunction);
  }
  const rest = { conjuncts, typeMask, unions: unions.slice(1) };
  const nodes = new Set(conjuncts.map(conjunct => conjunct.node));
  if (unions[0].some(branch => nodes.has(branch.node))) {
    return visitConjunctions(search, rest, seed, visit);
  }
  const seedBranches =
    seed === undefined ? [] : unions[0].filter(branch => search.passesConstraint(branch, seed));
  return Array.from(new Set(seedBranches.concat(unions[0]))).some(branch =>
    visitConjunctions(search, extendConjunction(search, rest, [branch]), seed, visit),
  );
}
