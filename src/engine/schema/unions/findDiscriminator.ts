import type { JsonValue } from '../../json/types';
import { isComposite } from '../../json/values/isComposite';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { findPropertyValues, type SchemaDescription } from '../query/describeSchemas';
import { listNames } from '../query/keywordValues';
import { indexByValue } from './indexByValue';

/** Names come from the first branches only, which keeps the search linear in the schema. */
const SAMPLED_BRANCH_COUNT = 3;
const MAX_NAME_COUNT = 6;

/** A member whose `const` or `enum` tells the branches of a union apart. */
export type Discriminator<Branch> = {
  name: string;
  branchesByValue: Map<JsonValue, Branch[]>;
  /** The branches that do not restrict the member to listed values. */
  unrestrictedBranches: Branch[];
};

/** Lists the restricted members of the first branches, those with the fewest values first. */
function listRestrictedNames(document: SchemaDocument, branches: SchemaDescription[]): string[] {
  const members = branches
    .slice(0, SAMPLED_BRANCH_COUNT)
    .flatMap(branch =>
      listNames(branch.conjuncts, 'properties').map(name => ({
        name,
        values: findPropertyValues(document, branch, name) ?? [],
      })),
    )
    .filter(({ values }) => values.length > 0 && !values.some(isComposite))
    .sort((left, right) => left.values.length - right.values.length);
  return Array.from(new Set(members.map(({ name }) => name))).slice(0, MAX_NAME_COUNT);
}

/** Returns the member with the most distinct lists of values, or null when none has two. */
export function findDiscriminator<Branch>(
  document: SchemaDocument,
  branches: Branch[],
  descriptions: SchemaDescription[],
): Discriminator<Branch> | null {
  const objectDescriptions = descriptions.filter(({ conjuncts }) =>
    conjuncts.some(node => getKeywordValue(node, 'properties')),
  );
  if (objectDescriptions.length < 2) {
    return null;
  }
  let best: Discriminator<Branch> | null = null;
  let bestListCount = 1;
  for (const name of listRestrictedNames(document, objectDescriptions)) {
    const valueLists = descriptions.map(branch => findPropertyValues(document, branch, name));
    const { valuesByBranch, branchesByValue } = indexByValue(branches, valueLists);
    const lists = new Set(Array.from(valuesByBranch.values(), values => JSON.stringify(values)));
    if (lists.size > bestListCount) {
      const unrestrictedBranches = branches.filter(branch => !valuesByBranch.has(branch));
      best = { name, branchesByValue, unrestrictedBranches };
      bestListCount = lists.size;
    }
  }
  return best;
}
