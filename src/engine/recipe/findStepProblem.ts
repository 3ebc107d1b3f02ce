import { parseJson } from '../json/parsing/parseJson';
import { isAncestor, parsePointer } from '../pointer/parsePointer';
import { clipText, quoteText } from '../text/clipText';
import { WILDCARD } from '../wildcards/listMatches';
import { findDateCodec } from './dates/findDateCodec';
import type { FieldPointer, RecipeStep, StepAction, ValueMapping } from './types';
import { getValueKey } from './valueTexts';

type StepMember =
  'field' | 'to' | 'from' | 'into' | 'separator' | 'mappings' | 'value' | 'where' | 'route';

/** `member` is the member of the step at fault. `message` is text for users. */
export type StepProblem = { member: StepMember; message: string };

/** The rule that each member breaks, or null. */
type MemberProblems = Partial<Record<StepMember, string | null>>;

const MAX_QUOTED_VALUE_LENGTH = 40;

function listTokens(pointer: FieldPointer): string[] {
  return parsePointer(pointer) ?? [];
}

function countWildcards(pointer: FieldPointer): number {
  return listTokens(pointer).filter(token => token === WILDCARD).length;
}

function findPointerProblem(pointer: FieldPointer): string | null {
  return parsePointer(pointer) === null
    ? `${quoteText(pointer)} is not a field. A field starts with / and has ~ only in ~0 or ~1.`
    : null;
}

/** For a pointer that has to name a member of an object. */
function findMemberProblem(pointer: FieldPointer): string | null {
  if (pointer === '') {
    return 'Choose a field.';
  }
  return pointer.endsWith(`/${WILDCARD}`)
    ? `${quoteText(pointer)} must end with a name, not with *.`
    : findPointerProblem(pointer);
}

function findPairingProblem(pointer: FieldPointer, field: FieldPointer): string | null {
  return countWildcards(pointer) > countWildcards(field)
    ? `${quoteText(pointer)} is inside more lists (*) than ${quoteText(field)}.`
    : null;
}

function findDestinationProblem(to: FieldPointer, field: FieldPointer): string | null {
  return to === field
    ? 'The new name is the same as the old one.'
    : (findMemberProblem(to) ?? findPairingProblem(to, field));
}

/** For the fields that a step splits into or joins. */
function findPartsProblem(parts: FieldPointer[], field: FieldPointer): string | null {
  if (parts.length < 2) {
    return 'Choose at least two fields.';
  }
  const problems = parts.map((part, index) => {
    const overlaps = parts.some(
      (other, otherIndex) =>
        otherIndex !== index && (other === part || isAncestor(listTokens(other), listTokens(part))),
    );
    return (
      findMemberProblem(part) ??
      findPairingProblem(part, field) ??
      findPairingProblem(field, part) ??
      (overlaps ? `${quoteText(part)} is listed twice, or is inside another of the fields.` : null)
    );
  });
  return problems.find(Boolean) ?? null;
}

function findValueProblem(valueText: string | null): string | null {
  const parsed = valueText === null ? null : parseJson(valueText);
  if (parsed?.ok === false) {
    return `The value is not JSON: ${parsed.error.message}.`;
  }
  return valueText?.trim() === (valueText ?? undefined) ? null : 'The value has spaces around it.';
}

function findMappingsProblem(mappings: ValueMapping[]): string | null {
  const keys = new Set<string>();
  for (const { from, to } of mappings) {
    const problem = findValueProblem(from) ?? findValueProblem(to);
    if (problem !== null) {
      return problem;
    }
    if (keys.has(getValueKey(from))) {
      return `${clipText(from, MAX_QUOTED_VALUE_LENGTH)} is mapped twice.`;
    }
    keys.add(getValueKey(from));
  }
  return mappings.length === 0 ? 'Choose at least one value to map.' : null;
}

function findDateFormatProblem(format: string | null): string | null {
  return format === null || findDateCodec(format) !== null
    ? null
    : `${quoteText(format)} is not a date format. It needs a day, a month and a four-digit year that can be told apart, as in dd/MM/yyyy.`;
}

function listActionProblems(step: StepAction): MemberProblems {
  const { field } = step;
  switch (step.kind) {
    case 'move':
      return {
        field: findMemberProblem(field),
        to: step.to === null ? null : findDestinationProblem(step.to, field),
      };
    case 'convert':
      return { field: findPointerProblem(field) };
    case 'map':
      return { field: findPointerProblem(field), mappings: findMappingsProblem(step.mappings) };
    case 'split':
      return {
        field: findMemberProblem(field),
        separator: step.separator === '' ? 'Choose a separator.' : null,
        into: findPartsProblem(step.into, field),
      };
    case 'join':
      return { field: findMemberProblem(field), from: findPartsProblem(step.from, field) };
    case 'date':
      return {
        field: findPointerProblem(field),
        from: findDateFormatProblem(step.from),
        to: findDateFormatProblem(step.to),
      };
    case 'set':
      return { field: findMemberProblem(field), value: findValueProblem(step.value) };
    case 'remove':
      return { field: field === '' ? 'Choose a field.' : findPointerProblem(field) };
  }
}

/** Returns the first rule that `step` breaks. An undecided member breaks none. */
export function findStepProblem(step: RecipeStep): StepProblem | null {
  const { where, route } = step;
  const problems: MemberProblems = {
    ...listActionProblems(step),
    where:
      where &&
      (findPointerProblem(where.field) ??
        findPairingProblem(where.field, step.field) ??
        findValueProblem(where.equals)),
    route: route === '' ? 'The route is empty.' : null,
  };
  const [member, message] = Object.entries(problems).find(([, problem]) => problem) ?? [];
  return message ? { member: member as StepMember, message } : null;
}
