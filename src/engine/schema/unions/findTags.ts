import type { JsonValue } from '../../json/types';
import { isComposite } from '../../json/values/isComposite';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { ChildKey } from '../evaluation/types';
import type { Alternative } from './listAlternatives';
import { listInnerLocations, type Location } from './listInnerLocations';

/** A recursive schema has endless locations. The search goes breadth first and stops here. */
const MAX_SEARCHED_SCHEMA_COUNT = 1000;
const MAX_TAG_DEPTH = 4;
const MAX_TAG_COUNT = 8;

/**
 * A location in the instance that the alternatives of a union restrict to listed values, with no
 * value that all of them list.
 */
export type Tag = {
  path: ChildKey[];
  /** The alternatives that restrict the location. */
  valuesByAlternative: Map<Alternative, JsonValue[]>;
  alternativesByValue: Map<JsonValue, Alternative[]>;
  /**
   * True when a nested union lists a value that another branch lists too, as many events of a
   * webhook have the action "created". The tag then tells only the inner branches apart.
   */
  isInner: boolean;
};

function convertToTag({ path, descriptions }: Location): Tag | null {
  const valuesByAlternative = new Map<Alternative, JsonValue[]>();
  const alternativesByValue = new Map<JsonValue, Alternative[]>();
  descriptions.forEach(({ allowedValues }, alternative) => {
    if (allowedValues !== null && !allowedValues.some(isComposite)) {
      valuesByAlternative.set(alternative, allowedValues);
      new Set(allowedValues).forEach(value => {
        const listing = alternativesByValue.get(value) ?? [];
        listing.push(alternative);
        alternativesByValue.set(value, listing);
      });
    }
  });
  const listings = Array.from(alternativesByValue.values());
  if (listings.length === 0 || listings.some(({ length }) => length === valuesByAlternative.size)) {
    return null;
  }
  const isInner = listings.some(
    listing =>
      listing.some(({ choices }) => choices.size > 0) &&
      listing.some(({ branchIndex }) => branchIndex !== listing[0].branchIndex),
  );
  return { path, valuesByAlternative, alternativesByValue, isInner };
}

/** The number of alternatives that one value of the tag can leave undecided. */
function measureAmbiguity(tag: Tag, alternativeCount: number): number {
  const largestListing = Array.from(tag.alternativesByValue.values()).reduce(
    (length, listing) => Math.max(length, listing.length),
    0,
  );
  return largestListing + alternativeCount - tag.valuesByAlternative.size;
}

/** Returns the tags of a union, starting with the one that best tells its alternatives apart. */
export function findTags(document: SchemaDocument, alternatives: Alternative[]): Tag[] {
  const found: { tag: Tag; ambiguity: number; order: number }[] = [];
  const queue: Location[] = [
    {
      path: [],
      descriptions: new Map(alternatives.map(alternative => [alternative, alternative])),
    },
  ];
  let searchedCount = 0;
  for (const outerLocation of queue) {
    for (const location of listInnerLocations(document, outerLocation)) {
      searchedCount += location.descriptions.size;
      const tag = convertToTag(location);
      if (tag !== null) {
        const ambiguity = measureAmbiguity(tag, alternatives.length);
        found.push({ tag, ambiguity, order: found.length });
      } else if (location.path.length < MAX_TAG_DEPTH) {
        queue.push(location);
      }
    }
    const hasExactTag = found.some(({ ambiguity }) => ambiguity === 1);
    if (hasExactTag || searchedCount > MAX_SEARCHED_SCHEMA_COUNT) {
      break;
    }
  }
  return found
    .sort(
      (left, right) =>
        left.ambiguity - right.ambiguity ||
        left.tag.alternativesByValue.size - right.tag.alternativesByValue.size ||
        left.order - right.order,
    )
    .slice(0, MAX_TAG_COUNT)
    .map(({ tag }) => tag);
}
