import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { TreeMatches } from '../../../engine/payloadTree/searchPayloadTree';
import { parseSearchQuery } from '../../../engine/search/parseSearchQuery';
import type { SearchQuery } from '../../../engine/search/types';
import type { KeyedText } from '../../../store/core/runTextTask';
import { treeMatchesQuery } from '../../../store/payloadTree/payloadTreeQueries';
import { type TrackedQuery, useTrackedQuery } from '../queries/useTrackedQuery';

export type TreeSearch = {
  searchText: string;
  query: SearchQuery;
  /** It stays `loading` while `searchText` is empty. */
  matches: TrackedQuery<TreeMatches>;
  matchedPointers: Set<string>;
  setSearchText(text: string): void;
};

/** Calls `showMatch` with the first match of each new search text, and not again after an edit. */
export function useTreeSearch(source: KeyedText, showMatch: (pointer: string) => void): TreeSearch {
  const [searchText, setSearchText] = useState('');
  const shownSearchTextRef = useRef('');
  const matches = useTrackedQuery(
    treeMatchesQuery,
    searchText === '' ? null : { source, searchText },
  );
  const pointers = matches.status === 'ready' ? matches.value.pointers : null;

  const showFirstMatch = useEffectEvent(showMatch);
  useEffect(() => {
    if (shownSearchTextRef.current !== searchText && (pointers !== null || searchText === '')) {
      shownSearchTextRef.current = searchText;
      if (pointers?.length) {
        showFirstMatch(pointers[0]);
      }
    }
  }, [pointers, searchText]);

  return {
    searchText,
    query: useMemo(() => parseSearchQuery(searchText), [searchText]),
    matches,
    matchedPointers: useMemo(() => new Set(pointers), [pointers]),
    setSearchText,
  };
}
