import { escapePathComponent } from 'fast-json-patch';

/** Lists the pointer of every value in a result of `JSON.parse`, parents first. */
export function listPointers(value: unknown, pointer = ''): string[] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    pointer,
    ...entries.flatMap(([key, child]) =>
      listPointers(child, `${pointer}/${escapePathComponent(key)}`),
    ),
  ];
}
