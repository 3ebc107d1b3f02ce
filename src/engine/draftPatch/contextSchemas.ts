import { getParentPointer } from '../pointer/splitPointer';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listPossibleSchemasAt } from '../schema/query/childSchemas';
import { listConjuncts, listEnclosingSchemas } from '../schema/query/inPlaceSchemas';
import { getErrorKeywordValue } from './getErrorKeywordValue';
import type { FixContext } from './types';

/** Lists the subschema whose keyword reports the error, and those that certainly apply with it. */
export function listSchemasOfError({ document, error }: FixContext): SchemaNode[] {
  // The error of a `false` schema points at that schema instead of at a keyword.
  const isFalseSchema = getErrorKeywordValue(document, error) === false;
  const node = isFalseSchema
    ? document.findNode(error.schemaPointer)?.parent
    : document.findNode(getParentPointer(error.schemaPointer));
  return node ? listConjuncts(document, listEnclosingSchemas(node)) : [];
}

/** The two schemas are compared by location in the payload, whatever their definitions are named. */
export function listOtherSchemas({ otherDocument }: FixContext, pointer: string): SchemaNode[] {
  return otherDocument === null ? [] : listPossibleSchemasAt(otherDocument, pointer);
}
