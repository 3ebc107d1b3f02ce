import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { listConjuncts } from '../query/inPlaceSchemas';
import { UNION_KEYWORDS } from '../query/keywordValues';
import { listChoices } from '../query/mappings';
import { listSubschemas } from '../query/subschemas';
import { getTypeMask, type TypeMask } from '../typeMasks';
import type { ComparedSchema } from './createComparedSchema';
import type { Evaluator } from './createEvaluator';

/** A subschema of either side. */
export type Constraint = { schema: ComparedSchema; evaluator: Evaluator; node: SchemaNode };

/**
 * The normal form of a schema: the subschemas that all apply to one value, however they are nested
 * in references and `allOf`, and the unions among them that are still undecided.
 */
export type Conjunction = { conjuncts: Constraint[]; typeMask: TypeMask; unions: Constraint[][] };

/** A `$dynamicRef` whose target depends on the dynamic scope is a choice too. */
const CHOICE_KEYWORDS = UNION_KEYWORDS.concat('$dynamicRef', '$recursiveRef');

export function createRootConstraint(schema: ComparedSchema): Constraint {
  return { schema, evaluator: schema.evaluator, node: schema.document.root };
}

export function createConstraint({ schema, evaluator }: Constraint, node: SchemaNode): Constraint {
  return { schema, evaluator, node: schema.resolveAlias(node) };
}

/** Asks each of `parents` for subschemas, which stay on the side of their parent. */
export function selectConstraints(
  parents: Constraint[],
  select: (document: SchemaDocument, node: SchemaNode) => SchemaNode[],
): Constraint[] {
  return parents.flatMap(parent =>
    select(parent.schema.document, parent.node).map(node => createConstraint(parent, node)),
  );
}

export function listConstraints(parents: Constraint[], keyword: string): Constraint[] {
  return selectConstraints(parents, (document, node) => listSubschemas(document, node, keyword));
}

/** A branch and an entry of `mapping` usually refer to the same schema. */
function listDistinctChoices(owner: Constraint, keyword: string): Constraint[] {
  const choices = selectConstraints([owner], (document, node) =>
    listChoices(document, node, keyword),
  );
  return choices.length > 1
    ? Array.from(new Map(choices.map(choice => [choice.node, choice])).values())
    : choices;
}

/** Adds `constraints` and what they include through references and `allOf`. */
export function extendConjunction(
  budget: { spendSteps(stepCount: number): unknown },
  base: Conjunction,
  constraints: Constraint[],
): Conjunction {
  let { typeMask, unions } = base;
  const conjuncts = base.conjuncts.slice();
  const nodes = new Set(conjuncts.map(conjunct => conjunct.node));
  const included = selectConstraints(constraints, (document, node) =>
    listConjuncts(document, [node]),
  );
  budget.spendSteps(included.length + conjuncts.length / 16);
  for (const conjunct of included) {
    const { node } = conjunct;
    if (!nodes.has(node)) {
      nodes.add(node);
      conjuncts.push(conjunct);
      typeMask &= node.schema === false ? 0 : getTypeMask(getKeywordValue(node, 'type'));
      const ownUnions = CHOICE_KEYWORDS.map(keyword => listDistinctChoices(conjunct, keyword));
      budget.spendSteps(ownUnions.flat().length / 4);
      unions = unions.concat(ownUnions.filter(branches => branches.length > 0));
    }
  }
  return { conjuncts, typeMask, unions };
}
