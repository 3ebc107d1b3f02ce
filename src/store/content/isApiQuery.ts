import { createSelector } from '@reduxjs/toolkit';
import type { SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
import type { RootState } from '../core/types';
import { selectLoadedWorkspace } from '../workspace/workspaceQuery';
import { findDescriptionShas } from './findDescriptionShas';

type SchemaShas = Pick<SchemaPairReference, 'baselineSha' | 'candidateSha'>;

/** Whether both texts are descriptions, which makes their project an API project. */
export const isApiQuery = defineQuery(
  'isApi',
  async ({ baselineSha, candidateSha }: SchemaShas, { extra }) => {
    const descriptionShas = await findDescriptionShas(extra, [baselineSha, candidateSha]);
    return descriptionShas.has(baselineSha) && descriptionShas.has(candidateSha);
  },
  { keepUnusedDataFor: Infinity },
);

/** `select` creates a selector, so it is called once for each pair of schemas. */
const selectEntrySelector = createSelector(
  [(state: RootState) => selectLoadedWorkspace(state).schemas],
  ({ baseline, candidate }) =>
    isApiQuery.select({ baselineSha: baseline.sha256, candidateSha: candidate.sha256 }),
);

/** For the open project. It is false until a page has read `isApiQuery`. */
export function selectIsApiProject(state: RootState): boolean {
  return selectEntrySelector(state)(state).data === true;
}
