import { runReplay } from '../../../src/store/replay/runReplay';
import { reportPreviewQuery } from '../../../src/store/reports/reportPreviewQuery';
import { getWorkspace, readQuery, startStoreWithProject } from '../../support/startStore';

const MAP_SCHEMAS = {
  baseline: '{"additionalProperties":{"type":["number","array"]}}',
  candidate:
    '{"properties":{"@type":{"type":"string"}},"additionalProperties":{"type":"array","items":{"type":"string"}}}',
};

async function startReplayedProject(payloads) {
  const { store, projectId } = await startStoreWithProject({ ...MAP_SCHEMAS, payloads });
  await store.dispatch(runReplay({ projectId })).unwrap();
  async function readReport(format, filter = { kind: 'all' }) {
    return (await readQuery(store, reportPreviewQuery, { projectId, format, filter })).text;
  }
  return { store, readReport };
}

async function readFirstResult(payloads) {
  const { readReport } = await startReplayedProject(payloads);
  return JSON.parse(await readReport('json')).results[0];
}

describe.each(['markdown', 'json'])('a %s report', format => {
  test.each([
    ['a bare word', 'one.json', '{"token": tk_secret987}'],
    ['a malformed number', 'one.json', '{"card": 4111-secret987}'],
    ['a duplicate key', 'one.json', '{"secret987":1,"secret987":2}'],
    ['a map key', 'one.json', '{"secret987@example.org":1}'],
    ['a path segment', 'GET /reset/secret987 (response 3)', '{"a":1}'],
  ])('leaves out %s', async (_kind, fileName, text) => {
    const { readReport } = await startReplayedProject({ [fileName]: text });

    expect(await readReport(format)).not.toContain('secret987');
  });

  test('leaves a map key out of the scope', async () => {
    const { store, readReport } = await startReplayedProject({ 'one.json': '{"secret987":1}' });
    const { causes, results } = getWorkspace(store).replay;
    const payloadIds = [results[0].payloadId];

    const report = await readReport(format, {
      kind: 'payloads',
      label: '/secret987',
      payloadIds,
      cause: causes[0],
    });

    expect(report).not.toContain('secret987');
  });
});

test.each([
  ['{"token": tk_9f8e}', 'Expected a value'],
  ['{"a":1,"a":2}', 'Duplicate key'],
  ['[1,]', 'Trailing comma'],
])('the parse error of %s keeps its kind', async (text, message) => {
  expect((await readFirstResult({ 'one.json': text })).parseError.message).toBe(message);
});

test.each([
  ['a plain word', '{"total":1}', '/total'],
  ['a declared name', '{"@type":1}', '/@type'],
  ['an array index', '{"tags":["a",1]}', '/tags/1'],
  ['an array index below a masked name', '{"a@b.org":["a",1]}', '/*/1'],
  ['no numeric member name', '{"48213":1}', '/*'],
])('a pointer keeps %s', async (_kind, text, expected) => {
  expect((await readFirstResult({ 'one.json': text })).errors[0].instancePointer).toBe(expected);
});

test.each([
  ['GET /v1/orders/17/items (response 3)', 'GET /v1/orders/*/items (response 3)'],
  ['POST /users/a%40b.org/ (request 12)', 'POST /users/*/ (request 12)'],
  ['GET2 /a\u2028b/secret987 (response 1)', 'GET2 /*/* (response 1)'],
  ['GET /reset/tk_9f8e7d6c', 'GET /reset/*'],
  ['captures/2026-01-17.json', 'captures/2026-01-17.json'],
])('the name %s is reported as %s', async (fileName, expected) => {
  expect((await readFirstResult({ [fileName]: '{}' })).fileName).toBe(expected);
});

test('causes that differ only in a masked name count each payload once', async () => {
  const manyKeys = Array.from({ length: 700 }, (_value, index) => [`${index}@example.org`, 1]);
  const text = JSON.stringify(Object.fromEntries(manyKeys));
  const { readReport } = await startReplayedProject({
    'one.json': text,
    'two.json': text,
    'three.json': '{"other@example.org":1}',
  });

  expect(await readReport('markdown')).toContain(
    '## Causes\n\n- **3 payloads:** `/*` must be an array\n\n',
  );
});
