import type { OccurrenceFilter } from '../../../../engine/fields/types';
import { formatFieldPath } from '../words/formatFieldPath';

export const OCCURRENCE_TITLES = {
  present: 'Payloads with it',
  absent: 'Payloads without it',
  partial: 'Parent objects without it',
};

/** Says what the selected payloads share, such as `status = "paid"` or "Without coupon". */
export function describeFilter(path: string, filter: OccurrenceFilter): string {
  const name = formatFieldPath(path);
  switch (filter.kind) {
    case 'present':
      return `With ${name}`;
    case 'absent':
      return `Without ${name}`;
    case 'partial':
      return `Missing ${name}`;
    case 'type':
      return `${name} as ${filter.types[0]}`;
    case 'value':
      return `${name} = ${filter.valueText}`;
  }
}
