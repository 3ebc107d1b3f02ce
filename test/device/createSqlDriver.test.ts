import { createSqlDriver } from '../../src/device/createSqlDriver';
import { openDatabase } from '../../src/device/openDatabase';

jest.mock('../../src/device/openDatabase', () => ({ openDatabase: jest.fn() }));

/** Records what the driver passes to react-native-nitro-sqlite. */
function installConnection(rows = []) {
  const commands = [];
  jest.mocked(openDatabase).mockResolvedValue({
    async executeAsync(query, params) {
      commands.push({ query, params });
      return { rows: { _array: rows } };
    },
    async executeBatchAsync(batch) {
      commands.push(...batch);
    },
  });
  return commands;
}

test('a view is bound as a buffer of only its own bytes', async () => {
  const commands = installConnection();
  const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

  await createSqlDriver().runBatch([{ sql: 'INSERT', params: [view] }]);

  expect(commands[0].params).toStrictEqual([Uint8Array.of(2, 3).buffer]);
});

test('an empty parameter list is omitted', async () => {
  const commands = installConnection();

  await createSqlDriver().runBatch([{ sql: 'DELETE', params: [] }]);

  expect(commands).toStrictEqual([{ query: 'DELETE', params: undefined }]);
});

test('a BLOB column is returned as a Uint8Array', async () => {
  installConnection([{ id: 'a', size: 2, label: null, bytes: Uint8Array.of(7, 8).buffer }]);

  const rows = await createSqlDriver().runQuery({ sql: 'SELECT' });

  expect(rows).toEqual([{ id: 'a', size: 2, label: null, bytes: Uint8Array.of(7, 8) }]);
});

test('calls made while the database opens keep their order', async () => {
  const commands = installConnection();
  const driver = createSqlDriver();

  await Promise.all([
    driver.runQuery({ sql: 'FIRST' }),
    driver.runBatch([{ sql: 'SECOND' }]),
    driver.runQuery({ sql: 'THIRD' }),
  ]);

  expect(commands.map(command => command.query)).toEqual(['FIRST', 'SECOND', 'THIRD']);
});

test('the call after a failed open opens the database again', async () => {
  installConnection([{ count: 1 }]);
  jest.mocked(openDatabase).mockRejectedValueOnce(new Error('unable to open database file'));
  const driver = createSqlDriver();

  await expect(driver.runQuery({ sql: 'SELECT' })).rejects.toThrow('unable to open');

  expect(await driver.runQuery({ sql: 'SELECT' })).toEqual([{ count: 1 }]);
});
