import type { SchemaPairReference } from '../../models/schema';
import { defineQuery } from '../core/queries';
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
