import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { describeConjuncts, listConjuncts, type BranchDescription } from './describeBranch';

/** Nested unions multiply. Beyond these bounds a union stays whole, which only affects evidence. */
const MAX_UNION_DEPTH = 4;
const MAX_ALTERNATIVE_COUNT = 500;

/** One way to pass a schema: the schema together with one branch of each union nested in it. */
export type Alternative = BranchDescription & {
  /** The branch of the outermost union that the schema is. */
  branchIndex: number;
  /** The index of the branch taken, by the array that is the union's value in the schema. */
  choices: Map<JsonValue[], number>;
};

type UnionLocation = { owner: SchemaNode; keyword: string; schemas: JsonValue[] };

function findUnion(conjuncts: SchemaNode[]): UnionLocation | null {
  for (const owner of conjuncts) {
    for (const keyword of ['oneOf', 'anyOf']) {
      const schemas = getKeywordValue(owner, keyword) as JsonValue[] | undefined;
      if (schemas !== undefined) {
        return { owner, keyword, schemas };
      }
    }
  }
  return null;
}

/** Flattens the unions in `nodes`, which all apply to one value. */
export function listAlternatives(
  document: SchemaDocument,
  nodes: SchemaNode[],
  branchIndex = 0,
): Alternative[] {
  const alternatives: Alternative[] = [];

  function expandNodes(
    innerNodes: SchemaNode[],
    outerConjuncts: SchemaNode[],
    choices: Alternative['choices'],
  ): void {
    const innerConjuncts = listConjuncts(document, innerNodes);
    const conjuncts = innerConjuncts.concat(outerConjuncts);
    const isExpandable =
      choices.size < MAX_UNION_DEPTH && alternatives.length < MAX_ALTERNATIVE_COUNT;
    const union = isExpandable ? findUnion(innerConjuncts) : null;
    if (union === null) {
      alternatives.push({ ...describeConjuncts(conjuncts), branchIndex, choices });
      return;
    }
    const { owner, keyword, schemas } = union;
    schemas.forEach((_, index) =>
      expandNodes(
        [document.getSubschema(owner, keyword, index)],
        conjuncts,
        new Map(choices).set(schemas, index),
      ),
    );
  }

  expandNodes(nodes, [], new Map());
  return alternatives;
}
