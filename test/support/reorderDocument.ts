const UNORDERED_KEYS = new Set([
  ...['allOf', 'anyOf', 'oneOf', 'required', 'enum', 'type'],
  ...['parameters', 'servers', 'security'],
]);

/** The values of these keywords are instances, in which the order of items has a meaning. */
const INSTANCE_KEYS = new Set(['const', 'default', 'enum', 'example', 'examples']);

const NAME_MAP_KEYS = new Set(['properties', 'patternProperties', '$defs', 'definitions']);

function reverseOrders(value, key: string, isInstance: boolean) {
  const holdsInstances = isInstance || INSTANCE_KEYS.has(key);
  if (Array.isArray(value)) {
    const items = value.map(item => reverseOrders(item, '', holdsInstances));
    return !isInstance && UNORDERED_KEYS.has(key) ? items.reverse() : items;
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const members = Object.entries(value).map(([name, member]) => [
    name,
    reverseOrders(member, NAME_MAP_KEYS.has(key) ? '' : name, holdsInstances),
  ]);
  return Object.fromEntries(members.reverse());
}

/** Indents a schema or a description, and reverses its members and each list without an order. */
export function reorderDocument(text: string) {
  return JSON.stringify(reverseOrders(JSON.parse(text), '', false), null, 1);
}
