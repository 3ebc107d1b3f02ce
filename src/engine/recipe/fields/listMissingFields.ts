import { MAX_FIELD_COUNT } from '../../fields/addPayloadsToSurvey';
import { appendToken } from '../../pointer/formatPointer';
import { createPatternCompiler } from '../../schema/createPatternCompiler';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listChildSchemas } from '../../schema/query/childSchemas';
import { listPossibleSchemas } from '../../schema/query/inPlaceSchemas';
import { listDeclaredTypes, listNames } from '../../schema/query/keywordValues';
import type { ChildKey } from '../../schema/types';
import { WILDCARD } from '../../wildcards/listMatches';
import { isScalarField } from './isScalarField';
import type { FieldSummary, MissingField, MissingFieldList } from './types';

/** Bounds a recursive schema: the levels that are listed below a field that payloads have. */
const MAX_UNSEEN_DEPTH = 3;

type Location = {
  document: SchemaDocument;
  pointer: string;
  nodes: SchemaNode[];
  remainingDepth: number;
};

/** A step can turn a scalar into an object, as when `/name` splits into `/name/first`. */
function getRemainingDepth(field: FieldSummary): number {
  return isScalarField(field) ? 1 : MAX_UNSEEN_DEPTH;
}

/** Lists the members that `documents` declare and that `fields` lack, breadth first. */
export function listMissingFields(
  documents: SchemaDocument[],
  fields: FieldSummary[],
): MissingFieldList {
  const fieldsByPointer = new Map(fields.map(field => [field.pointer, field]));
  const missingFields = new Map<string, MissingField>();
  const compilePattern = createPatternCompiler();

  function getChild(
    { document, pointer, nodes, remainingDepth }: Location,
    key: ChildKey,
  ): Location {
    const childPointer = appendToken(pointer, typeof key === 'number' ? WILDCARD : key);
    const field = fieldsByPointer.get(childPointer);
    const children = nodes.flatMap(node =>
      listChildSchemas({ document, compilePattern }, node, key),
    );
    return {
      document,
      pointer: childPointer,
      nodes: listPossibleSchemas(document, children),
      remainingDepth: field ? getRemainingDepth(field) : remainingDepth - 1,
    };
  }

  const queue = documents.map((document): Location => {
    const nodes = listPossibleSchemas(document, [document.root]);
    return { document, pointer: '', nodes, remainingDepth: MAX_UNSEEN_DEPTH };
  });
  for (let index = 0; index < queue.length && missingFields.size <= MAX_FIELD_COUNT; index++) {
    const parent = queue[index];
    const parentCount = fieldsByPointer.get(parent.pointer)?.valueCount ?? 0;
    const requiredNames = listNames(parent.nodes, 'required');
    for (const name of new Set(listNames(parent.nodes, 'properties').concat(requiredNames))) {
      const child = getChild(parent, name);
      const valueCount = fieldsByPointer.get(child.pointer)?.valueCount ?? 0;
      if ((valueCount === 0 || valueCount < parentCount) && !missingFields.has(child.pointer)) {
        missingFields.set(child.pointer, {
          pointer: child.pointer,
          typeNames: listDeclaredTypes(child.nodes),
          isRequired: requiredNames.includes(name),
          isNeverSeen: valueCount === 0,
        });
      }
      if (child.remainingDepth > 0) {
        queue.push(child);
      }
    }
    // A step creates objects but no arrays, so it can only write into items that exist.
    if (fieldsByPointer.has(appendToken(parent.pointer, WILDCARD))) {
      queue.push(getChild(parent, 0));
    }
  }
  return {
    missingFields: Array.from(missingFields.values()).slice(0, MAX_FIELD_COUNT),
    isTruncated: missingFields.size > MAX_FIELD_COUNT,
  };
}
