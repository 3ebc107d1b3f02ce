import { chooseSideFiles } from '../../../src/store/comparison/chooseSide';
import { cancelJob } from '../../../src/store/jobs/cancelJob';
import {
  setComparedRole,
  setComparedSchemaOptions,
} from '../../../src/store/state/comparisonSlice';
import { selectForegroundJob } from '../../../src/store/state/jobsSlice';
import { goBack } from '../../../src/store/state/navigationSlice';
import { openProject } from '../../../src/store/workspace/openProject';
import {
  API_BASELINE,
  API_CANDIDATE,
  createGetItem,
  createOrdersApi,
  createZipFile,
  INCOMPLETE_API,
  ORDER_TRAFFIC,
  TWO_API_ZIP,
} from '../../support/descriptionFileFixtures';
import {
  createJsonFile,
  PUBLISHED_BASELINE,
  PUBLISHED_CANDIDATE,
} from '../../support/schemaFileFixtures';
import { getWorkspace, readText, waitUntilIdle } from '../../support/startStore';
import { startComparisonHarness } from './comparisonHarness';

const YAML_TEXT = `openapi: 3.0
paths:
  /orders:
    get:
      responses:
        200:
          content:
            application/json:
              schema: {type: object}
`;

async function startApiComparison(baseline = API_BASELINE, candidate = API_CANDIDATE) {
  const harness = await startComparisonHarness();
  await harness.pickSide('baseline', baseline);
  await harness.pickSide('candidate', candidate);
  return harness;
}

async function readSummary(file) {
  const { pickSide } = await startComparisonHarness();
  return (await pickSide('baseline', file)).content.description.summary;
}

describe('Compare', () => {
  test('replays requests and responses against two whole APIs', async () => {
    const { pickPayloads, compare } = await startApiComparison();
    await pickPayloads(ORDER_TRAFFIC);

    expect(await compare()).toMatchObject({
      name: 'Orders API',
      schemaOptions: { profile: 'full' },
      verdictCounts: { stable: 3, unmatched: 3 },
    });
  });

  test('stores a JSON description verbatim', async () => {
    const content = `${JSON.stringify(createOrdersApi(), null, 3)}\r\n`;
    const { store, compare } = await startApiComparison({ name: 'a.json', content });

    await store.dispatch(openProject({ projectId: (await compare()).id }));

    expect(await readText(store, getWorkspace(store).schemas.baseline.sha256)).toBe(content);
  });

  test('takes a description above the limit of a schema, whose text never enters the store', async () => {
    const file = createJsonFile('a.json', createOrdersApi({ description: 'x'.repeat(5_300_000) }));
    const { store, compare } = await startApiComparison(file);

    expect(JSON.stringify(store.getState()).length).toBeLessThan(10_000);
    expect((await compare()).replayStale).toBe(false);
  });

  test('leaves no description when it is cancelled after both are staged', async () => {
    const { store, services, compare } = await startApiComparison();
    const task = services.engineWorker.pauseNextTask('cacheImportedPair');
    const comparing = compare();
    await task.started;

    store.dispatch(cancelJob(selectForegroundJob(store.getState()).id));
    await expect(comparing).rejects.toEqual({ code: 'cancelled' });
    task.resume();
    await waitUntilIdle(store);

    expect(Buffer.from(services.sqlDriver.exportFile()).includes('Orders API')).toBe(false);
  });

  test('refuses a schema against a description, and names both files', async () => {
    const { compare } = await startApiComparison(API_BASELINE, PUBLISHED_CANDIDATE);

    await expect(compare()).rejects.toMatchObject({
      reason: expect.stringMatching(/“orders-2026-11.json” describes a whole API.*“order-2027-01/),
    });
  });

  test('refuses text that does not parse against a description by its parse error', async () => {
    const { compare } = await startApiComparison({ name: 'a.json', content: '' });

    await expect(compare()).rejects.toMatchObject({
      reason: expect.stringMatching(
        /^The baseline “a.json” cannot be read. Not valid JSON at line 1/,
      ),
    });
  });

  test.each([
    [true, { stillFailing: 2 }],
    [false, { stillFailing: 0 }],
  ])('follows checksFormats: %s, which is set after the sides', async (checksFormats, counts) => {
    const api = createJsonFile(
      'a.json',
      createOrdersApi({ properties: { id: { format: 'int32' } } }),
    );
    const { store, getOptions, pickPayloads, compare } = await startApiComparison(api, api);
    const content = ORDER_TRAFFIC.content.replaceAll(':1}', ':4294967296}');
    await pickPayloads({ ...ORDER_TRAFFIC, content });

    const options = { ...getOptions(), checksFormats };
    store.dispatch(setComparedSchemaOptions({ options, listedKeywords: [] }));

    expect((await compare()).verdictCounts).toMatchObject(counts);
  });

  test('does not ignore a misspelled keyword that the import has looked past', async () => {
    const api = createJsonFile('a.json', createOrdersApi({ requierd: ['sku'] }));
    const { pickPayloads, compare } = await startApiComparison(api, api);
    await pickPayloads(ORDER_TRAFFIC);

    expect(await compare()).toMatchObject({
      verdictCounts: { stable: 1 },
      outcome: { kind: 'needs_review', headline: '1 operation fails closed' },
    });
  });

  test('stores the role of plain schemas', async () => {
    const { store, compare } = await startApiComparison(PUBLISHED_BASELINE, PUBLISHED_CANDIDATE);

    store.dispatch(setComparedRole('outgoing'));

    expect((await compare()).schemaOptions.role).toBe('outgoing');
  });
});

describe('a description', () => {
  test.each([
    ['YAML with a numeric version and status', 'a.yaml', YAML_TEXT],
    ['YAML with a BOM and CRLF', 'a.yml', `\uFEFF${YAML_TEXT.replaceAll('\n', '\r\n')}`],
    ['YAML without an extension', 'api-docs', `# Orders\n---\n${YAML_TEXT}`],
    ['indented YAML', 'a.yaml', YAML_TEXT.replace(/^/gm, '  ')],
    ['YAML in flow style', 'a.yaml', '{openapi: 3.0.1, paths: {/a: {get: {}}}}'],
    ['JSON with a BOM', 'a.json', '\uFEFF{"openapi":"3.0.1","paths":{"/a":{"get":{}}}}'],
    ['JSON named as YAML', 'a.yaml', '{"openapi":"3.0.1","paths":{"/a":{"get":{}}}}'],
    ['JSONC', 'a.jsonc', '// Orders\n{"openapi":"3.0.1","paths":{"/a":{"get":{}},}}'],
  ])('is read as %s', async (_name, name, content) => {
    expect(await readSummary({ name, content })).toMatchObject({
      version: '3.0',
      operationCount: 1,
      faultCount: 0,
    });
  });

  test.each([
    ['a.json', '{"openapi":"4.0.0"}', /Version .4\.0\.0. is not supported/],
    ['a.json', '{"openapi":"3.0.0",\n}', /cannot be read at line \d, column \d/],
    ['a.yaml', 'openapi: 3.0.0\npaths: {}\npaths: {}', /line 3/i],
  ])('in %s with the text %j is refused by its cause', async (name, content, reason) => {
    await expect(readSummary({ name, content })).rejects.toEqual({
      code: 'invalidFile',
      fileName: name,
      reason: expect.stringMatching(reason),
    });
  });

  test('above 50 MB is refused', async () => {
    await expect(
      readSummary({ name: 'a.json', content: new Uint8Array(52_428_801) }),
    ).rejects.toMatchObject({ code: 'limitExceeded', limitName: 'descriptionBytes' });
  });

  test('with a missing file fails closed only in the operation that reaches it', async () => {
    expect(await readSummary(INCOMPLETE_API)).toMatchObject({
      operationCount: 2,
      faults: [
        {
          operation: { label: 'GET /orders/{id}' },
          message:
            'orders-next.json refers to ./money.yaml, which is not among the files. Add that file.',
        },
      ],
    });
  });

  test('with a broken reference names its pointer', async () => {
    const api = createOrdersApi({ items: { $ref: '#/components/schemas/Line' } });

    const { faults } = await readSummary(createJsonFile('a.json', api));

    expect(faults[0].message).toMatch(/^\/components\/schemas\/Order\/items\/\$ref: /);
  });

  test('whose paths are in a missing file cannot be compared', async () => {
    const api = createJsonFile('a.json', { openapi: '3.1.0', paths: { $ref: 'paths.yaml' } });
    const { compare } = await startApiComparison(api);

    await expect(compare()).rejects.toMatchObject({
      reason: expect.stringContaining('a.json refers to paths.yaml, which is not among the files'),
    });
  });

  test('has its vendor keywords preselected, and they are no faults', async () => {
    const api = createJsonFile('a.json', createOrdersApi({ javaType: 'Order' }));

    const { getOptions, getSide } = await startApiComparison(api);

    expect(getOptions().annotationKeywords).toEqual(['javaType']);
    expect(getSide('baseline').content.description.summary.faultCount).toBe(0);
  });

  test('shows progress while it loads, and Cancel leaves the side empty', async () => {
    const { store, services, pickSide, getSide } = await startComparisonHarness();
    const task = services.engineWorker.pauseNextTask('loadImportedSchemas');
    const picking = pickSide('baseline', API_BASELINE);
    await task.started;
    const job = selectForegroundJob(store.getState());

    store.dispatch(cancelJob(job.id));

    await expect(picking).rejects.toEqual({ code: 'cancelled' });
    expect(job.progress).toEqual({ completedCount: 1, totalCount: 3 });
    expect(getSide('baseline')).toBeNull();
  });

  test('leaves the worker when the screen is closed', async () => {
    const { store, services, getSide } = await startApiComparison();
    const { reference } = getSide('baseline').content.description;

    store.dispatch(goBack());
    await waitUntilIdle(store);

    await expect(
      services.engineWorker.runTask('encodeImportedDescription', reference),
    ).rejects.toThrow('No schema import');
  });
});

describe('a zip', () => {
  test('preselects its only API, whatever else it holds', async () => {
    const zip = createZipFile('api.zip', {
      'api/schemas/Order.yaml': 'type: object',
      'api/common.yaml': 'openapi: 3.0.0\npaths: {}',
      'api/deploy.yaml': 'kind: A\n---\nkind: B',
      'api/README.md': '# Orders',
      'api/openapi.json': JSON.stringify({
        openapi: '3.0.0',
        paths: { '/a': createGetItem({ $ref: 'schemas/Order.yaml' }) },
      }),
      'api/.DS_Store': '\0',
      '__MACOSX/api/._openapi.json': '\0',
    });

    expect(await readSummary(zip)).toMatchObject({ operationCount: 1, faultCount: 0 });
  });

  test('with several APIs cannot be compared before one is chosen', async () => {
    const { compare } = await startApiComparison(TWO_API_ZIP);

    await expect(compare()).rejects.toMatchObject({
      fileName: 'apis.zip',
      reason: 'It holds several API descriptions. Choose the one to compare.',
    });
  });

  test('with several APIs takes the choice of the other side', async () => {
    const { pickRoots, getSide } = await startApiComparison(TWO_API_ZIP, TWO_API_ZIP);

    await pickRoots('baseline', ['apis/public/openapi.json']);

    expect(getSide('candidate').content.description.reference.fileName).toBe(
      'apis/public/openapi.json',
    );
  });

  test('offers a schema of another file as a component, which one file has too', async () => {
    const zip = createZipFile('a.zip', {
      'v1/openapi.json': JSON.stringify({
        openapi: '3.0.0',
        paths: { '/a': createGetItem({ $ref: 'Order.yaml' }) },
      }),
      'v1/Order.yaml': 'type: object\nnullable: true',
    });
    const { pickRoots, getSide } = await startApiComparison(zip);

    const { content } = await pickRoots('baseline', ['Order']);

    expect(content.summary).toMatchObject({ draft: 'OpenAPI 3.0', unknownKeywords: [] });
    expect(getSide('candidate').origin.rootNames).toEqual(['Order']);
  });

  test('with an API still offers its other files as root schemas', async () => {
    const zip = createZipFile('a.zip', { 'a.json': API_BASELINE.content, 'b.json': 'true' });
    const { pickRoots } = await startApiComparison(zip);

    expect((await pickRoots('baseline', ['b.json'])).content.text).toBe('true');
  });

  test('against one file lacks no root', async () => {
    const zip = createZipFile('a.zip', { 'a.json': API_BASELINE.content, 'b.json': '{}' });

    const { getSide } = await startApiComparison(zip);

    expect(getSide('candidate').rootChoice.missingNames).toEqual([]);
  });
});

test('several picked files form one description', async () => {
  const { store, services } = await startComparisonHarness();
  services.fileService.pickNext([{ name: 'money.yaml', content: 'type: number' }, INCOMPLETE_API]);

  const { content } = await store.dispatch(chooseSideFiles({ side: 'baseline' })).unwrap();

  expect(content.description.summary).toMatchObject({ operationCount: 2, faultCount: 0 });
});

test('both sides return from one component to the whole API together', async () => {
  const { pickRoots, getSide } = await startApiComparison();
  await pickRoots('baseline', ['Order']);

  await pickRoots('baseline', []);

  expect(getSide('candidate').content.status).toBe('wholeApi');
});
