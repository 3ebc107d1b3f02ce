import { mapSides } from '../../schema/comparison/sides';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listDeclaredKeys } from '../../schema/query/childSchemas';
import { listPossibleSchemas } from '../../schema/query/inPlaceSchemas';
import { listNames } from '../../schema/query/keywordValues';
import type { ComparisonGraph } from '../compareRoots';
import type { SchemaChange } from '../rows/SchemaChange';
import { hashParts } from './hashParts';

/** These apply to the members or items that are not declared. */
const REST_KEYWORDS = [
  'additionalProperties',
  'unevaluatedProperties',
  'items',
  'additionalItems',
  'unevaluatedItems',
];

function hashDeclarations(document: SchemaDocument, node: SchemaNode): string[] {
  const nodes = listPossibleSchemas(document, [node]);
  return [
    ...listDeclaredKeys(nodes).map(key => hashParts(['key', String(key)])),
    ...listNames(nodes, 'patternProperties').map(pattern => hashParts(['pattern', pattern])),
  ];
}

/**
 * Lists the declarations that only the candidate has beside a changed rest keyword. Removing one
 * leaves no row, although the change then applies to that member or item too.
 */
export function listExemptions({ schemas }: ComparisonGraph, change: SchemaChange): string[] {
  if (!REST_KEYWORDS.includes(change.entry.keyword)) {
    return [];
  }
  return change.pairs.flatMap(({ nodes }) => {
    const hashes = mapSides(nodes, (node, side) => hashDeclarations(schemas[side].document, node));
    const baselineHashes = new Set(hashes.baseline);
    return hashes.candidate.filter(hash => !baselineHashes.has(hash));
  });
}
