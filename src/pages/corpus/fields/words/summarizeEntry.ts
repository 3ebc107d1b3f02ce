import { formatShare } from '../../../../Components/formatters/formatShare';
import { removeLineBreaks } from '../../../../Components/formatters/removeLineBreaks';
import type { FieldEntry, SeenValue } from '../../../../engine/fields/types';
import { readString } from '../../../../engine/recipe/valueTexts';
import { isSecretName, isSecretText } from '../../../../engine/search/isSecret';
import { clipText } from '../../../../engine/text/clipText';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import { formatFieldPath } from './formatFieldPath';
import { describeRange, hasMixedTypes, listTypeShares, type TypeShare } from './typeShares';

/** A field with more distinct strings is no enumeration. */
const MAX_ENUMERATED_COUNT = 12;
const MAX_NAMED_VALUE_COUNT = 4;
const MAX_VALUE_LENGTH = 28;

type Statistics = NonNullable<FieldEntry['statistics']>;

function formatValue({ valueText }: SeenValue): string {
  // A blank string keeps its quotes.
  const text = readString(valueText)?.trim() || valueText;
  return clipText(removeLineBreaks(text), MAX_VALUE_LENGTH);
}

/** A list is in view of others, so it shows no value that looks like a credential. */
function hasSecrets({ steps, statistics }: FieldEntry): boolean {
  return (
    steps.some(step => typeof step === 'string' && isSecretName(step)) ||
    (statistics?.values ?? []).some(({ valueText }) => isSecretText(readString(valueText) ?? ''))
  );
}

function listValueParts(entry: FieldEntry, statistics: Statistics, share: TypeShare): string[] {
  const { name, count } = share;
  const range = describeRange(statistics, name);
  const isHidden = name !== 'boolean' && name !== 'array' && hasSecrets(entry);
  if (name !== 'boolean' && (name !== 'string' || statistics.dayRange !== null)) {
    return range === null || isHidden ? [name] : [name, range];
  }
  if (statistics.values === null || statistics.distinctCount === null) {
    return range === null ? [name] : [name, range];
  }
  const nullCount = statistics.valueCount > count ? 1 : 0;
  const distinctCount = statistics.distinctCount - nullCount;
  const values = statistics.values.filter(({ valueText }) => valueText !== 'null');
  const hasRepeats = distinctCount < count || distinctCount === 1;
  if (name === 'string' && (isHidden || !hasRepeats || distinctCount > MAX_ENUMERATED_COUNT)) {
    return [name, formatQuantity(distinctCount, 'distinct value')];
  }
  if (distinctCount === 1) {
    return [name, `${count > 1 ? 'always ' : ''}${formatValue(values[0])}`];
  }
  const otherCount = distinctCount - MAX_NAMED_VALUE_COUNT;
  // After a digit, a count would read as part of the value.
  const separator = values.some(value => /\d$/.test(formatValue(value))) ? '\u00a0×' : '\u00a0';
  return values
    .slice(0, MAX_NAMED_VALUE_COUNT)
    .map(value => formatValue(value) + separator + formatCount(value.count))
    .concat(otherCount > 0 ? `${otherCount}\u00a0more` : []);
}

/** For example "paid 212 · new 61" or "integer · 1 to 99 · in 91% of parent objects". */
export function summarizeEntry(entry: FieldEntry, payloadCount: number): string {
  const { statistics, parentCount, repeatedPath } = entry;
  if (statistics === null) {
    return 'No payload has it';
  }
  const formatTypeShare = ({ name, count }: TypeShare): string =>
    `${name}\u00a0${formatShare(count, statistics.valueCount)}`;
  const [mainShare, ...otherShares] = listTypeShares(statistics);
  const parts = hasMixedTypes(statistics)
    ? [formatTypeShare(mainShare)]
    : listValueParts(entry, statistics, mainShare);
  parts.push(...otherShares.map(formatTypeShare));
  if (repeatedPath !== null) {
    parts.push(`repeats ${repeatedPath === '' ? 'the root' : formatFieldPath(repeatedPath)}`);
  }
  if (statistics.valueCount < parentCount && parentCount !== payloadCount) {
    parts.push(`in ${formatShare(statistics.valueCount, parentCount)} of parent objects`);
  }
  return parts.join(' · ');
}
