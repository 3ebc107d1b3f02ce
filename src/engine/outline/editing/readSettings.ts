import { formatNumber } from '../../json/numbers/numbers';
import { stringifyJson } from '../../json/values/stringifyJson';
import { listDeclaredTypes } from '../../schema/query/keywordValues';
import { ALL_TYPES, getTypeMask, listMaskTypeNames, TYPE_MASKS } from '../../schema/typeMasks';
import { getEntrySchema, type SchemaEntry } from '../entries/OutlineEntry';
import { findBounds, listMeasures, type Bound } from '../findBounds';
import { getPossibleTypeMask } from '../findValueDomain';
import type { BoundSetting, BoundSettings, FieldSettings } from './types';

function convertBound(bound: Bound | null): BoundSetting | null {
  return bound && { limitText: formatNumber(bound.limit), isExclusive: bound.isExclusive };
}

export function readSettings(entry: SchemaEntry): FieldSettings {
  const schema = getEntrySchema(entry);
  const { parts, values } = schema;
  const typeMask = parts
    .map(part => listDeclaredTypes([part]))
    .reduce((mask, names) => (names.length > 0 ? mask & getTypeMask(names) : mask), ALL_TYPES);
  const bounds = listMeasures(ALL_TYPES).map(measure => {
    const { lower, upper } = findBounds(parts, measure);
    return [measure, { lower: convertBound(lower), upper: convertBound(upper) }];
  });
  return {
    isRequired: entry.isRequired ?? false,
    typeNames:
      typeMask === ALL_TYPES
        ? []
        : listMaskTypeNames(typeMask & ~TYPE_MASKS.null || TYPE_MASKS.null),
    isNullable: (getPossibleTypeMask(schema) & TYPE_MASKS.null) !== 0,
    values: values && values.filter(value => value !== null).map(value => stringifyJson(value)),
    bounds: Object.fromEntries(bounds) as BoundSettings,
  };
}
