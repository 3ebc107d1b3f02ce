import { type ApiOutline, outlineDescription } from '../engine/api/outlineDescription';
import type { SchemaSide } from '../engine/schema/types';
import { defineSchemaTask } from './defineSchemaTask';

/** Returns null when the side is not a description. */
export const outlineSide = defineSchemaTask(
  (pair, input: { side: SchemaSide }): ApiOutline | null => {
    const side = pair.getSide(input.side);
    return side.kind === 'description' ? outlineDescription(side) : null;
  },
);
