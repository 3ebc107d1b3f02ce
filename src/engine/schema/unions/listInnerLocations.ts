import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import type { ChildKey } from '../evaluation/types';
import { getDeclaredProperties, type BranchDescription } from './describeBranch';
import { listAlternatives, type Alternative } from './listAlternatives';

/** What each alternative that declares the location at `path` says about it. */
export type Location = { path: ChildKey[]; descriptions: Map<Alternative, BranchDescription> };

type Child = { key: ChildKey; node: SchemaNode };

function listChildren(document: SchemaDocument, description: BranchDescription): Child[] {
  const children: Child[] = [];
  for (const owner of description.propertyOwners) {
    for (const key in getDeclaredProperties(owner)) {
      children.push({ key, node: document.getSubschema(owner, 'properties', key) });
    }
  }
  for (const owner of description.conjuncts) {
    for (const keyword of ['prefixItems', 'items']) {
      const schemas = getKeywordValue(owner, keyword);
      if (Array.isArray(schemas)) {
        schemas.forEach((_, key) =>
          children.push({ key, node: document.getSubschema(owner, keyword, key) }),
        );
      }
    }
  }
  return children;
}

/** Reads a union of constants as one list of values, and a nullable schema as the schema. */
function describeChild(document: SchemaDocument, nodes: SchemaNode[]): BranchDescription | null {
  const alternatives = listAlternatives(document, nodes);
  const valueLists = alternatives.map(alternative => alternative.allowedValues);
  if (valueLists.every(values => values !== null)) {
    return { ...alternatives[0], allowedValues: valueLists.flat() };
  }
  const notNull = alternatives.filter(({ typeNames }) => typeNames?.join() !== 'null');
  return notNull.length === 1 ? notNull[0] : null;
}

/** Lists the members and tuple items that at least two alternatives declare. */
export function listInnerLocations(
  document: SchemaDocument,
  { path, descriptions }: Location,
): Location[] {
  const declarationsByKey = new Map<ChildKey, Map<Alternative, SchemaNode[]>>();
  descriptions.forEach((description, alternative) => {
    for (const { key, node } of listChildren(document, description)) {
      const declarations = declarationsByKey.get(key) ?? new Map<Alternative, SchemaNode[]>();
      declarations.set(alternative, (declarations.get(alternative) ?? []).concat(node));
      declarationsByKey.set(key, declarations);
    }
  });
  return Array.from(declarationsByKey)
    .filter(([, declarations]) => declarations.size > 1)
    .map(([key, declarations]) => {
      const location: Location = { path: path.concat(key), descriptions: new Map() };
      declarations.forEach((nodes, alternative) => {
        const description = describeChild(document, nodes);
        if (description !== null) {
          location.descriptions.set(alternative, description);
        }
      });
      return location;
    });
}
