import * as v from 'valibot';
import {
  EMPTY_REVIEW,
  findReviewTextProblem,
  isReviewEmpty,
  type Review,
} from '../../models/acceptance';
import { LIMITS } from '../../models/limits';
import type { OutcomeRecord } from '../../models/outcomeRecord';
import { SEVERITIES } from '../../models/severities';
import { IndexSchema, RoleSchema, TextSchema, TimestampSchema } from './fieldSchemas';

const HashSchema = v.pipe(v.string(), v.regex(/^[0-9a-f]{1,64}$/));

function createReviewTextSchema(maxLength: number): v.GenericSchema<unknown, string> {
  return v.optional(
    v.pipe(
      TextSchema,
      v.trim(),
      v.check(text => findReviewTextProblem(text, maxLength) === null),
    ),
    '',
  );
}

const AcceptanceSchema = v.object({
  identity: HashSchema,
  fingerprint: HashSchema,
  scope: v.object({ operationCount: IndexSchema, exemptions: v.array(HashSchema) }),
  reason: createReviewTextSchema(LIMITS.reasonLength),
  acceptedAt: TimestampSchema,
  change: v.object({
    field: v.string(),
    message: v.string(),
    severity: v.picklist(SEVERITIES),
    role: RoleSchema,
    beforeText: v.nullable(v.string()),
    afterText: v.nullable(v.string()),
  }),
});

export const ReviewSchema: v.GenericSchema<unknown, Review> = v.optional(
  v.object({
    acceptances: v.pipe(
      v.array(AcceptanceSchema),
      v.check(items => new Set(items.map(item => item.identity)).size === items.length),
    ),
    note: createReviewTextSchema(LIMITS.noteLength),
  }),
  EMPTY_REVIEW,
);

export const OutcomeSchema: v.GenericSchema<unknown, OutcomeRecord | null> = v.nullish(
  v.object({
    kind: v.picklist(['not_checked', 'breaking', 'needs_review', 'compatible']),
    hasAcceptances: v.optional(v.literal(true)),
    headline: v.string(),
    detailText: v.string(),
    verdictCounts: v.object({
      stable: IndexSchema,
      regression: IndexSchema,
      recovered: IndexSchema,
      stillFailing: IndexSchema,
      parseError: IndexSchema,
      unmatched: IndexSchema,
    }),
  }),
  null,
);

export function omitEmptyReview(review: Review): Review | undefined {
  return isReviewEmpty(review) ? undefined : review;
}
