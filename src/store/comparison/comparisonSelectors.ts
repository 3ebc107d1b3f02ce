import { createSelector } from '@reduxjs/toolkit';
import { adaptCaptureOptions } from '../../formats/capture/defaultCaptureOptions';
import { SCHEMA_SIDES } from '../../models/schema';
import { DEFAULT_SCHEMA_OPTIONS, type ProjectSchemaOptions } from '../../models/schemaOptions';
import type { RootState } from '../core/types';
import { getOfferedOptions, mergeUnknownKeywords } from '../schemaImport/schemaOptionsOffer';
import { type ComparedSide, selectComparison } from '../state/comparisonSlice';
import type { ApiSummary, SchemaSummary } from '../state/schemaImportTypes';

export function isSideReady(comparedSide: ComparedSide | null): boolean {
  const status = comparedSide?.content.status;
  return status === 'ready' || status === 'wholeApi';
}

/** Of each side that is a whole API, the baseline first. */
export const selectComparedApiReferences = createSelector(
  [(state: RootState) => selectComparison(state).sides],
  sides =>
    SCHEMA_SIDES.flatMap(side => {
      const content = sides[side]?.content;
      return content?.status === 'wholeApi' ? content.description.reference : [];
    }),
);

export function selectComparesApi(state: RootState): boolean {
  return selectComparedApiReferences(state).length > 0;
}

/** Text for users, when one side is a whole API and the other is a schema. */
export function selectSideMismatch(state: RootState): string | null {
  const { sides } = selectComparison(state);
  const apiSide = SCHEMA_SIDES.find(side => sides[side]?.content.status === 'wholeApi');
  const schemaSide = SCHEMA_SIDES.find(side => sides[side]?.content.status === 'ready');
  if (apiSide === undefined || schemaSide === undefined) {
    return null;
  }
  const [apiName, schemaName] = [apiSide, schemaSide].map(side => sides[side]?.origin.fileName);
  const content = sides[schemaSide]?.content;
  // Text that does not parse may be meant as a description.
  if (content?.status === 'ready' && content.summary.draft === null && content.summary.defect) {
    return `The ${schemaSide} “${schemaName}” cannot be read. ${content.summary.defect.reason}`;
  }
  return `The ${apiSide} “${apiName}” describes a whole API, and the ${schemaSide} “${schemaName}” is one schema. Choose two descriptions, or one schema of the ${apiSide}.`;
}

export const selectComparedCaptureOptions = createSelector(
  [(state: RootState) => selectComparison(state).captureOptions, selectComparesApi],
  adaptCaptureOptions,
);

export const selectComparedKeywords = createSelector(
  [(state: RootState) => selectComparison(state).sides],
  sides =>
    mergeUnknownKeywords(
      SCHEMA_SIDES.flatMap((side): (SchemaSummary | ApiSummary)[] => {
        const content = sides[side]?.content;
        if (content?.status === 'wholeApi') {
          return [content.description.summary];
        }
        return content?.status === 'ready' ? [content.summary] : [];
      }),
    ),
);

/** The user's choices, and the preselection for every keyword that the user has not seen. */
const selectKeywordOptions = createSelector(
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

/** A description is always read with the full profile, and its roles follow from the location. */
export const selectComparedOptions = createSelector(
  [selectKeywordOptions, selectComparesApi, (state: RootState) => selectComparison(state).role],
  (options, comparesApi, role): ProjectSchemaOptions =>
    comparesApi
      ? { ...options, profile: 'full', role: DEFAULT_SCHEMA_OPTIONS.role }
      : { ...options, role },
);
