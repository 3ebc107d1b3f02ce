import { startStoreWithProject } from '../../support/startStore';
import { openPackageBytes, savePackageBytes } from './packageHarness';

const MEGABYTE = 1024 * 1024;

function countBytes(value) {
  if (typeof value === 'string' || ArrayBuffer.isView(value)) {
    return value.length;
  }
  const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
  return children.reduce((sum, child) => sum + countBytes(child), 8);
}

/** Appends the size of the arguments and of the result of every call to `sizes`. */
function recordTransferSizes(service, methodName, sizes) {
  const callMethod = service[methodName];
  service[methodName] = async (...parameters) => {
    const result = await callMethod(...parameters);
    sizes.push(countBytes(parameters), countBytes(result));
    return result;
  };
}

test('a 12 MB corpus is saved and opened in transfers of at most 2 MB', async () => {
  const payloads = Object.fromEntries(
    Array.from({ length: 24 }, (_, index) => [`${index}.json`, `${index}`.padEnd(MEGABYTE / 2)]),
  );
  const app = await startStoreWithProject({ payloads });
  const { engineWorker, fileService, sqlDriver } = app.services;
  const sizes = [];
  recordTransferSizes(engineWorker, 'runTask', sizes);
  recordTransferSizes(fileService, 'readFile', sizes);
  recordTransferSizes(fileService, 'appendFile', sizes);
  recordTransferSizes(sqlDriver, 'runQuery', sizes);
  recordTransferSizes(sqlDriver, 'runBatch', sizes);

  await openPackageBytes(app, await savePackageBytes(app));

  expect(Math.max(...sizes)).toBeLessThan(2 * MEGABYTE);
});
