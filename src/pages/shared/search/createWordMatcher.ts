import { normalizeSearchText } from '../../../engine/search/normalizeSearchText';

/** Returns whether a text contains every word of `searchText`, in any order and letter case. */
export function createWordMatcher(searchText: string): (text: string) => boolean {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return text => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
}
