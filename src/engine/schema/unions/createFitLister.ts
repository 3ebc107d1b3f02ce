import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { readTagValue, type UnionTag } from './findTags';
import type { Alternative } from './listAlternatives';

/** Less than one member, because the members say more about the branch than a weak tag. */
const WEAK_TAG_PENALTY = 0.5;

export type Fit = { alternative: Alternative; declaredCount: number; tagPenalty: number };

/** Lists the alternatives that fit `instance` best, in their order. */
export type FitLister = (alternatives: Alternative[], instance: JsonValue) => Fit[];

type TagValues = (JsonValue | undefined)[];

// These two run for each alternative of each failing value, where a callback is slow on Hermes.

function countDeclaredMembers({ propertyNames }: Alternative, names: string[]): number {
  let declaredCount = 0;
  for (let index = 0; index < names.length; index++) {
    declaredCount += propertyNames.has(names[index]) ? 1 : 0;
  }
  return declaredCount;
}

function sumTagPenalties(alternative: Alternative, tags: UnionTag[], tagValues: TagValues): number {
  let penalty = 0;
  for (let index = 0; index < tags.length; index++) {
    const value = tagValues[index];
    const allowedValues = tags[index].valuesByBranch.get(alternative);
    if (value !== undefined && allowedValues !== undefined && !allowedValues.includes(value)) {
      penalty += tags[index].isWeak ? WEAK_TAG_PENALTY : 1;
    }
  }
  return penalty;
}

function haveSameItems<Item>(left: Item[], right: Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Each member that an alternative declares counts for it, and each tag that it rejects against it. */
function listBestFits(
  tags: UnionTag[],
  alternatives: Alternative[],
  names: string[],
  tagValues: TagValues,
): Fit[] {
  let bestFits: Fit[] = [];
  let bestScore = -Infinity;
  for (let index = 0; index < alternatives.length; index++) {
    const alternative = alternatives[index];
    const declaredCount = countDeclaredMembers(alternative, names);
    const tagPenalty = sumTagPenalties(alternative, tags, tagValues);
    const score = declaredCount - tagPenalty;
    if (score > bestScore) {
      bestFits = [{ alternative, declaredCount, tagPenalty }];
      bestScore = score;
    } else if (score === bestScore) {
      bestFits.push({ alternative, declaredCount, tagPenalty });
    }
  }
  return bestFits;
}

/** The items of an array tend to have the same names, so the fast path reuses its last result. */
export function createFitLister(tags: UnionTag[], usesFastPaths: boolean): FitLister {
  let last:
    { alternatives: Alternative[]; names: string[]; tagValues: TagValues; fits: Fit[] } | undefined;
  return (alternatives, instance) => {
    const names = isJsonObject(instance) ? Object.keys(instance) : [];
    const tagValues = tags.map(tag => readTagValue(instance, tag));
    if (
      !usesFastPaths ||
      last?.alternatives !== alternatives ||
      !haveSameItems(last.names, names) ||
      !haveSameItems(last.tagValues, tagValues)
    ) {
      last = {
        alternatives,
        names,
        tagValues,
        fits: listBestFits(tags, alternatives, names, tagValues),
      };
    }
    return last.fits;
  };
}
