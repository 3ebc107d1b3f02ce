import { getOrInsert } from '../collections';
import { createPatternCompiler, type PatternCompiler } from '../schema/createPatternCompiler';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listChildSchemas } from '../schema/query/childSchemas';
import { listPossibleSchemas } from '../schema/query/inPlaceSchemas';
import { listSubschemas } from '../schema/query/subschemas';

const compilersByDocument = new WeakMap<SchemaDocument, PatternCompiler>();

/**
 * Lists the subschemas that `parts` apply to the member `name` without naming it: those of
 * `patternProperties`, `additionalProperties` and `unevaluatedProperties`.
 */
export function listUnnamedSchemas(
  document: SchemaDocument,
  parts: SchemaNode[],
  name: string,
): SchemaNode[] {
  const compilePattern = getOrInsert(compilersByDocument, document, createPatternCompiler);
  const listOwnSchemas = (part: SchemaNode): SchemaNode[] =>
    listChildSchemas({ document, compilePattern }, part, name);
  const isEvaluated = (part: SchemaNode): boolean =>
    listPossibleSchemas(document, [part]).some(node => listOwnSchemas(node).length > 0);
  return parts.flatMap(part => [
    ...listOwnSchemas(part).filter(({ path }) => path[0] !== 'properties'),
    ...listSubschemas(document, part, 'unevaluatedProperties').filter(() => !isEvaluated(part)),
  ]);
}
