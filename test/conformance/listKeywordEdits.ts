import { createSchemaDocument } from '../../src/engine/schema/document/createSchemaDocument';
import { getNodePointer } from '../../src/engine/schema/document/SchemaNode';
import { DIALECTS_BY_DRAFT } from '../../src/engine/schema/keywords/dialects';

/** Sets `keyword` of the subschema at `pointer`. */
export type KeywordEdit = { pointer: string; keyword: string; value: unknown };

function listEditedValues(schema): Record<string, unknown[]> {
  const types = [schema.type ?? []].flat();
  const isNumeric = types.includes('number') || types.includes('integer');
  const isString = types.includes('string') && !schema.enum && schema.const === undefined;
  const isArray = types.includes('array');
  const required = schema.required ?? [];
  const optionalNames = Object.keys(schema.properties ?? {}).filter(
    name => !required.includes(name),
  );
  const omitEach = (values: unknown[]) =>
    values.length > 1 ? values.map(omitted => values.filter(value => value !== omitted)) : [];
  return {
    required: optionalNames.map(name => [...required, name]),
    type: schema.type === 'number' ? ['integer'] : omitEach(types),
    enum: isString ? [['first', 'second']] : omitEach(schema.enum ?? []),
    minimum: isNumeric ? [(schema.minimum ?? 0) + 1] : [],
    maximum: isNumeric ? [(schema.maximum ?? 101) - 1] : [],
    minLength: isString ? [(schema.minLength ?? 0) + 3] : [],
    maxLength: isString ? [(schema.maxLength ?? 41) - 1] : [],
    minItems: isArray ? [(schema.minItems ?? 0) + 1] : [],
    maxItems: isArray ? [(schema.maxItems ?? 4) - 1] : [],
    additionalProperties: schema.properties && schema.additionalProperties !== false ? [false] : [],
  };
}

/** Lists edits of one keyword that are meant to tighten, at every subschema of `rootSchema`. */
export function listKeywordEdits(rootSchema): KeywordEdit[] {
  return createSchemaDocument(rootSchema, DIALECTS_BY_DRAFT).nodes.flatMap(node =>
    Object.entries(listEditedValues(node.schema)).flatMap(([keyword, values]) =>
      values.map(value => ({ pointer: getNodePointer(node), keyword, value })),
    ),
  );
}
