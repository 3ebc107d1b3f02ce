import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { SIDES, type Sides } from '../schema/comparison/sides';
import { isOpenApiDraft } from '../schema/document/drafts';

/** True for the schemas of two API descriptions, and for components that were picked from them. */
export function areDescriptions(schemas: Sides<ComparedSchema>): boolean {
  return SIDES.every(side => isOpenApiDraft(schemas[side].document.root.resource.draft));
}
