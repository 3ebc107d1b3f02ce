import { compareNumbers, parseNumber } from '../../json/numbers/numbers';
import { parseJson } from '../../json/parsing/parseJson';
import type { JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { ALL_TYPES, getTypeMask } from '../../schema/typeMasks';
import { BOUND_SIDES, listMeasures } from '../findBounds';
import type { BoundSetting, FieldSettings, SettingName } from './types';

/** Each of `valueTexts` is valid JSON. */
export function parseValues(valueTexts: string[]): JsonValue[] {
  const result = parseJson(`[${valueTexts.join()}]`);
  if (!result.ok) {
    throw new Error(`valueTexts must be JSON texts: ${result.error.message}`);
  }
  return result.value as JsonValue[];
}

export function areBoundsEqual(left: BoundSetting | null, right: BoundSetting | null): boolean {
  return left === null || right === null
    ? left === right
    : left.isExclusive === right.isExclusive &&
        compareNumbers(parseNumber(left.limitText), parseNumber(right.limitText)) === 0;
}

function getValuesKey({ values }: FieldSettings): string | null {
  return (
    values &&
    Array.from(new Set(parseValues(values).map(getCanonicalKey)))
      .sort()
      .join()
  );
}

/** Lists the settings whose meaning differs, whatever their order and spelling. */
export function listChangedSettings(left: FieldSettings, right: FieldSettings): SettingName[] {
  const isEqual: Record<SettingName, boolean> = {
    isRequired: left.isRequired === right.isRequired,
    typeNames: getTypeMask(left.typeNames) === getTypeMask(right.typeNames),
    isNullable: left.isNullable === right.isNullable,
    values: areValuesEqual(left.values, right.values) || getValuesKey(left) === getValuesKey(right),
    bounds: listMeasures(ALL_TYPES).every(measure =>
      BOUND_SIDES.every(side =>
        areBoundsEqual(left.bounds[measure][side], right.bounds[measure][side]),
      ),
    ),
  };
  return (Object.keys(isEqual) as SettingName[]).filter(name => !isEqual[name]);
}
