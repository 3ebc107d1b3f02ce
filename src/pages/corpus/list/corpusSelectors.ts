import { createSelector } from '@reduxjs/toolkit';
import { formatAddress } from '../../../models/formatAddress';
import { findOriginals, type Payload } from '../../../models/payload';
import { selectIsApiProject } from '../../../store/content/isApiQuery';
import type { RootState } from '../../../store/core/types';
import { selectStatusFinder } from '../../../store/payloads/selectStatusFinder';
import { selectCorpusFilter } from '../../../store/state/corpusSlice';
import { selectLoadedWorkspace } from '../../../store/workspace/workspaceQuery';
import { createMatchSelector } from '../../shared/search/createMatchSelector';

function selectPayloads(state: RootState): Payload[] {
  return selectLoadedWorkspace(state).payloads;
}

function formatSearchedName(payload: Payload, isApi: boolean): string {
  return isApi
    ? `${payload.fileName}\n${formatAddress(payload)} ${payload.exchange?.host ?? ''}`
    : payload.fileName;
}

export const selectPayloadMatches = createMatchSelector(
  'corpus',
  createSelector([selectPayloads, selectIsApiProject], (payloads, isApi) =>
    payloads.map(payload => ({
      payloadId: payload.id,
      name: formatSearchedName(payload, isApi),
      sha256: payload.sha256,
    })),
  ),
);

export const selectOriginals = createSelector([selectPayloads, selectIsApiProject], findOriginals);

const selectPayloadsByFilter = createSelector(
  [selectPayloads, selectCorpusFilter, selectStatusFinder, selectOriginals],
  (payloads, filter, findStatus, originals) => {
    switch (filter.kind) {
      case 'duplicate':
        return payloads.filter(payload => originals.has(payload));
      case 'payloads': {
        const payloadIds = new Set(filter.payloadIds);
        return payloads.filter(payload => payloadIds.has(payload.id));
      }
      default:
        return payloads.filter(payload => findStatus(payload).kind === filter.kind);
    }
  },
);

/** Without a filter, opening Corpus does not wait for every payload's status and duplicates. */
export function selectFilteredPayloads(state: RootState): Payload[] {
  return selectCorpusFilter(state).kind === 'all'
    ? selectPayloads(state)
    : selectPayloadsByFilter(state);
}

/** The rows of Corpus, under its filter and its search. */
export const selectListedPayloads = createSelector(
  [selectFilteredPayloads, selectPayloadMatches],
  (payloads, matches) =>
    matches === null ? payloads : payloads.filter(payload => matches.has(payload.id)),
);
