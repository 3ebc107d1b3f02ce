import { addPayloadsToSurvey } from '../../fields/addPayloadsToSurvey';
import type { Field, FieldSurvey, SurveyedField } from '../../fields/types';
import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import { WILDCARD } from '../../wildcards/listMatches';
import type { FieldList, FieldSummary } from './types';

/** Bounds a recursive structure. */
export const MAX_FIELD_DEPTH = 12;

/** A field as a step addresses it. Its path is a pointer, in which only items have a wildcard. */
function createPointerField(parent: Field | null, token: string): Field {
  const children = new Map<string, Field>();
  const getChild = (childToken: string): Field =>
    getOrInsert(children, childToken, () => createPointerField(field, childToken));
  const field: Field = {
    path: parent === null ? '' : appendToken(parent.path, token),
    parent,
    step: token,
    isDeclared: false,
    getMember: getChild,
    getItem: () => getChild(WILDCARD),
  };
  return field;
}

/** Returns `survey` with the fields of `instances` added, so a corpus can be read in chunks. */
export function addPayloadsToFields(survey: FieldSurvey, instances: JsonValue[]): FieldSurvey {
  const options = { maxDepth: MAX_FIELD_DEPTH, countsValues: false };
  return addPayloadsToSurvey(survey, createPointerField(null, ''), instances, options);
}

function summarizeField({ path, statistics }: SurveyedField): FieldSummary {
  const { typeCounts, payloadCount, valueCount, sampleText } = statistics;
  const types = new Set(typeCounts.map(({ type }) => (type === 'integer' ? 'number' : type)));
  return { pointer: path, types: Array.from(types), payloadCount, valueCount, sampleText };
}

export function summarizeFields(survey: FieldSurvey): FieldList {
  return {
    fields: survey.map(summarizeField),
    isTruncated: survey.some(field => field.exceedsMemberLimit || field.hasOmittedChildren),
  };
}
