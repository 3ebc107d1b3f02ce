import type { JsonValue } from '../../json/types';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { listConjuncts } from '../../schema/query/inPlaceSchemas';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { getTypeMask, type TypeMask } from '../../schema/typeMasks';
import { listConstraints, selectConstraints } from './constraints';
import type { Search } from './Search';
import type { Constraint } from './types';

/** Subschemas that all apply to one value, and the unions among them that are still undecided. */
export type Conjunction = { conjuncts: Constraint[]; typeMask: TypeMask; unions: Constraint[][] };

/** A `$dynamicRef` whose target depends on the dynamic scope is a choice too. */
const CHOICE_KEYWORDS = UNION_KEYWORDS.concat('$dynamicRef', '$recursiveRef');

/** Adds `constraints` and what they include through references and `allOf`. */
export function extendConjunction(
  search: Search,
  base: Conjunction,
  constraints: Constraint[],
): Conjunction {
  let { typeMask, unions } = base;
  const conjuncts = base.conjuncts.slice();
  const nodes = new Set(conjuncts.map(conjunct => conjunct.node));
  const included = selectConstraints(constraints, (document, node) =>
    listConjuncts(document, [node]),
  );
  search.spendSteps(included.length + conjuncts.length / 16);
  for (const conjunct of included) {
    const { node } = conjunct;
    if (!nodes.has(node)) {
      nodes.add(node);
      conjuncts.push(conjunct);
      typeMask &= node.schema === false ? 0 : getTypeMask(getKeywordValue(node, 'type'));
      const ownUnions = CHOICE_KEYWORDS.map(keyword => listConstraints([conjunct], keyword));
      search.spendSteps(ownUnions.flat().length / 4);
      unions = unions.concat(ownUnions.filter(branches => branches.length > 0));
    }
  }
  return { conjuncts, typeMask, unions };
}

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
