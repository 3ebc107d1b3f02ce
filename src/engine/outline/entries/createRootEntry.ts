import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { findDefinitionName, getNodePointer } from '../../schema/document/SchemaNode';
import { getSourceSchema } from '../getSourceSchema';
import { linkEntry, type GroupEntry, type SchemaEntry } from './OutlineEntry';

/** The top of a plain schema's outline. Its definitions follow its fields, in a group. */
export function createRootEntry(document: SchemaDocument): SchemaEntry {
  const root: SchemaEntry = {
    key: '',
    parent: null,
    kind: 'root',
    name: 'Whole payload',
    document,
    nodes: [document.root],
    pathStep: '',
  };
  const group: GroupEntry = {
    ...linkEntry(root, 'definitions'),
    kind: 'group',
    name: 'Definitions',
    pointer: null,
    listChildren: () => Array.from(definitions.values()),
  };
  const definitions = new Map<string, SchemaEntry>();
  for (const node of document.nodes) {
    const name = findDefinitionName(node);
    const pointer = name === null ? '' : getNodePointer(node);
    // A conversion appends copies of a node, and a referenced metaschema has its own definitions.
    if (name !== null && !definitions.has(pointer) && getSourceSchema(document, node)) {
      const entry = { ...linkEntry(group, pointer), name, document, nodes: [node], pathStep: '' };
      definitions.set(pointer, { ...entry, kind: 'definition' });
    }
  }
  root.extraChildren = definitions.size > 0 ? [group] : [];
  return root;
}
