import type { UnsupportedKeyword } from '../../engine/schema/types';
import { findKeywordHazard, type KeywordHazard } from './findKeywordHazard';

/** `pointer` is the keyword's first use. */
export type UnknownKeyword = { keyword: string; pointer: string; hazard: KeywordHazard | null };

export function listUnknownKeywords(unsupported: UnsupportedKeyword[]): UnknownKeyword[] {
  const keywordsByName = new Map<string, UnknownKeyword>();
  for (const { keyword, pointer, remedy } of unsupported) {
    if (remedy === 'annotationKeyword' && !keywordsByName.has(keyword)) {
      keywordsByName.set(keyword, { keyword, pointer, hazard: findKeywordHazard(keyword) });
    }
  }
  return Array.from(keywordsByName.values());
}
