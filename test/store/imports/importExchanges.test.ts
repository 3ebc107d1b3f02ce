import {
  adaptCaptureOptions,
  DEFAULT_CAPTURE_OPTIONS,
} from '../../../src/formats/capture/defaultCaptureOptions';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { getWorkspace } from '../../support/startStore';
import { startImportHarness } from './importHarness';

const API_OPTIONS = adaptCaptureOptions(DEFAULT_CAPTURE_OPTIONS, true);

function createHarFile(...calls: Parameters<typeof createHarEntry>[0][]) {
  return { name: 'traffic.har', content: createHar(calls.map(call => createHarEntry(call))) };
}

test('a stored payload has the exchange that the preview gave', async () => {
  const { store, runCapturePreview, runCaptureImport } = await startImportHarness();
  const { exchanges } = await runCapturePreview(createHarFile({ status: 404 }));

  await runCaptureImport(createHarFile({ status: 404 }));

  expect(exchanges).toMatchObject([{ method: 'GET', path: '/orders', status: 404 }]);
  expect(getWorkspace(store).payloads.map(payload => payload.exchange)).toEqual(exchanges);
});

test('a payload from another format has no exchange', async () => {
  const { store, runCaptureImport } = await startImportHarness();

  await runCaptureImport({ name: 'orders.jsonl', content: '{}' });

  expect(getWorkspace(store).payloads[0]).not.toHaveProperty('exchange');
});

describe('with Skip duplicates', () => {
  test.each([
    ['path', { url: 'https://api.example.com/refunds?token=1' }, 2],
    ['method', { method: 'DELETE' }, 2],
    ['status', { status: 404 }, 2],
    ['request', { postData: createJsonBody('{}') }, 2],
    ['host', { url: 'https://staging.example.com/orders?token=1' }, 1],
  ])('an API project counts an equal body of another %s', async (_part, call, count) => {
    const { runCaptureImport } = await startImportHarness();

    const outcome = await runCaptureImport(createHarFile({}, call), {
      ...API_OPTIONS,
      skipsDuplicates: true,
    });

    expect(outcome.payloadCount).toBe(count);
  });

  test('an API project skips a call that it has stored', async () => {
    const { runCaptureImport } = await startImportHarness();
    const options = { ...API_OPTIONS, skipsDuplicates: true };
    await runCaptureImport(createHarFile({}), options);

    expect((await runCaptureImport(createHarFile({}), options)).payloadCount).toBe(0);
  });

  test('a plain project skips an equal body of any call', async () => {
    const { runCaptureImport } = await startImportHarness();

    const outcome = await runCaptureImport(createHarFile({}, { status: 404 }), {
      skipsDuplicates: true,
    });

    expect(outcome.payloadCount).toBe(1);
  });
});
