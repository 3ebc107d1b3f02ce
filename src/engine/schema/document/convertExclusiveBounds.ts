import { isJsonNumber } from '../../json/numbers/numbers';
import type { JsonObject } from '../../json/types';
import type { SchemaNode } from './SchemaNode';

const BOUND_KEYWORDS = [
  ['minimum', 'exclusiveMinimum'],
  ['maximum', 'exclusiveMaximum'],
];

/**
 * In draft-04, `exclusiveMinimum` is a boolean that modifies `minimum`. This gives such a node a
 * copy of its schema in the form of later drafts, so that nothing else has to know both forms.
 */
export function convertExclusiveBounds(node: SchemaNode): void {
  if (node.resource.draft !== 'draft-04') {
    return;
  }
  for (const [inclusiveKeyword, exclusiveKeyword] of BOUND_KEYWORDS) {
    const schema = node.schema as JsonObject;
    const [limit, isExclusive] = [schema[inclusiveKeyword], schema[exclusiveKeyword]];
    if (isExclusive === false || (isExclusive === true && isJsonNumber(limit))) {
      const converted = Object.fromEntries(Object.entries(schema));
      converted[exclusiveKeyword] = limit;
      delete converted[isExclusive ? inclusiveKeyword : exclusiveKeyword];
      node.schema = converted;
    }
  }
}
