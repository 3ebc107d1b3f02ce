import { getDateFormatLabel } from '../../dates/dateFormats';
import { reformatDate } from '../../dates/reformatDate';
import type { StepAction } from '../../types';
import { getDateOrder, rankDateFormats } from '../propose/chooseDateFormat';
import type { DateGroup, StepChoice } from '../types';

const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first' };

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
