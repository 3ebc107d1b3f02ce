import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { isAppliedKeyword } from '../document/SchemaNode';

/** False for data files and for files that only hold definitions. */
export function hasRootAssertion({ root }: SchemaDocument): boolean {
  return (
    isJsonObject(root.schema) &&
    Object.keys(root.schema).some(keyword => isAppliedKeyword(root, keyword))
  );
}
