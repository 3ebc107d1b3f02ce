import { getOrInsert, listReachable } from '../../collections';
import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { DISCRIMINATOR_KEYWORDS } from '../query/mappings';
import { UNION_KEYWORDS } from '../query/keywordValues';
import { findReferenceTarget, listSubschemas } from '../query/subschemas';
import { editReferencedParts, listInlineParts, listParts } from './parts';
import { replaceKeywords } from './replaceKeywords';

const CHOICE_KEYWORDS = [...UNION_KEYWORDS, ...DISCRIMINATOR_KEYWORDS];

/** Lists the subschemas that `owner` can choose, and those that these choose in turn. */
function listChoices(document: SchemaDocument, owner: SchemaNode): SchemaNode[] {
  const listOwnChoices = (node: SchemaNode): SchemaNode[] =>
    CHOICE_KEYWORDS.flatMap(keyword => listSubschemas(document, node, keyword));
  return listReachable(listOwnChoices(owner), choice =>
    listInlineParts(document, findReferenceTarget(document, choice) ?? choice).flatMap(
      listOwnChoices,
    ),
  );
}

function removeChoices(node: SchemaNode): void {
  replaceKeywords(node, Object.fromEntries(CHOICE_KEYWORDS.map(keyword => [keyword, undefined])));
}

/**
 * A subtype refers to the schema that chooses it. That reference gets a copy which chooses nothing,
 * so that no evaluation returns to where it started. `owners` are the schemas with a `mapping`.
 */
export function detachSubtypes(document: SchemaDocument, owners: SchemaNode[]): void {
  // The value of `mapping` identifies an owner, because its copies share it.
  const mappingsByPart = new Map<SchemaNode, Set<JsonValue | undefined>>();
  for (const owner of owners) {
    // With the innermost parts first, a reference that merely leads to a subtype needs no copy.
    for (const part of listParts(document, listChoices(document, owner)).reverse()) {
      getOrInsert(mappingsByPart, part, () => new Set()).add(getKeywordValue(owner, 'mapping'));
    }
  }
  mappingsByPart.forEach((mappings, part) => {
    const isOwner = (base: SchemaNode): boolean => mappings.has(getKeywordValue(base, 'mapping'));
    editReferencedParts(document, part, isOwner, removeChoices).forEach((copy, base) => {
      base.original ??= base;
      copy.original = base.original;
    });
  });
}
