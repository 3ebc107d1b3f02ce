import type { SeenValue } from '../../../../engine/fields/types';
import { createValueMapper } from '../../../../engine/recipe/createValueMapper';
import type { ValueMapping, ValueText } from '../../../../engine/recipe/types';
import { getValueKey } from '../../../../engine/recipe/valueTexts';

/** `to` is null for an undecided value, and undefined for one that the step leaves as it is. */
export type MappingEntry = {
  from: ValueText;
  to: ValueText | null | undefined;
  count: number;
  /** True when another value ends up as `to` too. */
  isMerged: boolean;
};

export type MappingGroups = {
  rejected: MappingEntry[];
  /** Mapped, although the candidate accepts them or no target has them. */
  other: MappingEntry[];
  untouched: SeenValue[];
};

function isIdentity({ from, to }: ValueMapping): boolean {
  return to !== null && getValueKey(from) === getValueKey(to);
}

export function groupMappings(mappings: ValueMapping[], values: SeenValue[]): MappingGroups {
  const changes = new Map(
    mappings
      .filter(mapping => !isIdentity(mapping))
      .map(mapping => [getValueKey(mapping.from), mapping]),
  );
  const valuesByKey = new Map(values.map(value => [getValueKey(value.valueText), value]));
  const mapValue = createValueMapper(mappings);
  const isKept = (key: string): boolean => valuesByKey.has(key) && !changes.has(key);

  function createEntry(from: ValueText): MappingEntry {
    const key = getValueKey(from);
    const change = mapValue(from);
    return {
      from,
      to: changes.get(key)?.to,
      count: valuesByKey.get(key)?.count ?? 0,
      isMerged:
        change.kind === 'changed' && (change.isLossy || isKept(getValueKey(change.valueText))),
    };
  }

  return {
    rejected: values.filter(value => value.isRejected).map(value => createEntry(value.valueText)),
    other: Array.from(changes)
      .filter(([key]) => !valuesByKey.get(key)?.isRejected)
      .map(([, mapping]) => createEntry(mapping.from)),
    untouched: values.filter(
      value => !value.isRejected && !changes.has(getValueKey(value.valueText)),
    ),
  };
}

/**
 * Returns `mappings` with `from` mapped to `to`, or left as it is when they are equal. A new
 * value that the payloads already have is mapped to itself, so that a run counts the merge as a loss.
 */
export function setMapping(
  mappings: ValueMapping[],
  values: SeenValue[],
  edited: ValueMapping,
): ValueMapping[] {
  const byKey = new Map(mappings.map(mapping => [getValueKey(mapping.from), mapping]));
  byKey.set(getValueKey(edited.from), edited);
  const changes = Array.from(byKey.values()).filter(mapping => !isIdentity(mapping));

  const changedKeys = new Set(changes.map(mapping => getValueKey(mapping.from)));
  const presentTexts = values
    .map(value => value.valueText)
    .concat(mappings.filter(isIdentity).map(mapping => mapping.from));
  const keptKeys = new Set(presentTexts.map(getValueKey).filter(key => !changedKeys.has(key)));
  const mergedTexts = new Map(
    changes.flatMap(mapping => mapping.to ?? []).map(text => [getValueKey(text), text]),
  );
  const identities = Array.from(mergedTexts)
    .filter(([key]) => keptKeys.has(key))
    .map(([, text]) => ({ from: text, to: text }));
  return changes.concat(identities);
}
