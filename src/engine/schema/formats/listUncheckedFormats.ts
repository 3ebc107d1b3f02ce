import type { SchemaDocument } from '../document/createSchemaDocument';
import { listKeywordValues } from '../query/keywordValues';
import type { SchemaOptions } from '../types';
import { CHECKED_FORMATS } from './checkedFormats';

/** Lists the distinct formats of `document` that the profile accepts without checking them. */
export function listUncheckedFormats(
  document: SchemaDocument,
  { profile, checksFormats }: SchemaOptions,
): string[] {
  const formats = profile === 'full' ? listKeywordValues(document.nodes, 'format') : [];
  return Array.from(new Set(formats))
    .filter(format => typeof format === 'string')
    .filter(format => !(checksFormats && CHECKED_FORMATS.has(format)));
}
