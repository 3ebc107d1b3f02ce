import { millisecondsInDay } from 'date-fns/constants';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import type { Validator } from '../../../schema/evaluation/createValidator';
import { listPossibleSchemas } from '../../../schema/query/inPlaceSchemas';
import { listKeywordValues } from '../../../schema/query/keywordValues';
import { COMMON_DATE_FORMATS, ISO_DATE, ISO_DATE_TIME } from '../../dates/dateFormats';
import { findDateCodec } from '../../dates/findDateCodec';
import { isDateInFormat, reformatDate } from '../../dates/reformatDate';
import type { ValueText } from '../../types';
import type { ValueFinding } from '../types';

/** Later separators vary within one format, as in a fraction of a second or an offset. */
function getFirstSeparators(text: string): string {
  return text.replace(/[\w"]+/g, '').slice(0, 3);
}

const FORMATS = COMMON_DATE_FORMATS.map(option => ({
  ...option,
  separators: getFirstSeparators(option.example),
}));

/** Returns the ISO format that `nodes` ask for by `format`, or by a `pattern` that is about dates. */
export function findExpectedDateFormat(validator: Validator, nodes: SchemaNode[]): string | null {
  const possibleNodes = listPossibleSchemas(validator.compiler.document, nodes);
  const formatNames = listKeywordValues(possibleNodes, 'format');
  if (formatNames.includes('date') || formatNames.includes('date-time')) {
    return formatNames.includes('date') ? ISO_DATE : ISO_DATE_TIME;
  }
  const accepts = (text: string): boolean =>
    nodes.every(node => validator.checkInstance(text, node) === 'valid');
  if (listKeywordValues(nodes, 'pattern').length === 0 || accepts('1-2-3')) {
    return null;
  }
  const isoFormats = FORMATS.filter(({ format }) => [ISO_DATE, ISO_DATE_TIME].includes(format));
  return isoFormats.find(({ example }) => accepts(example))?.format ?? null;
}

function isLossy(valueText: ValueText, from: string, to: string): boolean {
  const hasTime = findDateCodec(from)?.precision !== millisecondsInDay;
  const change = hasTime ? reformatDate(valueText, from, to) : null;
  return change?.kind === 'changed' && change.isLossy;
}

/** Returns false when `valueText` is no date in a common format other than `dateFormat`. */
export function recordDate(
  finding: ValueFinding,
  valueText: ValueText,
  dateFormat: string,
): boolean {
  // Parsing is slow, and the separators rule out most formats.
  const valueSeparators = getFirstSeparators(valueText);
  const formats = FORMATS.filter(
    ({ format, separators }) =>
      separators === valueSeparators && format !== dateFormat && isDateInFormat(valueText, format),
  ).map(({ format }) => format);
  if (formats.length === 0) {
    return false;
  }
  const group = finding.dateGroups.find(other => other.formats.join() === formats.join());
  if (group === undefined) {
    finding.dateGroups.push({ formats, count: 1, example: valueText });
  } else {
    group.count++;
  }
  finding.isLossyAsDate ||= isLossy(valueText, formats[0], dateFormat);
  return true;
}
