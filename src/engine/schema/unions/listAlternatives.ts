import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import {
  describeConjuncts,
  MAX_DESCRIBED_COUNT,
  type SchemaDescription,
} from '../query/describeSchemas';
import { listConjuncts } from '../query/inPlaceSchemas';
import { findUnionKeyword, listNames } from '../query/keywordValues';
import { listSubschemas } from '../query/subschemas';

/** Nested unions multiply. Beyond these bounds a union stays whole, which only affects evidence. */
const MAX_UNION_DEPTH = 4;
const MAX_ALTERNATIVE_COUNT = 500;

/** One way to pass a schema: the schema together with one branch of each union nested in it. */
type FlatSchema = SchemaDescription & {
  /** The index of the branch taken, by the array that is the union's value in the schema. */
  choices: Map<JsonValue[], number>;
};

/** One way to pass the branch at `branchIndex` of the outermost union. */
export type Alternative = FlatSchema & { branchIndex: number; propertyNames: Set<string> };

/** Flattens the unions in `nodes`, which all apply to one value. */
export function flattenUnions(document: SchemaDocument, nodes: SchemaNode[]): FlatSchema[] {
  const flatSchemas: FlatSchema[] = [];

  function expandNodes(
    innerNodes: SchemaNode[],
    outerConjuncts: SchemaNode[],
    choices: FlatSchema['choices'],
  ): void {
    const innerConjuncts = listConjuncts(document, innerNodes, MAX_DESCRIBED_COUNT);
    const conjuncts = innerConjuncts.concat(outerConjuncts);
    const owner = innerConjuncts.find(node => findUnionKeyword(node) !== undefined);
    const keyword = owner && findUnionKeyword(owner);
    const isExpandable =
      choices.size < MAX_UNION_DEPTH && flatSchemas.length < MAX_ALTERNATIVE_COUNT;
    if (!owner || !keyword || !isExpandable) {
      flatSchemas.push({ ...describeConjuncts(conjuncts), choices });
      return;
    }
    const schemas = getKeywordValue(owner, keyword) as JsonValue[];
    listSubschemas(document, owner, keyword).forEach((branch, index) =>
      expandNodes([branch], conjuncts, new Map(choices).set(schemas, index)),
    );
  }

  expandNodes(nodes, [], new Map());
  return flatSchemas;
}

export function listAlternatives(document: SchemaDocument, branches: SchemaNode[]): Alternative[] {
  return branches.flatMap((branch, branchIndex) =>
    flattenUnions(document, [branch]).map(schema => {
      const propertyNames = new Set(listNames(schema.conjuncts, 'properties'));
      return { ...schema, branchIndex, propertyNames };
    }),
  );
}

/** Returns the values that any of `alternatives` allows, or null when one does not list them. */
export function mergeAllowedValues(alternatives: SchemaDescription[]): JsonValue[] | null {
  const valueLists = alternatives.map(({ allowedValues }) => allowedValues);
  return valueLists.every(values => values !== null) ? valueLists.flat() : null;
}
