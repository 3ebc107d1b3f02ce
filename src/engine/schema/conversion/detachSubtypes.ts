import { getOrInsert, listReachable } from '../../collections';
import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { getNodePointer, type SchemaNode } from '../document/SchemaNode';
import { UNION_KEYWORDS } from '../query/keywordValues';
import { DISCRIMINATOR_KEYWORDS } from '../query/mappings';
import { findReferenceTarget, listSubschemas } from '../query/subschemas';
import { editReferencedParts, listInlineParts, listParts } from './parts';
import { replaceKeywords } from './replaceKeywords';

const CHOICE_KEYWORDS = [...UNION_KEYWORDS, ...DISCRIMINATOR_KEYWORDS];

/** A value of `mapping`. It identifies the schema that has it, because copies of that share it. */
type Mapping = JsonValue | undefined;

/** The subschemas that a schema chooses among, their parts, and the schemas that they refer to. */
type Choices = { parts: SchemaNode[]; targets: SchemaNode[] };

function findChoices(document: SchemaDocument, node: SchemaNode): Choices {
  const choices = listInlineParts(document, node).flatMap(part =>
    CHOICE_KEYWORDS.flatMap(keyword => listSubschemas(document, part, keyword)),
  );
  return {
    // With the innermost parts first, a reference that merely leads to a subtype needs no copy.
    parts: listParts(document, choices).reverse(),
    targets: choices.map(choice => findReferenceTarget(document, choice) ?? choice),
  };
}

/** Returns the mappings that lead to each owner, and to each schema that one can choose. */
function indexMappingsByChooser(
  owners: SchemaNode[],
  getChoices: (node: SchemaNode) => Choices,
): Map<SchemaNode, Set<Mapping>> {
  const mappingsByChooser = new Map<SchemaNode, Set<Mapping>>();
  for (const owner of owners) {
    for (const chooser of listReachable([owner], node => getChoices(node).targets)) {
      getOrInsert(mappingsByChooser, chooser, () => new Set()).add(
        getKeywordValue(owner, 'mapping'),
      );
    }
  }
  return mappingsByChooser;
}

function removeChoices(node: SchemaNode): void {
  replaceKeywords(node, Object.fromEntries(CHOICE_KEYWORDS.map(keyword => [keyword, undefined])));
}

/**
 * A subtype refers to the schema that chooses it. That reference gets a copy which chooses nothing,
 * so that no evaluation returns to where it started. `owners` are the schemas with a `mapping`.
 */
export function detachSubtypes(document: SchemaDocument, owners: SchemaNode[]): void {
  const choicesByNode = new Map<SchemaNode, Choices>();
  const getChoices = (node: SchemaNode): Choices =>
    getOrInsert(choicesByNode, node, () => findChoices(document, node));
  const copiesByKey = new Map<string, SchemaNode | undefined>();

  function detachReference(node: SchemaNode, mappings: Set<Mapping>): void {
    const target = findReferenceTarget(document, node);
    const isOwner = (part: SchemaNode): boolean => mappings.has(getKeywordValue(part, 'mapping'));
    const bases = listParts(document, target ? [target] : []);
    if (!bases.some(isOwner)) {
      return;
    }
    // The subtypes of one parent share its copy.
    const key = JSON.stringify(
      bases.map(base => [
        getNodePointer(base),
        isOwner(base) || getKeywordValue(base, 'mapping') === undefined,
      ]),
    );
    node.referenceTarget = getOrInsert(copiesByKey, key, () => {
      editReferencedParts(document, node, isOwner, removeChoices).forEach((copy, base) => {
        base.original ??= base;
        copy.original = base.original;
      });
      return node.referenceTarget;
    });
  }

  indexMappingsByChooser(owners, getChoices).forEach((mappings, chooser) =>
    getChoices(chooser).parts.forEach(part => detachReference(part, mappings)),
  );
}
