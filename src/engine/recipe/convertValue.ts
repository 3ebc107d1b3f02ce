import { isIntegerNumber, parseNumber } from '../json/numbers/numbers';
import { listChildren } from '../json/parsing/listChildren';
import { getWordKind, isOpeningBracket } from '../json/parsing/scanner';
import type { ConversionTarget, ValueChange } from './types';
import { readString } from './valueTexts';

const INTEGER = /^-?(?:0|[1-9]\d*)$/;

const UNCHANGED: ValueChange = { kind: 'unchanged' };

const TARGET_NAMES = {
  string: 'text',
  number: 'a number',
  integer: 'a whole number',
  boolean: 'true or false',
};

function isNumberText(text: string): boolean {
  return getWordKind(text) === 'number';
}

function isBooleanText(text: string): boolean {
  return text === 'true' || text === 'false';
}

function createConversion(valueText: string): ValueChange {
  return { kind: 'changed', valueText, isLossy: false };
}

function takeOnlyItem(arrayText: string): ValueChange {
  const items = listChildren(arrayText, 0);
  if (items.length !== 1) {
    const reason = `The list has ${items.length === 0 ? 'no' : items.length} items, not one.`;
    return { kind: 'undecided', reason };
  }
  const { startOffset, endOffset } = items[0].valueRange;
  const itemText = arrayText.slice(startOffset, endOffset);
  // A conversion to `array` leaves both alone, so neither would convert back.
  return itemText === 'null' || itemText[0] === '['
    ? { kind: 'undecided', reason: 'The only item of the list is null or another list.' }
    : createConversion(itemText);
}

function hasType(valueText: string, target: keyof typeof TARGET_NAMES): boolean {
  switch (target) {
    case 'string':
      return valueText[0] === '"';
    case 'number':
      return isNumberText(valueText);
    case 'integer':
      return isNumberText(valueText) && isIntegerNumber(parseNumber(valueText));
    case 'boolean':
      return isBooleanText(valueText);
  }
}

/**
 * Adds or removes the quotes, so that a number keeps its spelling. `valueText` is not null, and
 * does not have the type `target`.
 */
function convertScalar(valueText: string, target: keyof typeof TARGET_NAMES): string | null {
  if (target === 'string') {
    return isOpeningBracket(valueText[0]) ? null : `"${valueText}"`;
  }
  const text = readString(valueText);
  if (text === null) {
    return null;
  }
  return (target === 'integer' ? INTEGER.test(text) : hasType(text, target)) ? text : null;
}

/** Converts the source text of a value, but only if converting back gives the same value. */
export function convertValue(valueText: string, target: ConversionTarget): ValueChange {
  const isArray = valueText[0] === '[';
  if (valueText === 'null') {
    return UNCHANGED;
  }
  if (target === 'array') {
    return isArray ? UNCHANGED : createConversion(`[${valueText}]`);
  }
  if (target === 'single') {
    return isArray ? takeOnlyItem(valueText) : UNCHANGED;
  }
  if (hasType(valueText, target)) {
    return UNCHANGED;
  }
  const convertedText = convertScalar(valueText, target);
  return convertedText === null
    ? { kind: 'undecided', reason: `It cannot become ${TARGET_NAMES[target]} and convert back.` }
    : createConversion(convertedText);
}
