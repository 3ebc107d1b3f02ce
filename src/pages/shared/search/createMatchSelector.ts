import { createSelector } from '@reduxjs/toolkit';
import type { ContentMatch } from '../../../engine/search/types';
import type { RootState } from '../../../store/core/types';
import { type SearchedList, selectSearch } from '../../../store/state/searchSlice';
import { createWordMatcher } from './createWordMatcher';

// Fewer digits would match fingerprints by chance while the user types a number from a name.
const MIN_FINGERPRINT_PREFIX_LENGTH = 6;

/** `name` is the text that the row shows: its file name, and any call or operation. */
export type SearchedRow = { payloadId: string; name: string; sha256: string };

/** The matching rows by payload ID. A row that matches by name or fingerprint has no ContentMatch. */
export type RowMatches = ReadonlyMap<string, ContentMatch | null>;

function findNameMatches(rows: SearchedRow[], searchText: string): Set<SearchedRow> {
  const matchesWords = createWordMatcher(searchText);
  const prefix = searchText.toLowerCase();
  const canBeFingerprint = prefix.length >= MIN_FINGERPRINT_PREFIX_LENGTH;
  return new Set(
    rows.filter(
      row => matchesWords(row.name) || (canBeFingerprint && row.sha256.startsWith(prefix)),
    ),
  );
}

/** The selector gives the matches that are known so far, and null while nothing is searched for. */
export function createMatchSelector(
  list: SearchedList,
  selectRows: (state: RootState) => SearchedRow[],
): (state: RootState) => RowMatches | null {
  const selectText = (state: RootState): string => selectSearch(state, list).text.trim();
  const selectNameMatches = createSelector([selectRows, selectText], findNameMatches);
  const selectMatches = createSelector(
    [selectRows, selectNameMatches, (state: RootState) => selectSearch(state, list).matchesBySha],
    (rows, nameMatches, matchesBySha) => {
      const matches = new Map<string, ContentMatch | null>();
      for (const row of rows) {
        if (nameMatches.has(row)) {
          matches.set(row.payloadId, null);
        } else if (matchesBySha[row.sha256]) {
          matches.set(row.payloadId, matchesBySha[row.sha256]);
        }
      }
      return matches;
    },
  );
  return state => (selectText(state) === '' ? null : selectMatches(state));
}
