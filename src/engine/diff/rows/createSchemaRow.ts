import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { Sides } from '../../schema/comparison/sides';
import type { ComparisonUse } from './ComparisonUse';
import { markUnchecked } from './markUnchecked';
import { rateChange, type Rating } from './rateChange';
import { combineDirections, type SchemaChange } from './SchemaChange';
import type { DiffRow } from './types';
import { createAudience } from './words/createAudience';
import { describeChange } from './words/describeChange';
import { describeConsequence } from './words/describeConsequence';
import { isDiscriminatorEntry } from './words/describeDiscriminator';
import { formatChangeField } from './words/formatField';
import { formatValueTexts } from './words/formatValueTexts';

/** A change as one use has it. */
export type ChangeOccurrence = {
  change: SchemaChange;
  use: ComparisonUse;
  schemas: Sides<ComparedSchema>;
};

const RATINGS_WORST_FIRST: Rating[] = ['breaking', 'unproven', 'review', 'safe'];

/**
 * An example of a discriminator that is added, removed or renamed matches two branches or names the
 * wrong one, and that of an outgoing subtype has a value that one side does not know. Neither shows
 * what is really sent.
 */
function canExampleShowBreak({ change: { kind, entry }, use }: ChangeOccurrence): boolean {
  const isSubtype = kind === 'addedSubtype' || kind === 'removedSubtype';
  const isOutgoingValue = isSubtype && entry.keyword === 'mapping' && use.role === 'outgoing';
  return !isDiscriminatorEntry(entry) && !isOutgoingValue;
}

function rateOccurrence(occurrence: ChangeOccurrence): Rating {
  const { change, use } = occurrence;
  const rating = rateChange(change, use.role);
  if (rating !== 'unproven' || !canExampleShowBreak(occurrence)) {
    return rating;
  }
  const validSide = use.role === 'incoming' ? 'baseline' : 'candidate';
  const isShown = (entryIndex: number): boolean => use.showsBreak?.(entryIndex, validSide) ?? false;
  return change.entryIndexes.some(isShown) ? 'breaking' : rating;
}

/** The occurrence with the worst severity gives the row its words. */
export function createSchemaRow(allOccurrences: ChangeOccurrence[]): DiffRow {
  const certainOccurrences = allOccurrences.filter(({ use }) => !use.isRoleAssumed);
  const occurrences = certainOccurrences.length > 0 ? certainOccurrences : allOccurrences;
  const ratings = occurrences.map(rateOccurrence);
  const rating = RATINGS_WORST_FIRST.find(worst => ratings.includes(worst)) ?? 'review';
  const worstOccurrences = occurrences.filter((_, index) => ratings[index] === rating);
  const [{ change, use, schemas }] = worstOccurrences;
  const { category, pointer, keyword, key, sourcePointers, failClosedSide } = change.entry;
  const audience = createAudience(occurrences.map(occurrence => occurrence.use));
  const wording = describeChange(change, schemas, audience);
  const consequences = worstOccurrences.map(occurrence =>
    describeConsequence(occurrence.change, wording, createAudience([occurrence.use]), rating),
  );
  const row: DiffRow = {
    category,
    severity: rating === 'unproven' ? 'review' : rating,
    direction: combineDirections(occurrences.map(occurrence => occurrence.change.entry.direction)),
    role: audience.role,
    field: formatChangeField(change, schemas.candidate.document, use.nameRoot),
    message: wording.message,
    consequence: Array.from(new Set(consequences)).slice(0, 2).join(' '),
    pointer,
    keyword,
    key,
    sourcePointers,
    ...formatValueTexts(change, schemas),
    operationIndexes: [],
    failClosedSide,
    ...(rating === 'unproven' && { isUnproven: true }),
    ...(change.kind === 'ignored' && { isIgnored: true }),
  };
  const { diff, isCandidateEmpty } = use.comparison;
  if (isCandidateEmpty) {
    return markUnchecked(row, 'the candidate is empty');
  }
  return diff.failClosedSides.length > 0 ? markUnchecked(row, 'a schema fails closed') : row;
}
