import { MAX_FIELD_COUNT } from '../../../../engine/fields/addPayloadsToSurvey';
import type { SchemaState } from '../../../../engine/fields/groupPayloadsByBody';
import { MAX_UNSEEN_COUNT } from '../../../../engine/fields/listFieldEntries';
import type { FieldEntryList } from '../../../../engine/fields/types';
import { SIDES } from '../../../../engine/schema/comparison/sides';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import type { FieldBody } from '../../../../store/fields/fieldBodiesQuery';
import { listUsableSides } from '../classifyEntries';

type Coverage = {
  headline: string;
  /** Of the fields that a side declares. Both are 0 without a schema. */
  usedCount: number;
  declaredCount: number;
  /** What the figures rest on, and what they leave out. */
  notes: string[];
};

const STATE_PHRASES: Record<Exclude<SchemaState, 'usable'>, { one: string; both: string }> = {
  empty: { one: 'is empty', both: 'Both schemas are empty' },
  unusable: {
    one: 'fails closed or does not parse',
    both: 'Both schemas fail closed or do not parse',
  },
  missing: { one: 'does not have this body', both: 'These payloads match no operation' },
};

function listSchemaNotes({ schemaStates }: FieldBody): string[] {
  const { baseline, candidate } = schemaStates;
  if (baseline === candidate && baseline !== 'usable') {
    return [`${STATE_PHRASES[baseline].both}, so no field is compared with a schema.`];
  }
  return SIDES.flatMap(side => {
    const state = schemaStates[side];
    return state === 'usable'
      ? []
      : `The ${side} ${STATE_PHRASES[state].one}, so its fields are not counted.`;
  });
}

function describePayloads({ payloadIds, parseErrorCount }: FieldBody): string {
  const basis = `Percentages are of ${formatQuantity(payloadIds.length, 'payload')}.`;
  const skipped = formatQuantity(parseErrorCount, 'more does', 'more do');
  return parseErrorCount === 0 ? basis : `${basis} ${skipped} not parse.`;
}

export function describeCoverage(body: FieldBody, list: FieldEntryList): Coverage {
  const { areSeenFieldsTruncated, areUnseenFieldsTruncated } = list;
  const countedEntries = list.entries.filter(entry => entry.isCounted);
  const declaredEntries = countedEntries.filter(entry => entry.declaredSides.length > 0);
  const declaredCount = declaredEntries.length;
  const usedCount = declaredEntries.filter(entry => entry.statistics !== null).length;
  const usableSides = listUsableSides(body);
  const isDeclaredAlike = declaredEntries.every(entry => entry.declaredSides.length === 2);
  const schemaOwner = isDeclaredAlike ? 'the schema’s' : 'the schemas’';
  const twoSideOwner = body.route === null ? schemaOwner : `this ${body.route.messageKind}’s`;
  const owner = usableSides.length === 1 ? `the ${usableSides[0]}’s` : twoSideOwner;
  const sharedCount = declaredEntries.filter(entry => entry.isDeclaredByBranches).length;
  const usedText = `${areSeenFieldsTruncated ? 'at least ' : ''}${formatCount(usedCount)}`;

  function createHeadline(): string {
    if (declaredCount === 0) {
      const quantity = formatQuantity(countedEntries.length, 'field');
      return `Payloads have ${areSeenFieldsTruncated ? 'at least ' : ''}${quantity}`;
    }
    return areSeenFieldsTruncated || areUnseenFieldsTruncated
      ? `Payloads use ${usedText} of at least ${formatQuantity(declaredCount, 'declared field')}`
      : `Payloads use ${usedText} of ${owner} ${formatQuantity(declaredCount, 'field')}`;
  }

  const notes = [describePayloads(body), ...listSchemaNotes(body)];
  if (sharedCount > 0) {
    const subject = formatQuantity(sharedCount, 'used field is', 'used fields are');
    notes.push(
      `${subject} in several branches of a union, and payloads may not reach each branch.`,
    );
  }
  if (areSeenFieldsTruncated) {
    notes.push(`Only the ${formatCount(MAX_FIELD_COUNT)} fields nearest to the root are counted.`);
  }
  if (areUnseenFieldsTruncated) {
    notes.push(`Only the nearest ${formatCount(MAX_UNSEEN_COUNT)} never-seen fields are counted.`);
  }
  return { headline: createHeadline(), usedCount, declaredCount, notes };
}
