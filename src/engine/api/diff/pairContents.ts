import { getLastToken } from '../../pointer/splitPointer';
import type { Sides } from '../../schema/comparison/sides';
import { matchesRange, normalizeMediaType } from '../mediaTypes';
import type { Content } from '../types';
import { pairItems } from './pairItems';

/** The media type with its parameters, which only the member's name in `content` has. */
export function getDeclaredMediaType({ pointer, mediaType }: Content): string {
  const name = getLastToken(pointer);
  if (normalizeMediaType(name) !== mediaType) {
    return mediaType;
  }
  const parameters = name.toLowerCase().replace(/[\s"]/g, '').split(';').slice(1);
  return [mediaType, ...parameters.filter(Boolean).sort()].join('; ');
}

/** True for a wildcard, and for `application/json` against `application/problem+json` (RFC 6839). */
export function includesMediaType(general: string, specific: string): boolean {
  return matchesRange(general, specific) || general === specific.replace(/\/.*\+/, '/');
}

function areRelated({ mediaType: left }: Content, { mediaType: right }: Content): boolean {
  return includesMediaType(left, right) || includesMediaType(right, left);
}

/** Pairs equal media types, and then those of which one includes the other. */
export function pairContents(contents: Sides<Content[]>): Sides<Content | null>[] {
  const pairs = pairItems(contents, getDeclaredMediaType, ({ mediaType }) => mediaType);
  const addedContents = pairs.flatMap(({ baseline, candidate }) =>
    baseline === null && candidate !== null ? [candidate] : [],
  );
  const renamedPairs = pairs.map(({ baseline, candidate }) => ({
    baseline,
    candidate:
      candidate ??
      addedContents.find(added => baseline !== null && areRelated(baseline, added)) ??
      null,
  }));
  const isRenamed = (content: Content | null): boolean =>
    renamedPairs.some(({ baseline, candidate }) => baseline !== null && candidate === content);
  return renamedPairs.filter(
    ({ baseline, candidate }) => baseline !== null || !isRenamed(candidate),
  );
}
