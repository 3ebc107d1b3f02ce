import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { listConjuncts } from '../../schema/query/inPlaceSchemas';
import { UNION_KEYWORDS } from '../../schema/query/keywordValues';
import { listSubschemas } from '../../schema/query/subschemas';
import { TYPE_MASKS } from '../../schema/typeMasks';
import type { SchemaEntry } from '../entries/OutlineEntry';
import { findValueDomain, getPossibleTypeMask } from '../findValueDomain';
import { isNullSchema } from '../resolveSchema';
import { listNullHolders } from './editTargets';
import { getListedValues, setListedValues, setTypeNames } from './typeAndValueKeywords';
import type { SchemaWriter } from './SchemaWriter';
import { findNullableKeyword, NULLABLE_KEYWORDS } from './spelling';

/** Lets null pass the `type` and the listed values of `node` itself. */
function addNullToKeywords(writer: SchemaWriter, node: SchemaNode): void {
  const nullableKeyword = findNullableKeyword(node);
  const typeNames = writer.listItems(node, 'type');
  const values = getListedValues(writer, node);
  if (nullableKeyword !== null) {
    writer.setKeyword(node, nullableKeyword, true);
  } else if (typeNames.length > 0 && !typeNames.includes('null')) {
    setTypeNames(writer, node, [...typeNames, 'null']);
  }
  // OpenAPI 3.0.3 expects null in `enum` too.
  if (values !== null && !values.includes(null)) {
    setListedValues(writer, node, [...values, null]);
  }
}

/** Keeps null allowed after `node` got a new keyword, unless a union around it already does. */
export function keepNull(writer: SchemaWriter, entry: SchemaEntry, node: SchemaNode): void {
  const pointers = listConjuncts(entry.document, entry.nodes).map(getNodePointer);
  if (pointers.includes(getNodePointer(node))) {
    addNullToKeywords(writer, node);
  }
}

/** Changes only the entry's own schemas, so that a definition does not become nullable everywhere. */
export function allowNull(writer: SchemaWriter, { document, nodes }: SchemaEntry): void {
  const rejectsNull = (node: SchemaNode): boolean =>
    (getPossibleTypeMask(findValueDomain(document, [node])) & TYPE_MASKS.null) === 0;

  function allowNullIn(node: SchemaNode): void {
    if (findNullableKeyword(node) === null) {
      for (const keyword of UNION_KEYWORDS) {
        const branches = listSubschemas(document, node, keyword);
        if (branches.length > 0 && branches.every(rejectsNull)) {
          writer.setKeyword(node, keyword, [...writer.listItems(node, keyword), { type: 'null' }]);
        }
      }
      if (listSubschemas(document, node, '$ref').some(rejectsNull)) {
        writer.moveReference(node, 'anyOf', [{ type: 'null' }]);
      }
      listSubschemas(document, node, 'allOf').filter(rejectsNull).forEach(allowNullIn);
    }
    addNullToKeywords(writer, node);
  }

  nodes.filter(rejectsNull).forEach(allowNullIn);
}

export function rejectNull(writer: SchemaWriter, entry: SchemaEntry): void {
  const { document } = entry;
  for (const node of listNullHolders(entry)) {
    const typeNames = writer.listItems(node, 'type');
    const values = getListedValues(writer, node);
    if (typeNames.includes('null')) {
      setTypeNames(
        writer,
        node,
        typeNames.filter(name => name !== 'null'),
      );
    }
    if (values?.includes(null)) {
      setListedValues(
        writer,
        node,
        values.filter(value => value !== null),
      );
    }
    NULLABLE_KEYWORDS.filter(keyword => writer.getKeyword(node, keyword) === true).forEach(
      keyword => writer.setKeyword(node, keyword, undefined),
    );
    for (const keyword of UNION_KEYWORDS) {
      const branches = listSubschemas(document, node, keyword);
      const items = writer.listItems(node, keyword);
      const keptItems = items.filter(
        (_, index) => !branches[index] || !isNullSchema(document, branches[index]),
      );
      if (keptItems.length < items.length) {
        writer.setKeyword(node, keyword, keptItems);
      }
    }
  }
}
