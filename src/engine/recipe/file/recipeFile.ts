import * as v from 'valibot';

export const RECIPE_FORMAT = 'schemaproof-recipe';
export const RECIPE_VERSION = 1;

const text = v.string('must be a string');
const fields = v.array(text, 'must be an array of fields');

/** It takes the place of the one member of its object that can be undecided. */
const undecided = v.optional(v.literal(true, 'must be true, or be left out'));

const common = {
  field: text,
  where: v.optional(v.strictObject({ field: text, equals: v.unknown() })),
  route: v.optional(text),
};

const CONVERSION_TARGETS = ['string', 'number', 'integer', 'boolean', 'array', 'single'] as const;

const mapping = v.strictObject({ from: v.unknown(), to: v.optional(v.unknown()), undecided });

/** The shape of a step in a file. `findStepProblem` has the rules for its content. */
export const fileStepSchema = v.variant(
  'kind',
  [
    v.strictObject({ kind: v.literal('move'), ...common, to: v.optional(text), undecided }),
    v.strictObject({
      kind: v.literal('convert'),
      ...common,
      to: v.picklist(CONVERSION_TARGETS, `must be one of ${CONVERSION_TARGETS.join(', ')}`),
    }),
    v.strictObject({
      kind: v.literal('map'),
      ...common,
      mappings: v.array(mapping, 'must be an array'),
    }),
    v.strictObject({ kind: v.literal('split'), ...common, separator: text, into: fields }),
    v.strictObject({ kind: v.literal('join'), ...common, separator: text, from: fields }),
    v.strictObject({
      kind: v.literal('date'),
      ...common,
      from: v.optional(text),
      to: text,
      undecided,
    }),
    v.strictObject({
      kind: v.literal('set'),
      ...common,
      value: v.optional(v.unknown()),
      undecided,
    }),
    v.strictObject({ kind: v.literal('remove'), ...common }),
  ],
  'must be one of move, convert, map, split, join, date, set, remove',
);

export type FileStep = v.InferOutput<typeof fileStepSchema>;

export const recipeFileSchema = v.strictObject({
  format: v.literal(RECIPE_FORMAT),
  version: v.literal(RECIPE_VERSION, `must be ${RECIPE_VERSION}`),
  name: text,
  steps: v.array(v.unknown(), 'must be an array'),
});
