export function joinWithAnd(items: string[]): string {
  const lastItem = items[items.length - 1];
  return items.length === 1 ? lastItem : `${items.slice(0, -1).join(', ')} and ${lastItem}`;
}
