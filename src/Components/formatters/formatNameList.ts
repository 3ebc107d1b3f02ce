import { formatCount } from '../../models/formatCount';
import { joinWithAnd } from '../../engine/text/joinWithAnd';
import { quoteName } from './quoteName';

const MAX_LISTED_NAMES = 3;

/** The first of one or more names, and the count of the rest. */
export function formatNameList(names: string[]): string {
  const items = names.slice(0, MAX_LISTED_NAMES).map(quoteName);
  const omittedCount = names.length - items.length;
  return joinWithAnd(omittedCount === 0 ? items : [...items, `${formatCount(omittedCount)} more`]);
}
