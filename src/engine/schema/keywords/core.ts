import { compareByValue, compareForEquality, compareSlots } from '../comparison/compareValues';
import { INFORMS, NO_EFFECT } from '../comparison/effects';
import { ANNOTATION, ANY, type ValueForm } from '../document/keywordSyntax';
import type { Keyword } from './Keyword';
import { SCHEMA_MAP, STRING } from './valueForms';

/** The check compares its value with the known drafts. */
export const SCHEMA_URI: Keyword = { role: 'identifier', valueForm: ANY, isInSubset: true };

export const ID: Keyword = {
  role: 'identifier',
  valueForm: STRING,
  isInSubset: true,
  findSubsetProblem: (_, isRoot) =>
    isRoot ? null : 'The strict subset allows $id only at the root',
};

export const IDENTIFIER: Keyword = { role: 'identifier', valueForm: STRING, isInSubset: false };

export const DEFS: Keyword = { role: 'definitions', valueForm: SCHEMA_MAP, isInSubset: true };

export function defineSubsetAnnotation(valueForm: ValueForm): Keyword {
  return { role: 'annotation', valueForm, isInSubset: true };
}

/** It asserts nothing, but the diff lists its changes. */
export const FORMAT: Keyword = {
  ...ANNOTATION,
  compare: (builder, keyword) => {
    const slots = builder.getSlots(keyword);
    if (compareSlots(slots, compareForEquality) !== NO_EFFECT) {
      builder.addChange(slots, INFORMS);
    }
  },
};

/** No value has its form, so a schema that uses it fails closed before it is compiled. */
export const UNIMPLEMENTED: Keyword = {
  role: 'assertion',
  valueForm: {
    // eslint-disable-next-line @typescript-eslint/no-unused-vars -- A type guard must name its parameter.
    accepts: (_): _ is never => false,
    reason: 'Its meaning in the declared draft is not supported. Update the schema to 2020-12',
  },
  isInSubset: false,
  siblings: [],
  compile: () => ({ isValid: () => false }),
  compare: compareByValue(compareForEquality),
};
