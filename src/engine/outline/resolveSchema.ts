import { listReachable } from '../collections';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listConjuncts } from '../schema/query/inPlaceSchemas';
import { UNION_KEYWORDS } from '../schema/query/keywordValues';
import { listSubschemas } from '../schema/query/subschemas';
import { TYPE_MASKS } from '../schema/typeMasks';
import { findValueDomain, type ValueDomain } from './findValueDomain';

/** `branches` leaves out those that allow only null. */
export type SchemaUnion = { owner: SchemaNode; keyword: string; branches: SchemaNode[] };

/** The schemas of one value, as a reader thinks of them. */
export type ResolvedSchema = ValueDomain & {
  /**
   * The subschemas that apply to every value but null, the nearest first: through references,
   * `allOf`, and unions that have one branch besides null.
   */
  parts: SchemaNode[];
  /** The unions that leave a choice. A union of constants is in `values` instead. */
  unions: SchemaUnion[];
};

export function isNullSchema(document: SchemaDocument, node: SchemaNode): boolean {
  const { typeMask, values } = findValueDomain(document, [node]);
  return typeMask === TYPE_MASKS.null || (values?.length === 1 && values[0] === null);
}

function listUnions(document: SchemaDocument, owner: SchemaNode): SchemaUnion[] {
  return UNION_KEYWORDS.flatMap(keyword => {
    const branches = listSubschemas(document, owner, keyword).filter(
      branch => !isNullSchema(document, branch),
    );
    return branches.length > 0 ? { owner, keyword, branches } : [];
  });
}

/** Resolves `nodes`, which all apply to one value. */
export function resolveSchema(document: SchemaDocument, nodes: SchemaNode[]): ResolvedSchema {
  const unions: SchemaUnion[] = [];
  const parts = listReachable(listConjuncts(document, nodes), part =>
    listUnions(document, part).flatMap(union => {
      if (union.branches.length === 1) {
        return listConjuncts(document, union.branches);
      }
      unions.push(union);
      return [];
    }),
  );
  const domain = findValueDomain(document, nodes);
  return { ...domain, parts, unions: domain.values === null ? unions : [] };
}
