import { formatMember } from '../../diff/rows/words/formatField';
import type { JsonObject } from '../../json/types';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { isOpenApiDraft } from '../../schema/document/drafts';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listDeclaredSchemas } from '../../schema/query/childSchemas';
import { listKeywordValues, listNames } from '../../schema/query/keywordValues';
import { getSourceSchema } from '../getSourceSchema';
import { getEntrySchema, linkEntry, type OutlineEntry, type SchemaEntry } from './OutlineEntry';

/** Includes the `readOnly` and `writeOnly` names, which OpenAPI's conversion leaves out. */
export function listRequiredNames(document: SchemaDocument, parts: SchemaNode[]): string[] {
  return parts.flatMap(part => {
    if (listKeywordValues([part], 'required').length === 0) {
      return [];
    }
    const isConverted = isOpenApiDraft(part.resource.draft);
    const schema = isConverted ? (getSourceSchema(document, part) as JsonObject) : part.schema;
    return listNames([{ ...part, schema }], 'required');
  });
}

/** Lists the parts of the schemas that `entry` is a branch or a condition of. */
export function listEnclosingParts(entry: OutlineEntry | null): SchemaNode[] {
  const isInPlace = entry?.kind === 'branch' || entry?.kind === 'condition';
  return isInPlace ? (entry.ownerParts?.concat(listEnclosingParts(entry.parent)) ?? []) : [];
}

/** Lists the members that `owner` declares or requires, as children of `parent`. */
export function listFields(parent: SchemaEntry, owner: SchemaEntry): SchemaEntry[] {
  const { document } = owner;
  const { parts } = getEntrySchema(owner);
  const ownNames = listRequiredNames(document, parts);
  const requiredNames = new Set(
    ownNames.concat(listRequiredNames(document, listEnclosingParts(owner))),
  );
  const names = new Set(listNames(parts, 'properties').concat(ownNames));
  return Array.from(names, name => ({
    ...linkEntry(parent, `.${name}`),
    kind: 'field',
    name,
    document,
    nodes: listDeclaredSchemas(document, parts, name),
    pathStep: formatMember(name),
    isRequired: requiredNames.has(name),
    ownerParts: parts,
  }));
}
