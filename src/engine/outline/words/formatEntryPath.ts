import { listLineage, type OutlineEntry } from '../entries/OutlineEntry';

const SEPARATOR = ' › ';

/**
 * Returns text such as `items[].sku`, `Customer.email` or `GET /orders › 200 response › data[].id`.
 * A branch or a condition on the way is named too, since two of them can have the same field.
 */
export function formatEntryPath(entry: OutlineEntry): string {
  const segments = [''];
  for (const ancestor of listLineage(entry).reverse()) {
    if (ancestor.kind === 'definition' || ancestor.kind === 'parameter') {
      segments.push(ancestor.name);
    } else if (ancestor.kind === 'group') {
      segments.push(ancestor.operation ? ancestor.name : '', '');
    } else {
      segments[segments.length - 1] += ancestor.pathStep;
      if (!['root', 'field', 'child'].includes(ancestor.kind)) {
        segments.push(ancestor.name, '');
      }
    }
  }
  return segments
    .filter(Boolean)
    .map(segment => segment.replace(/^\./, ''))
    .join(SEPARATOR);
}
