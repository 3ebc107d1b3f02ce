import { gzipSync } from 'node:zlib';
import { screen } from '@testing-library/react-native';
import { LIMITS } from '../../src/models/limits';
import {
  createOrderLog,
  createRareBreakLog,
  formatOrder,
  ORDER_SCHEMAS,
} from '../support/orderLogFixtures';
import {
  findToast,
  pressControl,
  renderApp,
  renderWorkspace,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';
import { expectText, ORDER_PROJECT, pressStart } from '../support/scanPageSteps';
import { getWorkspace } from '../support/startStore';

/** Its break is behind the payloads that a project holds. */
const LONG_LOG = createRareBreakLog(2100, 2050);
const GZIPPED_LOG = { name: 'orders.jsonl.gz', content: gzipSync(LONG_LOG.content) };
const OVERSIZED_ARRAY = {
  name: 'orders.json',
  content: `[${formatOrder(1)},${' '.repeat(LIMITS.captureBytes)}${formatOrder(2)}]`,
};

async function renderImport(menuLabel: string, ...files) {
  const app = await renderWorkspace(ORDER_PROJECT);
  app.services.fileService.pickNext(files);
  await pressControl('Add payloads');
  await pressControl(menuLabel);
  return app;
}

async function renderComparison(...payloadFiles) {
  const app = await renderApp();
  await pressControl('Compare two versions');
  for (const side of ['baseline', 'candidate']) {
    app.services.fileService.pickNext([{ name: `${side}.json`, content: ORDER_SCHEMAS[side] }]);
    await pressControl(`Choose the ${side}`);
  }
  app.services.fileService.pickNext(payloadFiles);
  await pressControl('Add payloads');
  return app;
}

test.each(['Import a capture', 'Import files'])(
  '%s scans a long log with one more tap',
  async menuLabel => {
    await renderImport(menuLabel, LONG_LOG);

    await pressControl('Scan all 2,100');

    await expectText('1 would break');
  },
);

test('the scan keeps the options of the preview', async () => {
  const log = createOrderLog(2100, line => `{"body":${formatOrder(line, { amount: 0 })}}`);
  await renderImport('Import a capture', log);
  await typeText(/^Envelope pointer/, '/body');
  await screen.findByRole('button', { name: 'Scan all 2,100', disabled: false });

  await pressControl('Scan all 2,100');

  await expectText('2,100 would break');
});

test('a capture that fits is not offered a scan', async () => {
  await renderImport('Import a capture', createOrderLog(3));

  await expectText('3 payloads to add');
  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
});

test.each([
  ['Import a capture', GZIPPED_LOG, /^A gzipped file cannot be imported\./],
  ['Import files', GZIPPED_LOG, /^A gzipped file cannot be imported\./],
  ['Import files', OVERSIZED_ARRAY, /^An import takes up to 50 MB\./],
])('%s leads to a scan of a file that it cannot take', async (menuLabel, file, expectedText) => {
  await renderImport(menuLabel, file);

  await expectText(expectedText);
  expect(screen.getByRole('button', { name: 'Start the scan' })).toBeOnTheScreen();
});

test('of several files, one is scanned and the preview remains for the others', async () => {
  await renderImport('Import a capture', createOrderLog(3), GZIPPED_LOG);
  await pressControl('Scan orders.jsonl.gz');
  await pressStart();
  await expectText('1 would break');

  await pressControl('Back');
  await pressControl('Import 3 payloads');

  expect((await findToast()).getByText(/^Imported 3 payloads/)).toBeOnTheScreen();
});

test.each([
  ['gzipped', GZIPPED_LOG],
  ['oversized', OVERSIZED_ARRAY],
])('a file from another app that is %s leads to a scan', async (_kind, file) => {
  const { services } = await renderWorkspace(ORDER_PROJECT);
  await waitUntilSettled(() => services.fileService.openFromAnotherApp(file));

  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: 'Start the scan' })).toBeOnTheScreen();
});

test('a corpus without room says so after the scan', async () => {
  const { services } = await renderImport('Import a capture', LONG_LOG);
  await pressControl('Import first 1,999');
  await findToast();
  services.fileService.pickNext([LONG_LOG]);
  await pressControl(/^Replay/, 'tab');
  await pressControl(/Scan a large capture/);

  await pressStart();

  await expectText('The corpus is too full for examples.');
  expect(screen.getByRole('button', { name: 'Add 1 example to the corpus' })).toBeDisabled();
});

describe('Compare two versions', () => {
  test('scans a long log whole, and leaves the corpus free for examples', async () => {
    const { store } = await renderComparison(LONG_LOG);

    await pressControl('Compare and scan');

    await expectText('1 would break');
    expect(getWorkspace(store).payloads).toEqual([]);
  });

  test('says that the scan leaves the corpus empty, and how to fill it instead', async () => {
    await renderComparison(LONG_LOG);

    await expectText(
      'The corpus stays empty. Turn this off to store and check only the first 2,000.',
    );
  });

  test('stores the first 2,000 payloads when the user turns the scan off', async () => {
    const { store } = await renderComparison(LONG_LOG);
    await pressControl('Scan every payload', 'switch');

    await pressControl('Compare');

    await expectText(/^2,000 replayed/);
    expect(getWorkspace(store).payloads).toHaveLength(LIMITS.payloadCount);
  });

  test('says what it leaves out when the user turns the scan off', async () => {
    await renderComparison(LONG_LOG);

    await pressControl('Scan every payload', 'switch');

    await expectText('100 items skipped');
    expect(screen.getByRole('button', { name: 'Compare' })).toBeEnabled();
  });

  test('does not promise to add the payloads of a log that it scans', async () => {
    await renderComparison(LONG_LOG);

    await pressControl(/Preview and options/);

    await expectText('Reads only the value at this JSON Pointer.');
    expect(screen.queryByText(/payloads to add$/)).toBeNull();
  });

  test('leads to the options of a gzipped log', async () => {
    await renderComparison(GZIPPED_LOG);

    await pressControl('Compare and scan');
    await pressStart();

    await expectText('1 would break');
  });

  test('says how to scan a long log that is one of several files', async () => {
    await renderComparison(LONG_LOG, createOrderLog(3));

    await expectText('A scan can check a long file whole');
  });
});
