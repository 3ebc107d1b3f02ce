import type { JsonObject, JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax } from '../document/SchemaNode';

function listNames(value: JsonValue | undefined): string[] {
  if (Array.isArray(value)) {
    return value.filter(item => typeof item === 'string');
  }
  return value !== undefined && isJsonObject(value) ? Object.keys(value) : [];
}

/** The property names that the document spells out, in any of its subschemas. */
export function listDeclaredNames({ nodes }: SchemaDocument): string[] {
  return nodes.flatMap(node =>
    Object.keys(node.schema as JsonObject)
      .filter(keyword => getKeywordSyntax(node, keyword)?.holdsPropertyNames)
      .flatMap(keyword => listNames(getKeywordValue(node, keyword))),
  );
}
