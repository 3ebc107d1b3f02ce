import { formatQuantity } from './formatCount';

export type SkipReason =
  | 'payloadTooLarge'
  | 'captureTooLarge'
  | 'projectFull'
  | 'notUtf8'
  | 'gzipped'
  | 'notJsonFile'
  | 'notJsonBody'
  | 'formBody'
  | 'noBody'
  | 'noContentStatus'
  | 'filteredOut'
  | 'pointerNotFound'
  | 'arrayNotFound'
  | 'empty'
  | 'malformed';

/** `detail` is text for users. */
export type SkippedItem = { name: string; reason: SkipReason; detail?: string };

/** `items` holds the first MAX_LISTED_ITEMS of the `count` items with this reason. */
export type SkipGroup = { reason: SkipReason; count: number; items: SkippedItem[] };

const MAX_LISTED_ITEMS = 100;

export function addSkipGroup(groups: SkipGroup[], { reason, count, items }: SkipGroup): void {
  const group = groups.find(candidate => candidate.reason === reason);
  if (group === undefined) {
    groups.push({ reason, count, items });
    return;
  }
  group.count += count;
  if (group.items.length < MAX_LISTED_ITEMS) {
    group.items = group.items.concat(items).slice(0, MAX_LISTED_ITEMS);
  }
}

export function addSkippedItem(groups: SkipGroup[], item: SkippedItem): void {
  addSkipGroup(groups, { reason: item.reason, count: 1, items: [item] });
}

export function countSkippedItems(groups: SkipGroup[]): number {
  return groups.reduce((total, group) => total + group.count, 0);
}

/** A response whose status rules out a body leaves nothing unchecked. */
export function listUncheckedGroups(groups: SkipGroup[]): SkipGroup[] {
  return groups.filter(({ reason }) => reason !== 'noContentStatus');
}

export function countUncheckedItems(groups: SkipGroup[]): number {
  return countSkippedItems(listUncheckedGroups(groups));
}

export function createOversizedItem(
  name: string,
  reason: 'payloadTooLarge' | 'captureTooLarge',
  sizeBytes: number,
): SkippedItem {
  return { name, reason, detail: formatQuantity(sizeBytes, 'byte') };
}
