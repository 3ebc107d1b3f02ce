import { storeDrafts } from '../../src/store/drafts/storeDrafts';
import { runReplay } from '../../src/store/replay/runReplay';
import { deleteAllData } from '../../src/store/settings/deleteAllData';
import { setDraftText } from '../../src/store/state/draftsSlice';
import { startStoreWithProject } from '../support/startStore';

test('no deleted text stays in the database file', async () => {
  const { store, services, projectId } = await startStoreWithProject({
    name: 'SECRET name',
    candidate: '{"required":["SECRET keyword"]}',
    payloads: { 'SECRET.json': `{"a":"${'SECRET value '.repeat(2000)}"}` },
  });
  store.dispatch(setDraftText({ projectId, draftKey: 'patch', text: 'SECRET draft' }));
  await store.dispatch(storeDrafts());
  await store.dispatch(runReplay({ projectId }));
  expect(Buffer.from(services.sqlDriver.exportFile()).includes('SECRET')).toBe(true);

  await store.dispatch(deleteAllData()).unwrap();

  expect(Buffer.from(services.sqlDriver.exportFile()).includes('SECRET')).toBe(false);
});

test('temporary files are deleted', async () => {
  const { store, services } = await startStoreWithProject();
  await services.fileService.createTemporaryFile('report.md');

  await store.dispatch(deleteAllData()).unwrap();

  expect(services.fileService.countTemporaryFiles()).toBe(0);
});
