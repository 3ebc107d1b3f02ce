import { MAX_VALUE_LENGTH } from '../../diff/rows/words/phrases';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import {
  getItemKeywords,
  listDeclaredKeys,
  listDeclaredSchemas,
} from '../../schema/query/childSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { findSubschema, listSubschemas } from '../../schema/query/subschemas';
import { clipText } from '../../text/clipText';
import { getEntrySchema, linkEntry, type SchemaEntry } from './OutlineEntry';

export const ITEM_STEP = '[]';

/** Lists the schemas of the items of `owner`, and of the members that it does not name. */
export function listUnnamedChildren(parent: SchemaEntry, owner: SchemaEntry): SchemaEntry[] {
  const { document } = owner;
  const { parts } = getEntrySchema(owner);
  const keys = listDeclaredKeys(parts);
  const indexes = keys.filter(key => typeof key === 'number');
  const patterns = listNames(parts, 'patternProperties');
  const hasNamedMembers = keys.length > indexes.length || patterns.length > 0;

  function createChild(
    step: string,
    pathStep: string,
    name: string,
    nodes: SchemaNode[],
  ): SchemaEntry {
    return { ...linkEntry(parent, step), kind: 'child', name, document, nodes, pathStep };
  }

  /** A boolean here only opens or closes the container, which its own row says. */
  function listSchemas(listKeywords: (part: SchemaNode) => string[]): SchemaNode[] {
    return parts
      .flatMap(part => listKeywords(part).flatMap(name => listSubschemas(document, part, name)))
      .filter(({ schema }) => typeof schema !== 'boolean');
  }

  return [
    ...patterns.map(source =>
      createChild(
        `pattern ${source}`,
        '.*',
        `Fields matching ${clipText(source, MAX_VALUE_LENGTH)}`,
        parts.flatMap(part => findSubschema(document, part, 'patternProperties', source) ?? []),
      ),
    ),
    createChild(
      '*',
      '.*',
      hasNamedMembers ? 'Any other field' : 'Each field',
      listSchemas(() => ['additionalProperties', 'unevaluatedProperties']),
    ),
    createChild(
      'names',
      '',
      'Field names',
      listSchemas(() => ['propertyNames']),
    ),
    ...indexes.map(index =>
      createChild(
        `[${index}]`,
        `[${index}]`,
        `Item ${index + 1}`,
        listDeclaredSchemas(document, parts, index),
      ),
    ),
    createChild(
      ITEM_STEP,
      ITEM_STEP,
      indexes.length > 0 ? 'Further items' : 'Each item',
      listSchemas(part => [getItemKeywords(part).restKeyword, 'unevaluatedItems']),
    ),
    ...listSchemas(() => ['contains']).map((node, index) =>
      createChild(`contains ${index}`, ITEM_STEP, 'Matching item', [node]),
    ),
  ].filter(({ nodes }) => nodes.length > 0);
}
