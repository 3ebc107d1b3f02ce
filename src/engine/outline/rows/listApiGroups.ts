import type { ApiOutline, OperationOutline } from '../../api/outlineDescription';
import { normalizeSearchText } from '../../search/normalizeSearchText';
import type { OutlineGroupName } from './types';

export type ApiItem = OperationOutline | ApiOutline['components'][number];

export type ApiGroup = { name: OutlineGroupName; items: ApiItem[] };

function getSearchedText(item: ApiItem): string {
  return 'method' in item ? `${item.label} ${item.summary ?? ''}` : item.name;
}

/** Lists the groups that the description has, each with its items that contain `searchText`. */
export function listApiGroups(
  { operations, components }: ApiOutline,
  searchText: string,
): ApiGroup[] {
  const query = normalizeSearchText(searchText.trim());
  const groups: ApiGroup[] = [
    { name: 'operations', items: operations.filter(({ kind }) => kind !== 'webhook') },
    { name: 'failClosed', items: operations.filter(({ fault }) => fault !== null) },
    { name: 'webhooks', items: operations.filter(({ kind }) => kind === 'webhook') },
    { name: 'components', items: components },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(({ name, items }) => ({
      name,
      items: items.filter(item => normalizeSearchText(getSearchedText(item)).includes(query)),
    }));
}

/** Until the user chooses a group, a search shows the first one that has a match. */
export function selectGroup<Group extends { name: OutlineGroupName; items: unknown[] }>(
  groups: Group[],
  chosenName: OutlineGroupName | null,
): Group | undefined {
  return (
    groups.find(({ name }) => name === chosenName) ??
    groups.find(({ items }) => items.length > 0) ??
    groups[0]
  );
}
