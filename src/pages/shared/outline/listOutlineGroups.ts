import type { FilterChip } from '../../../Components/controls/FilterChips';
import type { ApiOutline, OperationOutline } from '../../../engine/api/outlineDescription';
import { filterByName } from '../search/filterByName';

export type OutlineItem = OperationOutline | ApiOutline['components'][number];

export type OutlineGroupName = 'operations' | 'webhooks' | 'components' | 'failClosed';

export type OutlineGroup = FilterChip<OutlineGroupName> & { items: OutlineItem[] };

function getSearchedText(item: OutlineItem): string {
  return 'method' in item ? `${item.label} ${item.summary ?? ''}` : item.name;
}

/** Lists the groups that the description has, each with its items that match `searchText`. */
export function listOutlineGroups(
  { operations, components }: ApiOutline,
  searchText: string,
): OutlineGroup[] {
  const groups: OutlineGroup[] = [
    {
      value: 'operations',
      label: 'Operations',
      items: operations.filter(({ kind }) => kind !== 'webhook'),
    },
    {
      value: 'failClosed',
      label: 'Fail closed',
      tone: 'warning',
      items: operations.filter(({ fault }) => fault !== null),
    },
    {
      value: 'webhooks',
      label: 'Webhooks',
      items: operations.filter(({ kind }) => kind === 'webhook'),
    },
    { value: 'components', label: 'Components', items: components },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(group => {
      const items = filterByName(group.items, searchText, getSearchedText);
      return { ...group, items, count: items.length };
    });
}
