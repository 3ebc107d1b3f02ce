import { saveSettings } from '../../src/store/settings/saveSettings';
import { startupQuery } from '../../src/store/startup/startupQuery';
import { selectEditorFontSize } from '../../src/store/state/settingsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { getQueryState, restartStore, startStore } from '../support/startStore';

async function createServicesWithLaterDatabase() {
  const services = await createFakeServices();
  await services.sqlDriver.runQuery({ sql: 'PRAGMA user_version = 99' });
  return services;
}

test('a database from a later version is refused', async () => {
  const { store } = await startStore(await createServicesWithLaterDatabase());

  expect(getQueryState(store, startupQuery)).toEqual({
    status: 'error',
    failure: { code: 'databaseTooNew' },
  });
});

test('a database from a later version is not modified', async () => {
  const services = await createServicesWithLaterDatabase();
  const originalBytes = services.sqlDriver.exportFile();

  await startStore(services);

  expect(services.sqlDriver.exportFile()).toEqual(originalBytes);
});

test('a damaged database gives an error state', async () => {
  const services = await createFakeServices({ databaseBytes: new Uint8Array(4096).fill(7) });

  const { store } = await startStore(services);

  expect(getQueryState(store, startupQuery)).toEqual({
    status: 'error',
    failure: { code: 'databaseError', detail: 'file is not a database' },
  });
});

test('leftover temporary files are deleted', async () => {
  const services = await createFakeServices();
  await services.fileService.createTemporaryFile('report.md');

  await startStore(services);

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});

test('stored settings are loaded', async () => {
  const { store, services } = await startStore();
  await store.dispatch(saveSettings({ editorFontSize: 17 }));

  const restarted = await restartStore(services);

  expect(selectEditorFontSize(restarted.store.getState())).toBe(17);
});
