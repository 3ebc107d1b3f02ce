import type { JsonObject } from '../../json/types';
import { isWithin } from '../../pointer/splitPointer';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { listDeclaredSchemas } from '../../schema/query/childSchemas';
import { listDeclaredTypes, UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import { listRequiredNames } from '../entries/listFields';
import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';
import { BOUND_KEYWORDS, type Measure } from '../findBounds';
import { isNullSchema } from '../resolveSchema';

// These functions say where each edit is written: where its keyword is, and otherwise in the entry's
// own schema. The sheet reports shared definitions from the same lists.

export function listHolders(parts: SchemaNode[], keywords: string[]): SchemaNode[] {
  return parts.filter(part => keywords.some(name => getKeywordValue(part, name) !== undefined));
}

/** Lists the parts that are written in the entry's own schema, and not behind a reference. */
function listLocalParts(entry: SchemaEntry): SchemaNode[] {
  const entryPointer = getNodePointer(entry.nodes[0]);
  return getEntrySchema(entry).parts.filter(part => isWithin(getNodePointer(part), entryPointer));
}

/** Returns the schema that gets a keyword which no part has. */
function getLocalTarget(entry: SchemaEntry): SchemaNode {
  return listHolders(listLocalParts(entry), ['type'])[0] ?? entry.nodes[0];
}

function listHoldersOrLocal(entry: SchemaEntry, holders: SchemaNode[]): SchemaNode[] {
  return holders.length > 0 ? holders : [getLocalTarget(entry)];
}

export function listTypeTargets(entry: SchemaEntry): SchemaNode[] {
  return listHoldersOrLocal(entry, listHolders(getEntrySchema(entry).parts, ['type']));
}

/** Returns the keyword of a union whose branches are the listed values of `entry`, if `part` has one. */
export function findValueUnionKeyword(entry: SchemaEntry, part: SchemaNode): string | undefined {
  const { document } = entry;
  const countChoices = (keyword: string): number =>
    listSubschemas(document, part, keyword).filter(node => !isNullSchema(document, node)).length;
  return UNION_KEYWORDS.find(keyword => countChoices(keyword) > 1);
}

export function listValueTargets(entry: SchemaEntry): SchemaNode[] {
  const { parts } = getEntrySchema(entry);
  const holders = listHolders(parts, ['enum', 'const']);
  return listHoldersOrLocal(
    entry,
    holders.length > 0
      ? holders
      : parts.filter(part => findValueUnionKeyword(entry, part) !== undefined),
  );
}

/** A new bound joins the opposite one. */
export function listBoundTargets(entry: SchemaEntry, measure: Measure): SchemaNode[] {
  const keywords = Object.values(BOUND_KEYWORDS[measure]).flat();
  return listHoldersOrLocal(entry, listHolders(getEntrySchema(entry).parts, keywords));
}

/** Lists the parts that spell out that null is allowed. */
export function listNullHolders(entry: SchemaEntry): SchemaNode[] {
  const { document } = entry;
  return getEntrySchema(entry).parts.filter(
    part =>
      listDeclaredTypes([part]).includes('null') ||
      [getKeywordValue(part, 'enum')].flat().includes(null) ||
      UNION_KEYWORDS.some(keyword =>
        listSubschemas(document, part, keyword).some(branch => isNullSchema(document, branch)),
      ),
  );
}

export function listDeclaringParts({ document, ownerParts = [], name }: SchemaEntry): SchemaNode[] {
  return ownerParts.filter(part => listDeclaredSchemas(document, [part], name).length > 0);
}

export function listRequiringParts({ document, ownerParts = [], name }: SchemaEntry): SchemaNode[] {
  return ownerParts.filter(part => listRequiredNames(document, [part]).includes(name));
}

/** A field becomes required where it is declared. */
export function listRequiredTargets(entry: SchemaEntry): SchemaNode[] {
  return entry.isRequired ? listRequiringParts(entry) : listDeclaringParts(entry).slice(0, 1);
}

/** Lists the parts that reject a field which they do not declare themselves. */
function listClosedParts(owner: SchemaEntry): SchemaNode[] {
  return listHolders(getEntrySchema(owner).parts, ['additionalProperties']).filter(
    ({ schema }) => (schema as JsonObject).additionalProperties === false,
  );
}

/** Returns the schema that declares a new field of `owner`. */
export function getFieldTarget(owner: SchemaEntry): SchemaNode {
  const { parts } = getEntrySchema(owner);
  return (
    listClosedParts(owner)[0] ??
    listHolders(listLocalParts(owner), ['properties'])[0] ??
    listHolders(parts, ['properties'])[0] ??
    listTypeTargets(owner)[0]
  );
}
