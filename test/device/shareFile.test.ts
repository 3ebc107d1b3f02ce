import { mockDevice, resetDevice } from './mockFileLibraries';
import { mockShareSheet } from './mockShareLibrary';
import { fileURLToPath } from 'node:url';
import { runReplay } from '../../src/store/replay/runReplay';
import { exportReport } from '../../src/store/reports/exportReport';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { seedProject } from '../support/startStore';
import { listAppFiles, startDeviceStore } from './startDeviceStore';

async function shareReport(platformName, { isDismissed = false } = {}) {
  resetDevice(platformName);
  mockShareSheet.isDismissed = isDismissed;
  const store = await startDeviceStore();
  const projectId = await seedProject(store, AMOUNT_PROJECT);
  await store.dispatch(runReplay({ projectId })).unwrap();
  const request = { projectId, format: 'json', filter: { kind: 'all' } };
  return (await store.dispatch(exportReport(request))).payload;
}

test.each(['android', 'ios'])('on %s, the receiver can read the report later', async name => {
  await shareReport(name);

  const bytes = mockDevice.files.get(fileURLToPath(mockShareSheet.receivedUrl));

  expect(JSON.parse(bytes.toString()).results).toHaveLength(2);
});

test.each([
  ['android', 'unknown'],
  ['ios', 'shared'],
])('on %s, the outcome of choosing an app is %s', async (platformName, expectedOutcome) => {
  expect(await shareReport(platformName)).toMatchObject({ outcome: expectedOutcome });
});

test('on iOS, dismissing the sheet deletes the report', async () => {
  expect(await shareReport('ios', { isDismissed: true })).toEqual({ code: 'cancelled' });
  expect(listAppFiles()).toEqual([]);
});

test('the next launch deletes a shared report', async () => {
  await shareReport('android');

  await startDeviceStore();

  expect(listAppFiles()).toEqual([]);
});
