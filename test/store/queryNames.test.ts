import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { queryApi } from '../../src/store/state/queryApi';

const STORE_DIRECTORY = join(__dirname, '../../src/store');

// `defineQuery` cannot refuse a name that is taken, because Fast Refresh defines each query again.
test('no two queries have the same name', () => {
  const injectEndpoints = jest.spyOn(queryApi, 'injectEndpoints');

  readdirSync(STORE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.ts'))
    .forEach(path => jest.requireActual(join(STORE_DIRECTORY, path)));

  const names = injectEndpoints.mock.calls.flatMap(([{ endpoints }]) =>
    Object.keys(endpoints({ query: definition => definition })),
  );
  expect(names).toContain('diff');
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
