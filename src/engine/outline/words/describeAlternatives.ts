import { joinWords } from '../../diff/rows/words/phrases';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { uniteDomains } from '../findValueDomain';
import { resolveSchema } from '../resolveSchema';
import { describeDomain, describeSchema, type FieldWording } from './describeSchema';

/** Matches the "or" between two types, and not the one in "array of (string or null)". */
const TYPE_SEPARATOR = / or (?![^(]*\))/;

/** Words what holds for a value that passes all the nodes of one of `nodeLists`, which is not empty. */
export function describeAlternatives(
  document: SchemaDocument,
  nodeLists: SchemaNode[][],
  isRequired: boolean,
): FieldWording {
  const schemas = nodeLists.map(nodes => resolveSchema(document, nodes));
  const wordings = schemas.map(schema => describeSchema(document, schema, isRequired));
  if (wordings.length === 1) {
    return wordings[0];
  }
  const domain = describeDomain(uniteDomains(schemas));
  const typeTexts = new Set(wordings.flatMap(({ typeText }) => typeText.split(TYPE_SEPARATOR)));
  return {
    ...wordings[0],
    ...domain,
    typeText: (domain.allowedValues?.length ?? 0) > 1 ? 'enum' : joinWords([...typeTexts], 'or'),
    constraints: wordings[0].constraints.filter(text =>
      wordings.every(({ constraints }) => constraints.includes(text)),
    ),
    isDeprecated: wordings.every(({ isDeprecated }) => isDeprecated),
  };
}
