import { ANY, type ValueForm } from '../document/keywordSyntax';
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
