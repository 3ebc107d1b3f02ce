import type { JsonObject } from '../json/types';
import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { getOtherSide, SIDES, type Sides } from '../schema/comparison/sides';
import type { Change } from '../schema/comparison/types';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import { getNodePointer } from '../schema/document/SchemaNode';

/** True when both sides write a keyword of the change, and only one side's draft applies it. */
export function dependsOnDraft(schemas: Sides<ComparedSchema>, { slots }: Change): boolean {
  return SIDES.some(side => {
    const { owner, keyword, value } = slots[side];
    const other = schemas[getOtherSide(side)].document.findNode(getNodePointer(owner));
    return (
      value !== undefined &&
      other !== null &&
      other.resource.draft !== owner.resource.draft &&
      (other.schema as JsonObject)[keyword] !== undefined &&
      getKeywordValue(other, keyword) === undefined
    );
  });
}
