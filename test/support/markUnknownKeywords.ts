import { compileSchema } from '../../src/engine/schema/compileSchema';
import type { SchemaOptions } from '../../src/engine/schema/types';

/** The full profile, with every unknown keyword of the schemas marked as an annotation. */
export function markUnknownKeywords(schemaTexts: string[]): SchemaOptions {
  const keywords = schemaTexts
    .flatMap(text => compileSchema(text, { profile: 'full' }).unsupported)
    .filter(({ remedy }) => remedy === 'annotationKeyword')
    .map(({ keyword }) => keyword);
  return { profile: 'full', annotationKeywords: [...new Set(keywords)] };
}
