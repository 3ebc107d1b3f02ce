import type { JsonObject } from '../json/types';
import { stringifyJson } from '../json/values/stringifyJson';
import type { ComparedSchema } from '../schema/comparison/createComparedSchema';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import { formatMetaschemaUri, ignoresReferenceSiblings } from '../schema/document/drafts';
import { getKeywordValue } from '../schema/document/getKeywordValue';
import { getKeywordPointer, isAppliedKeyword } from '../schema/document/SchemaNode';
import type { SchemaSide } from '../schema/types';
import type { DiffEntry } from './types';
const APPLYING_DRAFT_URI = formatMetaschemaUri('2019-09');

/** Lists the pointers of the keywords that would assert something without the `$ref` beside them. */
function listIgnoredPointers({ document }: ComparedSchema): string[] {
  // Only the root's draft is replaced below, so a resource with another draft is left out.
  return document.references
    .filter(
      ({ node }) =>
        node.resource.draft === document.root.resource.draft &&
        ignoresReferenceSiblings(node.resource.draft),
    )
    .flatMap(({ node }) =>
      Object.keys(node.schema as JsonObject)
        .filter(
          keyword =>
            isAppliedKeyword(node, keyword) && getKeywordValue(node, keyword) === undefined,
        )
        .map(keyword => getKeywordPointer(node, keyword)),
    );
}

/**
 * Before 2019-09, a keyword beside `$ref` is ignored, but some validators apply it. This compares the
 * schemas as those read them, and lists the changes in such keywords, which change no verdict here.
 */
export function listIgnoredEntries(
  schemas: Sides<ComparedSchema>,
  diffTexts: (texts: Sides<string>) => DiffEntry[],
): DiffEntry[] {
  const ignoredPointers = mapSides(schemas, listIgnoredPointers);
  if (SIDES.every(side => ignoredPointers[side].length === 0)) {
    return [];
  }
  const texts = mapSides(schemas, ({ rootValue }, side) =>
    stringifyJson(
      ignoredPointers[side].length === 0
        ? rootValue
        : { ...(rootValue as JsonObject), $schema: APPLYING_DRAFT_URI },
    ),
  );
  const isIgnored = ({ sourcePointers }: DiffEntry, side: SchemaSide): boolean =>
    ignoredPointers[side].some(pointer => `${sourcePointers[side]}/`.startsWith(`${pointer}/`));
  return diffTexts(texts)
    .filter(entry => entry.failClosedSide === null && SIDES.some(side => isIgnored(entry, side)))
    .map(entry => ({ ...entry, direction: 'change', isIgnored: true }));
}
