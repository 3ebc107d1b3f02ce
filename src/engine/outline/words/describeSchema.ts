import type { JsonObject } from '../../json/types';
import { stringifyJson } from '../../json/values/stringifyJson';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { ALL_TYPES, listMaskTypeNames } from '../../schema/typeMasks';
import { clipText } from '../../text/clipText';
import { getPossibleTypeMask, type ValueDomain } from '../findValueDomain';
import type { ResolvedSchema } from '../resolveSchema';
import { formatType } from './formatType';
import { listConstraints } from './listConstraints';

const MAX_DESCRIPTION_LENGTH = 1000;

/** What a schema says about one field, as plain data. */
export type FieldWording = {
  /** Such as "date-time", "enum", "Customer or null", "array of Item" or "one of 3". */
  typeText: string;
  /** The JSON Schema types that are possible. Empty when all are, or none is. */
  typeNames: string[];
  isRequired: boolean;
  /** Such as "above 0" and "up to 32 characters". */
  constraints: string[];
  /** JSON texts. Null unless the schema lists every possible value. */
  allowedValues: string[] | null;
  description: string | null;
  isDeprecated: boolean;
};

export function describeDomain(
  domain: ValueDomain,
): Pick<FieldWording, 'typeNames' | 'allowedValues'> {
  const typeMask = domain.typeMask === ALL_TYPES ? getPossibleTypeMask(domain) : domain.typeMask;
  return {
    typeNames: typeMask === ALL_TYPES ? [] : listMaskTypeNames(typeMask),
    allowedValues: domain.values && domain.values.map(value => stringifyJson(value)),
  };
}

/** An annotation also counts beside a `$ref` that overrides its siblings: authors write it there. */
function findDescription(parts: SchemaNode[]): string | null {
  const text = parts
    .map(({ schema }) => (schema as JsonObject).description)
    .find((value): value is string => typeof value === 'string' && value.trim() !== '');
  return text === undefined ? null : clipText(text.trim(), MAX_DESCRIPTION_LENGTH);
}

export function describeSchema(
  document: SchemaDocument,
  schema: ResolvedSchema,
  isRequired: boolean,
): FieldWording {
  return {
    ...describeDomain(schema),
    typeText: formatType(document, schema),
    isRequired,
    constraints: listConstraints(schema),
    description: findDescription(schema.parts),
    isDeprecated: schema.parts.some(part => (part.schema as JsonObject).deprecated === true),
  };
}
