import {
  listSchemaPointers,
  MESSAGE_KINDS,
  type LoadedDescription,
} from '../../api/loadDescription';
import { listReachable } from '../../collections';
import { getParentPointer } from '../../pointer/splitPointer';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import { getNodePointer } from '../../schema/document/SchemaNode';
import { listAppliedSubschemas } from '../../schema/query/subschemas';
import type { DiffRow } from '../rows/types';

/** The pointers of the subschemas that the operations which fail closed reach. */
function findUncheckedPointers(loaded: LoadedDescription): Set<string> {
  const operations = loaded.description.operations.filter(
    operation => loaded.listFaults(operation).length > 0,
  );
  const nodes = MESSAGE_KINDS.flatMap(messageKind => {
    const { document, findEntry } = loaded.getSchemas(messageKind);
    const entries = operations
      .flatMap(operation => listSchemaPointers(operation, messageKind))
      .flatMap(pointer => findEntry(pointer) ?? []);
    return listReachable(entries, node => listAppliedSubschemas(document, node));
  });
  return new Set(nodes.map(getNodePointer));
}

function isWithin(pointers: Set<string>, pointer: string): boolean {
  return pointer !== '' && (pointers.has(pointer) || isWithin(pointers, getParentPointer(pointer)));
}

/** The test is true for a schema row that an operation which fails closed reaches too. */
export function createUncheckedUseTest(
  descriptions: Sides<LoadedDescription>,
): (row: DiffRow) => boolean {
  const pointers = mapSides(descriptions, findUncheckedPointers);
  return row => SIDES.some(side => isWithin(pointers[side], row.sourcePointers[side]));
}
