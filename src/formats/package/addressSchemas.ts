import * as v from 'valibot';
import type { Assignment, HttpExchange } from '../../engine/api/types';

const MessageKindSchema = v.picklist(['request', 'response']);

const ExchangeSchema: v.GenericSchema<HttpExchange> = v.object({
  method: v.string(),
  host: v.string(),
  path: v.string(),
  status: v.nullable(v.number()),
  mediaType: v.string(),
  messageKind: MessageKindSchema,
  queryNames: v.array(v.string()),
});

const AssignmentSchema: v.GenericSchema<Assignment> = v.variant('kind', [
  v.object({
    kind: v.literal('operation'),
    operationKey: v.string(),
    label: v.string(),
    status: v.nullable(v.string()),
  }),
  v.object({ kind: v.literal('component'), name: v.string(), messageKind: MessageKindSchema }),
]);

/** The members of a `PayloadAddress`, in the record of a payload. */
export const ADDRESS_MEMBERS = {
  exchange: v.optional(ExchangeSchema),
  assignment: v.optional(AssignmentSchema),
};
