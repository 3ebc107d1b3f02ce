import type { Endpoint, EndpointFilter } from './types';

export const ALL_ENDPOINTS: EndpointFilter = { mode: 'exclude', keys: [] };
export const NO_ENDPOINTS: EndpointFilter = { mode: 'include', keys: [] };

/** For example `GET api.example.com/orders/{id}`. */
export function getEndpointKey({ method, host, pathTemplate }: Endpoint): string {
  return `${method} ${host}${pathTemplate}`;
}

export function createEndpointMatcher(filter: EndpointFilter): (endpoint: Endpoint) => boolean {
  const keys = new Set(filter.keys);
  return endpoint => keys.has(getEndpointKey(endpoint)) === (filter.mode === 'include');
}

/** Selects or deselects the endpoints with `keys`, and leaves the others as they are. */
export function selectEndpoints(
  filter: EndpointFilter,
  keys: string[],
  isSelected: boolean,
): EndpointFilter {
  const changedKeys = new Set(keys);
  const otherKeys = filter.keys.filter(key => !changedKeys.has(key));
  const isListed = isSelected === (filter.mode === 'include');
  return { mode: filter.mode, keys: isListed ? [...otherKeys, ...keys] : otherKeys };
}
