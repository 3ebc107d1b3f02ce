import { createSelector } from '@reduxjs/toolkit';
import { SCHEMA_SIDES } from '../../models/schema';
import { DEFAULT_SCHEMA_OPTIONS } from '../../models/schemaOptions';
import type { RootState } from '../core/types';
import { getOfferedOptions, mergeUnknownKeywords } from '../schemaImport/schemaOptionsOffer';
import { selectComparison } from '../state/comparisonSlice';

export const selectComparedKeywords = createSelector(
  [(state: RootState) => selectComparison(state).sides],
  sides =>
    mergeUnknownKeywords(
      SCHEMA_SIDES.flatMap(side => {
        const content = sides[side]?.content;
        return content?.status === 'ready' ? [content.summary] : [];
      }),
    ),
);

/** The user's choices, and the preselection for every keyword that the user has not seen. */
export const selectComparedOptions = createSelector(
  [selectComparedKeywords, (state: RootState) => selectComparison(state).editedOptions],
  (keywords, editedOptions) => {
    if (editedOptions === null) {
      return getOfferedOptions(DEFAULT_SCHEMA_OPTIONS, keywords);
    }
    const { options, listedKeywords } = editedOptions;
    const newKeywords = keywords.filter(({ keyword }) => !listedKeywords.includes(keyword));
    const annotationKeywords = getOfferedOptions(options, newKeywords).annotationKeywords.filter(
      name => keywords.some(({ keyword }) => keyword === name),
    );
    return { ...options, annotationKeywords };
  },
);
