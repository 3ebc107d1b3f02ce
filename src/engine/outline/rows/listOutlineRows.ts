import type { ApiOutline } from '../../api/outlineDescription';
import { clipText } from '../../text/clipText';
import { canAddField } from '../editing/canAddField';
import { findEntry, listChildren } from '../entries/listChildren';
import type { OutlineEntry } from '../entries/OutlineEntry';
import type { Outline } from '../getOutline';
import { searchFields } from '../search/searchFields';
import { formatEntryPath } from '../words/formatEntryPath';
import type { ChangeMarker } from './createChangeMarker';
import { describeEntry } from './describeEntry';
import { listApiGroups, selectGroup, type ApiItem } from './listApiGroups';
import {
  CHILD_PAGE_SIZE,
  type EntryRow,
  type EntryWords,
  type OutlineGroupName,
  type OutlinePage,
  type OutlineRequest,
  type OutlineRow,
} from './types';

const MAX_ROW_TEXT_LENGTH = 160;

type RowSources = {
  /** Null while the diff is unknown, or does not describe this text. */
  markChanges: ChangeMarker | null;
  /** For a draft, the outline of the saved text. */
  savedOutline: Outline | null;
};

type EntryGroup = { name: OutlineGroupName; items: OutlineEntry[]; count: number };

/** The children of a description's top are in the order of its operations and components. */
function pairApiItems({ top }: Outline, api: ApiOutline): [ApiItem, OutlineEntry][] {
  const items: ApiItem[] = [...api.operations, ...api.components];
  return items.map((item, index) => [item, listChildren(top)[index]]);
}

function findDraftState(
  savedOutline: Outline,
  entry: OutlineEntry,
  words: EntryWords,
): EntryRow['draftState'] {
  const savedEntry = findEntry(savedOutline.top, entry.key);
  if (savedEntry === null) {
    return 'new';
  }
  const isSame = JSON.stringify(describeEntry(savedOutline, savedEntry)) === JSON.stringify(words);
  return isSame ? undefined : 'edited';
}

/** Lists the rows that are visible with the request's expansions, group and search. */
export function listOutlineRows(
  outline: Outline,
  { expansions, searchText, groupName }: OutlineRequest,
  { markChanges, savedOutline }: RowSources,
): OutlinePage {
  const { top, api } = outline;
  const childCounts = new Map(expansions.map(({ key, childCount }) => [key, childCount]));
  const apiPairs = api ? pairApiItems(outline, api) : [];
  const entriesByItem = new Map(apiPairs);
  const itemsByEntry = new Map(apiPairs.map(([item, entry]) => [entry, item]));
  const rows: OutlineRow[] = [];

  function createRow(
    entry: OutlineEntry,
    depth: number,
    position: number,
    siblingCount: number,
  ): EntryRow {
    const words = describeEntry(outline, entry);
    const item = itemsByEntry.get(entry);
    return {
      ...words,
      ...(markChanges?.(entry) ?? { changeIndexes: [], hasChangesInside: false }),
      key: entry.key,
      depth,
      position,
      siblingCount,
      name: clipText(words.name, MAX_ROW_TEXT_LENGTH),
      description:
        words.description && clipText(words.description, MAX_ROW_TEXT_LENGTH).replace(/\s+/g, ' '),
      draftState: savedOutline ? findDraftState(savedOutline, entry, words) : undefined,
      operation: item && 'method' in item ? item : undefined,
      pointer: entry.kind === 'group' ? (entry.pointer ?? undefined) : undefined,
    };
  }

  function addRows(
    parent: OutlineEntry,
    entries: OutlineEntry[],
    depth: number,
    maxCount: number,
  ): void {
    const siblingCount = entries.length;
    entries.slice(0, maxCount).forEach((entry, index) => {
      const children = listChildren(entry);
      const childCount = childCounts.get(entry.key);
      const isExpanded = children.length > 0 ? childCount !== undefined : undefined;
      rows.push({ ...createRow(entry, depth, index + 1, siblingCount), isExpanded });
      if (childCount !== undefined) {
        addRows(entry, children, depth + 1, childCount);
      }
    });
    if (siblingCount > maxCount) {
      const key = `${parent.key}/more`;
      rows.push({
        kind: 'more',
        key,
        parentKey: parent.key,
        depth,
        position: maxCount + 1,
        siblingCount,
      });
    }
  }

  const matches = searchText.trim() === '' ? null : searchFields(outline, searchText);
  const groups = (api ? listApiGroups(api, searchText) : []).map(({ name, items }): EntryGroup => ({
    name,
    items: items.flatMap(item => entriesByItem.get(item) ?? []),
    count: items.length,
  }));
  if (matches !== null) {
    groups.push({ name: 'fields', items: matches.entries, count: matches.matchCount });
  }
  const group = selectGroup(groups, groupName);

  if (group?.name === 'fields') {
    group.items.forEach((entry, index) =>
      rows.push({
        ...createRow(entry, 0, index + 1, group.items.length),
        path: formatEntryPath(entry),
      }),
    );
  } else if (top.kind === 'group') {
    addRows(top, group?.items ?? [], 0, Infinity);
  } else {
    rows.push({ ...createRow(top, 0, 1, 1), hasChangesInside: false });
    const ownChildren = listChildren(top).filter(({ kind }) => kind !== 'group');
    addRows(top, ownChildren, 0, childCounts.get(top.key) ?? CHILD_PAGE_SIZE);
    addRows(top, top.extraChildren ?? [], 0, Infinity);
  }
  return {
    rows,
    groups: api ? groups.map(({ name, count }) => ({ name, count })) : [],
    groupName: group?.name ?? null,
    omittedCount: group ? group.count - group.items.length : 0,
    canAddField: matches === null && top.kind !== 'group' && canAddField(top),
  };
}
