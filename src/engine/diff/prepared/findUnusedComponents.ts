import {
  listSchemaPointers,
  MESSAGE_KINDS,
  type LoadedDescription,
} from '../../api/loadDescription';
import { listReachable } from '../../collections';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import { mapSides, SIDES, type Sides } from '../../schema/comparison/sides';
import { getNodePointer, isDefinition } from '../../schema/document/SchemaNode';
import { listAppliedSubschemas } from '../../schema/query/subschemas';
import type { MessageKind } from '../../schema/types';

export type ComponentPair = { name: string; schemaPointers: Sides<string> };

/** The components of the baseline that none of its operations reaches. */
export type UnusedComponents = {
  /** All that both sides can check. It is empty when none of them is edited. */
  comparable: ComponentPair[];
  /** The edited ones that fail closed on a side. */
  faulty: ComponentPair[];
  removed: { name: string; pointer: string }[];
};

function listUsedPointers(loaded: LoadedDescription, messageKind: MessageKind): string[] {
  const { document, findEntry } = loaded.getSchemas(messageKind);
  const entries = loaded.description.operations
    .flatMap(operation => listSchemaPointers(operation, messageKind))
    .flatMap(pointer => findEntry(pointer) ?? []);
  return listReachable(entries, node => listAppliedSubschemas(document, node))
    .filter(isDefinition)
    .map(getNodePointer);
}

export function findUnusedComponents(descriptions: Sides<LoadedDescription>): UnusedComponents {
  const { baseline, candidate } = descriptions;
  const usedPointers = new Set(MESSAGE_KINDS.flatMap(kind => listUsedPointers(baseline, kind)));
  const pairs: ComponentPair[] = [];
  const removed: UnusedComponents['removed'] = [];
  baseline.description.componentPointers.forEach((pointer, name) => {
    if (usedPointers.has(pointer)) {
      return;
    }
    const candidatePointer = candidate.description.componentPointers.get(name);
    if (candidatePointer === undefined) {
      removed.push({ name, pointer });
    } else {
      pairs.push({ name, schemaPointers: { baseline: pointer, candidate: candidatePointer } });
    }
  });

  function isEdited({ schemaPointers }: ComponentPair): boolean {
    const values = mapSides(
      schemaPointers,
      (pointer, side) => getValueAtPointer(descriptions[side].description.root, pointer) ?? null,
    );
    return !areValuesEqual(values.baseline, values.candidate);
  }

  const isFaulty = ({ schemaPointers }: ComponentPair): boolean =>
    SIDES.some(side =>
      MESSAGE_KINDS.some(
        kind => descriptions[side].listSchemaFaults(kind, schemaPointers[side]).length > 0,
      ),
    );
  const editedPairs = pairs.filter(isEdited);
  return {
    comparable: editedPairs.length > 0 ? pairs.filter(pair => !isFaulty(pair)) : [],
    faulty: editedPairs.filter(isFaulty),
    removed,
  };
}
