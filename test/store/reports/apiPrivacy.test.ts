import { runReplay } from '../../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../../src/store/reports/reportPreviewQuery';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readQuery, startStoreWithProject } from '../../support/startStore';

const schema = { properties: { '@type': { type: 'string' } }, additionalProperties: false };
const DESCRIPTION = JSON.stringify({
  openapi: '3.1.0',
  paths: {
    '/users/{name}': {
      get: { responses: { 200: { content: { 'application/json': { schema } } } } },
    },
  },
});

async function readReport(format, url, body = '{}') {
  const { store, projectId } = await startStoreWithProject({
    baseline: DESCRIPTION,
    candidate: DESCRIPTION,
    traffic: createHar([createHarEntry({ url, content: createJsonBody(body) })]),
  });
  await store.dispatch(runReplay({ projectId })).unwrap();
  const request = { projectId, format, filter: { kind: 'all' } };
  return (await readQuery(store, reportPreviewQuery, request)).text;
}

describe.each(['markdown', 'json'])('a %s report of an API', format => {
  test.each([
    ['a path parameter that is a plain word', 'https://shop.test/users/secret'],
    ['the path of an unmatched payload', 'https://shop.test/reset/secret987'],
    ['the host', 'https://secret:secret@secret.shop.test/users/1'],
    ['a query name', 'https://shop.test/unknown?secret=1'],
  ])('leaves out %s', async (_kind, url) => {
    expect(await readReport(format, url)).not.toContain('secret');
  });
});

test('a pointer keeps only the names that the description declares', async () => {
  const report = await readReport('json', 'https://shop.test/users/1', '{"@type":1,"a@b.org":1}');

  const pointers = JSON.parse(report).results[0].errors.map(error => error.instancePointer);

  expect(new Set(pointers)).toEqual(new Set(['/@type', '/*']));
});
