import type { SchemaDocument } from '../document/createSchemaDocument';
import { isOpenApiDraft } from '../document/drafts';
import type { MessageKind } from '../types';
import { addMappings } from './addMappings';
import { detachSubtypes } from './detachSubtypes';
import { excludeProperties } from './excludeProperties';

/**
 * Applies the rules of OpenAPI that depend on several schemas to the effective schemas. A rule that
 * depends on one schema object is the `convert` of its keyword.
 */
export function convertDocument(document: SchemaDocument, messageKinds: MessageKind[]): void {
  if (Array.from(document.resources.values()).some(({ draft }) => isOpenApiDraft(draft))) {
    detachSubtypes(document, addMappings(document));
    excludeProperties(document, messageKinds);
    document.linkReferences();
  }
}
