import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';

/** The keywords whose member names, or whose items, are property names. */
const NAMING_KEYWORDS = [
  'properties',
  'required',
  'dependentRequired',
  'dependentSchemas',
  'dependencies',
];

function listNames(value: JsonValue | undefined): string[] {
  if (Array.isArray(value)) {
    return value.filter(item => typeof item === 'string');
  }
  return value !== undefined && isJsonObject(value) ? Object.keys(value) : [];
}

/** The property names that the document spells out, in any of its subschemas. */
export function listDeclaredNames({ nodes }: SchemaDocument): string[] {
  return nodes.flatMap(node =>
    NAMING_KEYWORDS.flatMap(keyword => listNames(getKeywordValue(node, keyword))),
  );
}
