import { getOrInsert, listReachable } from '../../engine/collections';
import { getLastToken, isWithin } from '../../engine/pointer/splitPointer';
import type {
  SchemaDocument,
  SchemaReference,
} from '../../engine/schema/document/createSchemaDocument';
import { getComponentsPointer } from '../../engine/schema/document/listComponentPointers';
import { findMetaschema } from '../../engine/schema/document/findMetaschema';
import { getNodePointer } from '../../engine/schema/document/SchemaNode';
import { FormatError } from '../FormatError';

type LocatedReference = SchemaReference & { pointer: string };

function formatBrokenReference(pointer: string, reference: string): string {
  const cause = reference.startsWith('#')
    ? 'is not a schema in the description'
    : 'is outside the description and is never fetched';
  return `${getLastToken(pointer)} refers to ${reference}, which ${cause}.`;
}

/**
 * Lists `componentPointer` and the schemas that its text refers to at any depth, also by a
 * discriminator. A reference into a component reaches all of it. Throws FormatError.
 */
export function listReachedPointers(document: SchemaDocument, componentPointer: string): string[] {
  const componentsPointer = getComponentsPointer(document.root.resource.draft);
  const findComponent = (pointer: string): string | null =>
    pointer.startsWith(`${componentsPointer}/`)
      ? `${componentsPointer}/${pointer.slice(componentsPointer.length + 1).split('/')[0]}`
      : null;

  // The references outside the components share the key null.
  const referencesByComponent = new Map<string | null, LocatedReference[]>();
  for (const reference of document.references) {
    const pointer = getNodePointer(reference.node);
    getOrInsert(referencesByComponent, findComponent(pointer), () => []).push({
      ...reference,
      pointer,
    });
  }

  return listReachable([componentPointer], schemaPointer =>
    (referencesByComponent.get(findComponent(schemaPointer)) ?? [])
      .filter(({ pointer, value }) => isWithin(pointer, schemaPointer) && !findMetaschema(value))
      .map(({ target, value }) => {
        if (target === null) {
          throw new FormatError(formatBrokenReference(schemaPointer, value));
        }
        const targetPointer = getNodePointer(target);
        return findComponent(targetPointer) ?? targetPointer;
      }),
  );
}
