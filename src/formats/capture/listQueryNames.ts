import { decodeFragment } from '../../engine/schema/document/resolveUri';
import type { QueryParameter } from './harEntry';

const MAX_NAME_COUNT = 50;

/** Excludes what precedes the first `=` of a query that is one value, such as a URL or JSON. */
const NAME = /^[\w$.:@*()[\]\u00a0-\uffff-]{1,64}$/;

/** `?token` and the base64 of `?dG9rZW4==` have a value where the name would be. */
const VALUE = /[^=]/;

function splitQuery(query: string): QueryParameter[] {
  return query.split('&').map(pair => {
    const [name, ...valueParts] = pair.split('=');
    return { name, value: valueParts.join('=') };
  });
}

/** The distinct names that have a value, in the `query` of a URL or in HAR's `queryString`. */
export function listQueryNames(query: string, queryString: QueryParameter[]): string[] {
  const names = (query === '' ? queryString : splitQuery(query))
    .filter(({ value }) => VALUE.test(value))
    .map(({ name }) => decodeFragment(name) ?? name)
    .filter(name => NAME.test(name));
  return Array.from(new Set(names)).slice(0, MAX_NAME_COUNT);
}
