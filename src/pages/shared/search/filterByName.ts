import { normalizeSearchText } from '../../../engine/search/normalizeSearchText';

/** The items whose name contains `searchText`, ignoring case and surrounding spaces. */
export function filterByName<Item>(
  items: Item[],
  searchText: string,
  getName: (item: Item) => string,
): Item[] {
  const query = normalizeSearchText(searchText.trim());
  return items.filter(item => normalizeSearchText(getName(item)).includes(query));
}
