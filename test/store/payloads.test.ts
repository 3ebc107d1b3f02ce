import { addPayload } from '../../src/store/payloads/addPayload';
import { savePayload } from '../../src/store/payloads/savePayload';
import { createSnapshot } from '../../src/store/snapshots/createSnapshot';
import { computeSha256 } from '../fakes/createFakeServices';
import {
  getPayloadId,
  getWorkspace,
  readPayloadTexts,
  startStoreWithProject,
} from '../support/startStore';

test.each([
  ['CRLF', '{\r\n  "a": 1\r\n}\r\n'],
  ['a byte order mark', '\ufeff{}'],
  ['NUL', '{"a":"\u0000"}'],
  ['non-ASCII text', '"Öl 🚚"'],
  ['no text', ''],
])('a payload with %s is stored byte for byte', async (_description, text) => {
  const { store } = await startStoreWithProject({ payloads: { 'a.json': text } });

  expect(await readPayloadTexts(store)).toEqual({ 'a.json': text });
  expect(getWorkspace(store).payloads[0].sha256).toBe(computeSha256(text));
});

test('an empty payload is a parse error at line 1, column 1', async () => {
  const { store } = await startStoreWithProject({ payloads: { 'a.json': '' } });

  expect(getWorkspace(store).payloads[0].inspection.parseError).toMatchObject({
    line: 1,
    column: 1,
  });
});

test('text with a raw lone surrogate is refused with its position', async () => {
  const { store, projectId } = await startStoreWithProject();

  const adding = store.dispatch(addPayload({ projectId, fileName: 'a', text: '[\n"🚚\ud800"]' }));

  await expect(adding.unwrap()).rejects.toEqual({ code: 'loneSurrogate', line: 2, column: 3 });
});

test('an edit beyond 5 MB is refused with its size in bytes', async () => {
  const { store, projectId } = await startStoreWithProject({ payloads: { 'a.json': '1' } });
  const payloadId = getPayloadId(store, 'a.json');

  const saving = store.dispatch(savePayload({ projectId, payloadId, text: 'é'.repeat(2621441) }));

  await expect(saving.unwrap()).rejects.toEqual({
    code: 'limitExceeded',
    limitName: 'documentBytes',
    actualValue: 5242882,
    fileName: 'a.json',
  });
});

test('a save on a full disk keeps the stored text', async () => {
  const { store, services, projectId } = await startStoreWithProject({ payloads: { a: '1' } });
  const payloadId = getPayloadId(store, 'a');
  services.sqlDriver.limitFreePages(1);

  const saving = store.dispatch(savePayload({ projectId, payloadId, text: '1'.repeat(50000) }));

  await expect(saving.unwrap()).rejects.toEqual({ code: 'storageFull' });
  expect(await readPayloadTexts(store)).toEqual({ a: '1' });
});

test('a write that changes no payload keeps the identity of the payload list', async () => {
  const { store, projectId } = await startStoreWithProject({ payloads: { 'a.json': '1' } });
  const { payloads } = getWorkspace(store);

  await store.dispatch(createSnapshot({ projectId, label: 'v1' })).unwrap();

  expect(getWorkspace(store).payloads).toBe(payloads);
});
