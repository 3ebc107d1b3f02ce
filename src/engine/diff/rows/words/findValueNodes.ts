import { getParentPointer } from '../../../pointer/splitPointer';
import type { ComparedSchema } from '../../../schema/comparison/createComparedSchema';
import { mapSides, type Sides } from '../../../schema/comparison/sides';
import { ROOT_KEYWORD } from '../../../schema/document/keywordSyntax';
import { isSchema, type SchemaNode } from '../../../schema/document/SchemaNode';
import { findReferenceTarget } from '../../../schema/query/subschemas';
import type { SchemaChange } from '../SchemaChange';
import { isDiscriminatorEntry } from './describeDiscriminator';

/** Returns the subschema that each value of the change is or refers to, or null for another value. */
export function findValueNodes(
  { kind, entry, subschemas }: SchemaChange,
  schemas: Sides<ComparedSchema>,
): Sides<SchemaNode | null> {
  const { keyword, sourcePointers } = entry;
  return mapSides({ baseline: entry.before, candidate: entry.after }, (value, side) => {
    const { document } = schemas[side];
    const valueForm = document.root.resource.dialect[keyword]?.valueForm;
    if (value === undefined || kind === 'unsupported' || isDiscriminatorEntry(entry)) {
      return null;
    }
    if (valueForm?.isReference) {
      const owner = document.findNode(getParentPointer(sourcePointers[side]));
      return owner && findReferenceTarget(document, owner, keyword);
    }
    const holdsSubschemas = keyword === ROOT_KEYWORD || valueForm?.forEachSubschema !== undefined;
    if (!holdsSubschemas || !isSchema(value)) {
      return null;
    }
    // The subschemas of an added or removed `if` are those of its `then`.
    return subschemas && keyword !== 'if'
      ? subschemas[side]
      : document.findNode(sourcePointers[side]);
  });
}
