import type { JsonNumber } from '../../../json/numbers/ExactNumber';
import { compareNumbers } from '../../../json/numbers/numbers';
import type { JsonValue } from '../../../json/types';
import { listMissingValues } from '../../../schema/comparison/compareValues';
import {
  formatTypeNames,
  getTypeMask,
  listTypeNames,
  type TypeValue,
} from '../../../schema/typeMasks';
import { getValueLists } from '../getValueLists';
import type { ChangeEntry } from '../SchemaChange';
import { getPropertyName, isDiscriminatorEntry } from './describeDiscriminator';
import { formatShortValue, quoteValue, quoteValues, type Wording } from './phrases';

const BOUNDS = new Map<string, [label: string, condition: string]>([
  ['minimum', ['Minimum', 'with a smaller number']],
  ['exclusiveMinimum', ['Minimum', 'with a smaller number']],
  ['maximum', ['Maximum', 'with a larger number']],
  ['exclusiveMaximum', ['Maximum', 'with a larger number']],
  ['minLength', ['Minimum length', 'with a shorter text']],
  ['maxLength', ['Maximum length', 'with a longer text']],
  ['minItems', ['Minimum number of items', 'with fewer items']],
  ['maxItems', ['Maximum number of items', 'with more items']],
  ['minProperties', ['Minimum number of fields', 'with fewer fields']],
  ['maxProperties', ['Maximum number of fields', 'with more fields']],
  ['minContains', ['Minimum number of matching items', 'with fewer matching items']],
  ['maxContains', ['Maximum number of matching items', 'with more matching items']],
]);

function describeBound(entry: ChangeEntry, [label, condition]: [string, string]): Wording {
  const { keyword, before, after } = entry;
  const limit = formatShortValue(after ?? before ?? null);
  const isExclusive = keyword.startsWith('exclusive');
  if (after === undefined) {
    return { message: `${label} of ${limit} removed`, condition };
  }
  const order =
    before === undefined ? null : compareNumbers(after as JsonNumber, before as JsonNumber);
  if (order === 0) {
    const message = isExclusive ? `Can no longer be ${limit}` : `Can now be ${limit}`;
    return { message, condition: `where it is ${limit}` };
  }
  const verb = order === null ? 'set' : getChangeVerb(order);
  return { message: `${label} ${verb} to ${limit}${isExclusive ? ', exclusive' : ''}`, condition };
}

function getChangeVerb(order: number): string {
  return order > 0 ? 'raised' : 'lowered';
}

/** Words a list of types or values that gained `added` and lost `removed`, either of which can be empty. */
function describeAlternatives(added: string, removed: string): Wording {
  if (added !== '' && removed !== '') {
    return { message: `Can now be ${added}, but no longer ${removed}` };
  }
  const message = added === '' ? `Can no longer be ${removed}` : `Can now be ${added}`;
  return { message, condition: `where it is ${added || removed}` };
}

/** Names the types that `type` allows and `otherType` does not. */
function formatMissingTypes(type: TypeValue, otherType: TypeValue): string {
  const otherMask = getTypeMask(otherType);
  const names = listTypeNames(type).filter(name => getTypeMask(name) & ~otherMask);
  const nameFraction = (name: string): string =>
    getTypeMask(name) & otherMask ? 'decimal number' : name;
  return formatTypeNames(names.map(nameFraction));
}

function describeType(before: TypeValue | undefined, after: TypeValue | undefined): Wording {
  if (before === undefined || after === undefined) {
    const message =
      after === undefined
        ? 'Can now be of any type'
        : `Must now be ${formatTypeNames(listTypeNames(after))}`;
    return { message, condition: 'with another type' };
  }
  const [added, removed] = [formatMissingTypes(after, before), formatMissingTypes(before, after)];
  if (added !== '' && removed !== '') {
    const [beforeText, afterText] = [before, after].map(type => listTypeNames(type).join(' or '));
    return { message: `Type changed from ${beforeText} to ${afterText}` };
  }
  return describeAlternatives(added, removed);
}

function describeValues(entry: ChangeEntry): Wording {
  const { baseline, candidate } = getValueLists(entry);
  const condition = 'with another value';
  if (candidate === null) {
    return { message: `No longer limited to ${quoteValues(baseline ?? [])}`, condition };
  }
  if (candidate.length === 0) {
    return { message: 'No value is allowed any more' };
  }
  if (baseline === null) {
    return { message: `Now limited to ${quoteValues(candidate)}`, condition };
  }
  const added = quoteValues(listMissingValues(candidate, baseline));
  const removed = quoteValues(listMissingValues(baseline, candidate));
  // Objects, and long strings with the same start, have the same short text.
  return added === removed
    ? { message: 'Allowed values changed' }
    : describeAlternatives(added, removed);
}

function describeDependentNames({ before = [], after = [] }: ChangeEntry): Wording {
  const added = listMissingValues(after as JsonValue[], before as JsonValue[]);
  const removed = listMissingValues(before as JsonValue[], after as JsonValue[]);
  const names = quoteValues(added.length > 0 ? added : removed, 'and');
  const replaced = added.length > 0 && removed.length > 0 ? quoteValues(removed, 'and') : null;
  const message = added.length > 0 ? `Now needs ${names}` : `No longer needs ${names}`;
  return {
    message: `${message} beside it${replaced === null ? '' : `, instead of ${replaced}`}`,
    condition: `that have it without ${names}`,
  };
}

/** Words a value that is set, removed or changed, such as "Default changed from 10 to 20". */
export function describeSetting(label: string, { before, after }: ChangeEntry): string {
  const [beforeText, afterText] = [before, after].map(value =>
    value === undefined ? null : quoteValue(value),
  );
  if (beforeText === null || afterText === null) {
    return afterText === null ? `${label} ${beforeText} removed` : `${label} set to ${afterText}`;
  }
  return beforeText === afterText
    ? `${label} changed`
    : `${label} changed from ${beforeText} to ${afterText}`;
}

function describeDiscriminator(entry: ChangeEntry): Wording {
  const [before, after] = [entry.before, entry.after].map(value => value && getPropertyName(value));
  return { message: describeSetting('Discriminator', { ...entry, before, after }) };
}

/** Words a keyword that holds no subschema. Returns null for any other. */
export function describeValueKeyword(entry: ChangeEntry): Wording | null {
  const { keyword, before, after } = entry;
  const modal = after === undefined || after === false ? 'No longer has to' : 'Must now';
  const bound = BOUNDS.get(keyword);
  if (bound !== undefined) {
    return describeBound(entry, bound);
  }
  switch (keyword) {
    case 'type':
      return describeType(before as TypeValue | undefined, after as TypeValue | undefined);
    case 'enum':
    case 'const':
      return describeValues(entry);
    case 'multipleOf':
      return {
        message: `${modal} be a multiple of ${formatShortValue(after ?? before ?? null)}`,
        condition: 'with other numbers',
      };
    case 'pattern':
      return before !== undefined && after !== undefined
        ? { message: 'Pattern changed' }
        : { message: `${modal} match a pattern`, condition: 'with a text that does not match' };
    case 'format':
      return { message: describeSetting('Format', entry), condition: 'with another format' };
    case 'uniqueItems':
      return { message: `${modal} have unique items`, condition: 'with duplicate items' };
    case 'dependentRequired':
    case 'dependencies':
      return Array.isArray(after ?? before) ? describeDependentNames(entry) : null;
    case 'nullable':
      return after === undefined
        ? describeAlternatives('', 'null')
        : describeAlternatives('null', '');
    case 'mapping':
      return isDiscriminatorEntry(entry) ? describeDiscriminator(entry) : null;
    case '$schema':
      return { message: 'Now read as another draft of JSON Schema' };
    default:
      return null;
  }
}
