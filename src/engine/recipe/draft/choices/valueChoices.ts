import { getDateFormatLabel } from '../../dates/dateFormats';
import { reformatDate } from '../../dates/reformatDate';
import type { RecipeStep, StepAction, ValueText } from '../../types';
import { readString } from '../../valueTexts';
import { getDateOrder, rankDateFormats } from '../propose/chooseDateFormat';
import { measureSimilarity } from '../memberNames';
import type { DateGroup, StepChoice, ValueFinding } from '../types';
import { formatValue } from './formatChoiceText';

const MAX_VALUE_CHOICE_COUNT = 12;

const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' };

/** For a field that no longer allows null. A step has only one condition, which the removal needs. */
function listNullRemovals({
  field,
  mappings,
  where,
}: Extract<RecipeStep, { kind: 'map' }>): StepChoice[] {
  if (where !== undefined || mappings.some(({ from }) => from !== 'null')) {
    return [];
  }
  const step: RecipeStep = { kind: 'remove', field, where: { field, equals: 'null' } };
  return [{ label: 'Remove it where it is null', detail: null, step }];
}

/** For the value `from` of a map. Leaving it lets the other steps change its payloads. */
export function listMappingChoices(
  step: Extract<RecipeStep, { kind: 'map' }>,
  from: ValueText,
  finding: ValueFinding | undefined,
): StepChoice[] {
  const values = new Set(finding ? [...finding.allowedValues, ...finding.suggestedValues] : []);
  const mapValue = (to: ValueText): StepAction => ({
    ...step,
    mappings: step.mappings.map(mapping => (mapping.from === from ? { from, to } : mapping)),
  });
  const getSimilarity = (to: ValueText): number =>
    measureSimilarity(readString(from) ?? from, readString(to) ?? to);
  const choices = Array.from(values)
    .filter(to => to !== from)
    .sort((left, right) => getSimilarity(right) - getSimilarity(left))
    .slice(0, MAX_VALUE_CHOICE_COUNT)
    .map(to => ({ label: `Change it to ${formatValue(to)}`, detail: null, step: mapValue(to) }));
  const detail = 'Its payloads will still fail';
  return [
    ...choices,
    ...listNullRemovals(step),
    { label: 'Leave it as it is', detail, step: mapValue(from) },
  ];
}

/** Offers each reading once: of the formats with one order, the one that reads the most values. */
export function listDateChoices(
  step: Extract<StepAction, { kind: 'date' }>,
  groups: DateGroup[],
): StepChoice[] {
  const formats = rankDateFormats(groups);
  const getReading = (format: string): string => getDateOrder(format) ?? format;
  // The most ambiguous value shows best how the readings differ.
  const exampleGroups = [...groups].sort(
    (left, right) =>
      new Set(right.formats.map(getReading)).size - new Set(left.formats.map(getReading)).size,
  );
  return formats
    .filter(format => formats.find(other => getReading(other) === getReading(format)) === format)
    .map(from => {
      const order = getDateOrder(from);
      const formatLabel = getDateFormatLabel(from);
      const example = exampleGroups.find(group => group.formats.includes(from))?.example ?? 'null';
      const change = reformatDate(example, from, step.to);
      return {
        label: order === null ? formatLabel : `${ORDER_LABELS[order]}: ${formatLabel}`,
        detail: change.kind === 'changed' ? `${example} → ${change.valueText}` : null,
        step: { ...step, from },
      };
    });
}
