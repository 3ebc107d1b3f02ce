import { getOrInsert, listReachable } from '../collections';
import type { JsonObject } from '../json/types';
import {
  createRootConstraint,
  listConstraints,
  selectConstraints,
  type Constraint,
} from '../schema/comparison/conjunctions';
import { createComparedSchema } from '../schema/comparison/createComparedSchema';
import { SIDES, type Sides } from '../schema/comparison/sides';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { getKeywordSyntax, type SchemaNode } from '../schema/document/SchemaNode';
import type { Validator } from '../schema/evaluation/createValidator';
import { getUnevaluatedKeyword, listChildSchemas } from '../schema/query/childSchemas';
import { listKeywordValues, listNames } from '../schema/query/keywordValues';
import { listSubschemas } from '../schema/query/subschemas';
import type { ChildKey } from '../schema/types';

const DEPENDENCY_KEYWORDS = ['dependencies', 'dependentRequired', 'dependentSchemas'];

/** Shared by the locations of one payload. Equal lists of subschemas have one location. */
type LocationRegistry = { ids: Map<SchemaNode, number>; locations: Map<string, SchemaLocation> };

/** Unlike `listPossibleSchemas`, this includes `if` and `not`, which a placeholder can trigger. */
function listInPlaceSchemas(document: SchemaDocument, start: SchemaNode): SchemaNode[] {
  return listReachable([start], node =>
    Object.keys(node.schema as JsonObject)
      .filter(keyword => getKeywordSyntax(node, keyword)?.role === 'inPlace')
      .flatMap(keyword => listSubschemas(document, node, keyword)),
  );
}

function listDependentNames(nodes: SchemaNode[]): unknown[] {
  return DEPENDENCY_KEYWORDS.flatMap(keyword => listKeywordValues(nodes, keyword)).flatMap(value =>
    Object.entries(value as JsonObject).flat(2),
  );
}

/** The subschemas of both sides that can apply to one value of a payload, in any branch. */
export class SchemaLocation {
  /** `constraints` and all that they apply in place. */
  readonly possibleConstraints: Constraint[];
  readonly nodes: SchemaNode[];
  readonly requiredNames: Set<string>;
  readonly declaredNames: Set<unknown>;
  private readonly children = new Map<ChildKey, SchemaLocation>();

  constructor(
    readonly constraints: Constraint[],
    private readonly registry: LocationRegistry,
  ) {
    const possibleConstraints = selectConstraints(constraints, listInPlaceSchemas);
    this.possibleConstraints = listDistinctConstraints(possibleConstraints);
    this.nodes = this.possibleConstraints.map(({ node }) => node);
    this.requiredNames = new Set(listNames(this.nodes, 'required'));
    this.declaredNames = new Set([
      ...this.requiredNames,
      ...listNames(this.nodes, 'properties'),
      ...listKeywordValues(this.nodes, 'propertyName'),
      ...listDependentNames(this.nodes),
    ]);
  }

  getChild(key: ChildKey): SchemaLocation {
    return getOrInsert(this.children, key, () =>
      getLocation(this.listChildConstraints(key), this.registry),
    );
  }

  /** The location of the member names, which `propertyNames` describes. */
  getNameLocation(): SchemaLocation {
    return getLocation(listConstraints(this.possibleConstraints, 'propertyNames'), this.registry);
  }

  private listChildConstraints(key: ChildKey): Constraint[] {
    return this.possibleConstraints.flatMap(parent =>
      selectConstraints([parent], (document, node) => {
        const children = listChildSchemas(parent.schema, node, key);
        const described =
          children.length > 0
            ? children
            : listSubschemas(document, node, getUnevaluatedKeyword(key));
        return typeof key === 'number'
          ? described.concat(listSubschemas(document, node, 'contains'))
          : described;
      }),
    );
  }
}

/** Leaves out `true` and `false`, which treat all values alike. */
function listDistinctConstraints(constraints: Constraint[]): Constraint[] {
  return Array.from(new Map(constraints.map(item => [item.node, item])).values()).filter(
    ({ node }) => typeof node.schema !== 'boolean',
  );
}

function getLocation(allConstraints: Constraint[], registry: LocationRegistry): SchemaLocation {
  const { ids, locations } = registry;
  const constraints = listDistinctConstraints(allConstraints);
  const key = constraints.map(({ node }) => getOrInsert(ids, node, () => ids.size)).join();
  return getOrInsert(locations, key, () => new SchemaLocation(constraints, registry));
}

export function createRootLocation(validators: Sides<Validator | null>): SchemaLocation {
  const constraints = SIDES.flatMap(side => validators[side] ?? []).map(validator =>
    createRootConstraint(createComparedSchema(validator.compiler.document, [], validator)),
  );
  return getLocation(constraints, { ids: new Map(), locations: new Map() });
}
