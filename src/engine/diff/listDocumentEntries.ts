import { areValuesEqual } from '../json/values/areValuesEqual';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import { getParentPointer } from '../pointer/splitPointer';
import { isUninterpretable, type ComparedSchema } from '../schema/comparison/createComparedSchema';
import { getOtherSide, mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { Change } from '../schema/comparison/types';
import type { SchemaSide, UnsupportedKeyword } from '../schema/types';
import { dependsOnDraft } from './dependsOnDraft';
import { getCategory } from './listGraphEntries';
import type { DiffEntry } from './types';

function createEntry(
  schemas: Sides<ComparedSchema>,
  location: Pick<UnsupportedKeyword, 'pointer' | 'keyword'>,
  failClosedSide: SchemaSide | null,
): DiffEntry {
  const pointer = getParentPointer(location.pointer);
  const values = mapSides(schemas, schema => getValueAtPointer(schema.rootValue, location.pointer));
  return {
    pointer,
    keyword: location.keyword,
    key: null,
    category: getCategory(location.keyword),
    direction: 'change',
    before: values.baseline,
    after: values.candidate,
    sourcePointers: mapSides(values, (value, side) => {
      const hasOwner = getValueAtPointer(schemas[side].rootValue, pointer) !== undefined;
      const fallbackPointer = hasOwner ? pointer : '';
      return value === undefined ? fallbackPointer : location.pointer;
    }),
    failClosedSide,
  };
}

function hasEqualValues({ before, after }: DiffEntry): boolean {
  return before !== undefined && after !== undefined && areValuesEqual(before, after);
}

/** While a side fails closed, the draft can be the reason. */
function isDraftChangeEffective(schemas: Sides<ComparedSchema>, changes: Change[]): boolean {
  const drafts = mapSides(schemas, schema => schema.document.root.resource.draft);
  return (
    drafts.baseline !== drafts.candidate &&
    (SIDES.some(side => schemas[side].unsupported.length > 0) ||
      changes.some(change => dependsOnDraft(schemas, change)))
  );
}

/**
 * Lists the changes that concern a whole document, by the pointer of their keyword: a draft under
 * which `changes` take effect, each keyword that makes only one side fail closed, and each edit of
 * an uninterpretable keyword.
 */
export function listDocumentEntries(
  schemas: Sides<ComparedSchema>,
  changes: Change[],
): Map<string, DiffEntry> {
  const entries = new Map<string, DiffEntry>();
  if (isDraftChangeEffective(schemas, changes)) {
    entries.set(
      '/$schema',
      createEntry(schemas, { pointer: '/$schema', keyword: '$schema' }, null),
    );
  }
  for (const side of SIDES) {
    const isOnlyFailingSide = schemas[getOtherSide(side)].unsupported.length === 0;
    schemas[side].unsupported.forEach(unsupported => {
      if (isOnlyFailingSide) {
        entries.set(unsupported.pointer, createEntry(schemas, unsupported, side));
      } else if (isUninterpretable(unsupported)) {
        const entry = createEntry(schemas, unsupported, null);
        if (!hasEqualValues(entry)) {
          entries.set(unsupported.pointer, entry);
        }
      }
    });
  }
  return entries;
}
