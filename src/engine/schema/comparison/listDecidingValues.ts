import { getOrInsert } from '../../collections';
import type { SchemaDocument } from '../document/createSchemaDocument';
import { getKeywordValue } from '../document/getKeywordValue';
import { getNodePointer, type SchemaNode } from '../document/SchemaNode';
import { acceptsType, describeSchemas, findPropertyValues } from '../query/describeSchemas';
import { findUnionKeyword, listNames } from '../query/keywordValues';
import { findReferenceTarget, listSubschemas } from '../query/subschemas';

const valuesByNode = new WeakMap<SchemaNode, string[]>();

/** Copies of a schema have its pointer. */
function getTargetPointer(document: SchemaDocument, node: SchemaNode): string {
  return getNodePointer(findReferenceTarget(document, node) ?? node);
}

/** Returns a test for a value with which the union alone leaves no branch but the mapped one. */
function createRedundancyTest(
  document: SchemaDocument,
  node: SchemaNode,
): (value: string, targetPointer: string) => boolean {
  const unionKeyword = findUnionKeyword(node);
  if (unionKeyword === undefined || getKeywordValue(node, 'defaultMapping') !== undefined) {
    return () => false;
  }
  const propertyName = getKeywordValue(node, 'propertyName') as string;
  const branches = listSubschemas(document, node, unionKeyword).map(branch => {
    const description = describeSchemas(document, [branch]);
    const values = acceptsType(description, 'object')
      ? findPropertyValues(document, description, propertyName)
      : [];
    return { pointer: getTargetPointer(document, branch), values };
  });
  return (value, targetPointer) =>
    branches.some(({ pointer }) => pointer === targetPointer) &&
    branches.every(
      ({ pointer, values }) => pointer === targetPointer || values?.includes(value) === false,
    );
}

/**
 * Lists the keys of the node's `mapping` that a diff concerns. It leaves out a value that the branches
 * tell apart themselves, and the name of a component that an explicit value selects: that name can
 * change without any sender noticing.
 */
export function listDecidingValues(document: SchemaDocument, node: SchemaNode): string[] {
  return getOrInsert(valuesByNode, node, () => {
    const isRedundant = createRedundancyTest(document, node);
    const getPointer = (value: string): string =>
      getTargetPointer(document, document.getSubschema(node, 'mapping', value));
    return listNames([node], 'mapping').filter(
      value => !node.aliasValues?.includes(value) && !isRedundant(value, getPointer(value)),
    );
  });
}
