import { gzipSync } from 'node:zlib';
import { screen } from '@testing-library/react-native';
import { createOrderLog, createRareBreakLog, formatOrder } from '../support/orderLogFixtures';
import { pressControl } from '../support/renderApp';
import { expectText, renderFinishedScan } from '../support/scanPageSteps';

/** It has a regression, a payload that fails the baseline, and a parse error. */
const MIXED_LOG = {
  name: 'orders.jsonl',
  content: [formatOrder(1), formatOrder(2, { amount: 0 }), '{"id":"a"}', '{,}'].join('\n'),
};

async function renderReplayAfterScan(file) {
  await renderFinishedScan(file);
  await pressControl('Back');
}

test("Replay states a complete scan's coverage once, in the scan's row", async () => {
  await renderReplayAfterScan(MIXED_LOG);

  await expectText('1 would break. Of 4 read, 2 could not show a regression.');
  expect(screen.queryByText(/The scan read/)).toBeNull();
});

test('Replay says below its headline that a scan is partial', async () => {
  const content = gzipSync(createOrderLog(8000).content).subarray(0, 10_000);

  await renderReplayAfterScan({ name: 'orders.jsonl.gz', content });

  await expectText(/^The scan is partial/);
});

test("Replay shows no bar of a stable corpus below a scan's regressions", async () => {
  await renderReplayAfterScan(createRareBreakLog(20, 17));

  await expectText('1 scanned payload would break');
  expect(screen.queryByLabelText('1 stable')).toBeNull();
});

test("the project's card shows no counts of a stable corpus below a scan's regressions", async () => {
  await renderReplayAfterScan(createRareBreakLog(20, 17));

  await pressControl(/^Back/);

  await screen.findByRole('button', { name: /, 1 scanned payload would break/ });
  expect(screen.queryByText('1 stable')).toBeNull();
});
