import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { createHar } from '../../support/harFixtures';
import {
  createMixedLog,
  createOrderLog,
  formatOrder,
  ORDER_SCHEMAS,
} from '../../support/orderLogFixtures';
import { SHOP_API } from '../../support/replayApiFixtures';
import { getButton, getDialogButton, waitForText } from '../support/controls';
import { openAddMenu, pickCapture } from '../support/corpus';
import { keepNextToast, simulateFullStorage } from '../support/faults';
import { pickFiles } from '../support/files';
import { reloadApp } from '../support/fixtures';
import { closeDetail, openSection } from '../support/navigation';
import { openProject } from '../support/projects';
import { pickScanFile, scanFile, startSuspendedScan } from '../support/scan';
import { setSchema } from '../support/schemas';
import { AWKWARD_PROJECT, createList, LONG_FILE_NAME } from './projectContents';
import type { Scenario } from './runScenario';

const ORDER_PROJECT = {
  ...ORDER_SCHEMAS,
  payloads: {
    'paid.json': formatOrder(1),
    'free.json': formatOrder(2, { amount: 0 }),
    'no-sku.json': formatOrder(3, { items: [{}] }),
  },
};

async function compareFiles(page: Page, sides: { baseline: string; candidate: string }) {
  await getButton(page, 'Compare two versions').click();
  for (const side of ['baseline', 'candidate']) {
    const name = `${side}.json`;
    await pickFiles(getButton(page, `Choose the ${side}`), [{ name, content: sides[side] }]);
    await waitForText(page, name);
  }
}

async function pickAnotherFile(page: Page, file) {
  await getButton(page, 'Scan actions').click();
  await pickFiles(getDialogButton(page, 'Scan another file'), [file]);
}

function scrollTo(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
}

export const SCAN_SCENARIOS: Scenario[] = [
  {
    name: 'scan: from a long capture to the evidence',
    isMain: true,
    async run(page, reportState) {
      const log = createMixedLog(50_000);
      await openProject(page, ORDER_PROJECT);
      await pickCapture(page, log);
      await reportState('scan-offered', { text: 'Scan all 50,000' });
      await closeDetail(page);
      await openSection(page, 'Replay');
      await reportState('scan-entry-not-replayed');
      await pickScanFile(page, log);
      await reportState('scan-setup', { text: 'First payload' });
      const resumeScan = await startSuspendedScan(page, 8);
      await reportState('scan-running', { isBusy: true });
      await closeDetail(page);
      await reportState('scan-row-running', { isBusy: true });
      await keepNextToast(page);
      await resumeScan();
      await reportState('scan-row-finished', { toast: 'finished' });
      await getButton(page, /^Scan of /).click();
      await reportState('scan-finished', { text: /^Add \d+ examples/ });
      await getButton(page, /^Add \d+ examples/).click();
      await reportState('scan-examples-added', { text: 'See the evidence' });
      await getButton(page, 'See the evidence').click();
      await reportState('scan-example-evidence', { text: 'Evidence · 1 of 7' });
    },
  },
  {
    name: 'scan: stopped, replaced, outdated and discarded',
    async run(page, reportState) {
      await openProject(page, ORDER_PROJECT);
      await pickScanFile(page, createMixedLog(50_000));
      await startSuspendedScan(page);
      await getButton(page, 'Stop and see results').click();
      await reportState('scan-stopped', { text: /^Stopped after/ });
      await reloadApp(page);
      await getButton(page, /^Orders, /).click();
      await openSection(page, 'Replay');
      await getButton(page, /^Scan of /).click();
      await reportState('scan-examples-expired', { text: /^Examples can be added only/ });
      await pickAnotherFile(page, createOrderLog(10));
      await reportState('scan-setup-replaces', { text: /^This replaces/ });
      await closeDetail(page);
      await setSchema(page, 'Candidate', ORDER_SCHEMAS.baseline);
      await openSection(page, 'Replay');
      await reportState('scan-row-outdated', { text: 'Outdated' });
      await getButton(page, /^Scan of /).click();
      await reportState('scan-outdated', { text: 'This scan is outdated.' });
      await getButton(page, 'Discard').click();
      await reportState('scan-discard', { text: 'Discard this scan?' });
    },
  },
  {
    name: 'scan: clean, damaged and unreadable files',
    async run(page, reportState) {
      await openProject(page, ORDER_SCHEMAS);
      await openSection(page, 'Replay');
      await reportState('scan-entry-no-payloads');
      await scanFile(page, createOrderLog(3000));
      await reportState('scan-no-regressions', { text: 'No regressions' });
      await closeDetail(page);
      await reportState('scan-row-no-payloads');

      const envelopes = createOrderLog(20_000, lineNumber =>
        lineNumber % 900 === 0 ? '{"level":"info"}' : `{"body":${formatOrder(lineNumber)}}`,
      );
      const content = gzipSync(envelopes.content).subarray(0, 30_000);
      await pickCapture(page, { name: `${LONG_FILE_NAME}l.gz`, content });
      await page.getByRole('textbox', { name: /^Envelope pointer/ }).fill('/body');
      await reportState('scan-setup-gzipped', { text: 'Nothing at the envelope pointer' });
      await getButton(page, 'Start the scan').click();
      await reportState('scan-truncated', { text: 'The rest was not checked.' });
      await scrollTo(page, 'Skipped');
      await reportState('scan-skipped');

      await pickAnotherFile(page, { name: 'orders.yaml', content: 'id: 1' });
      await reportState('scan-setup-unreadable', { text: 'This file could not be read' });
      await pickFiles(getButton(page, 'Choose another file'), [createOrderLog(10)]);
      await waitForText(page, 'First payload');
      await simulateFullStorage(page);
      await getButton(page, 'Start the scan').click();
      await reportState('scan-failed', { text: 'The scan has no result' });
    },
  },
  {
    name: 'scan: obstacles',
    async run(page, reportState) {
      const payloads = createList(1998, index => [`${index}.json`, formatOrder(index)]);
      await openProject(page, { ...ORDER_SCHEMAS, payloads: Object.fromEntries(payloads) });
      await pickFiles(await openAddMenu(page, 'Import a capture'), [
        { ...createOrderLog(30), name: 'november.jsonl' },
        { ...createMixedLog(3000), name: 'december.jsonl' },
      ]);
      await reportState('scan-offered-several', { text: 'Scan a file that does not fit' });
      await getButton(page, 'Scan december.jsonl').click();
      await reportState('scan-corpus-nearly-full', { text: /^The corpus has room for 2/ });
      await getButton(page, 'Add 2 examples to the corpus').click();
      await reportState('scan-examples-omitted', { text: /more did not fit/ });
      await pickAnotherFile(page, createMixedLog(3000));
      await getButton(page, 'Start the scan').click();
      await reportState('scan-corpus-full', { text: 'The corpus is too full for examples.' });
      await getButton(page, 'Open the corpus').click();
      await setSchema(page, 'Candidate', '{"$ref":"#/$defs/missing"}');
      await openSection(page, 'Replay');
      await getButton(page, /^Scan of /).click();
      await pickFiles(getButton(page, 'Scan again'), [createOrderLog(30)]);
      await reportState('scan-setup-fails-closed', { text: 'The candidate fails closed.' });
    },
  },
  {
    name: 'scan: many causes with long pointers',
    async run(page, reportState) {
      const { baseline, candidate, payloads } = AWKWARD_PROJECT;
      const deepText = payloads[LONG_FILE_NAME].replace(/\n/g, '');
      const lines = [deepText, ...createList(9, index => `{"field${index}":1}`)];
      const schema = { ...JSON.parse(candidate), additionalProperties: { type: 'string' } };
      await openProject(page, { baseline, candidate: JSON.stringify(schema) });
      await scanFile(
        page,
        createOrderLog(120_000, number => lines[(number - 1) % lines.length]),
      );
      await reportState('scan-many-causes', { text: /^Show \d+ more causes/ });
    },
  },
  {
    name: 'scan: from Compare two versions',
    async run(page, reportState) {
      await compareFiles(page, ORDER_SCHEMAS);
      await pickFiles(getButton(page, 'Add payloads'), [createMixedLog(5000)]);
      await reportState('scan-comparison', { text: 'Scan every payload' });
      await getButton(page, 'Compare and scan').click();
      await reportState('scan-comparison-result', { text: /^Add \d+ examples/ });
    },
  },
  {
    name: 'scan: an API',
    async run(page, reportState) {
      const { entries } = JSON.parse(SHOP_API.traffic).log;
      await compareFiles(page, SHOP_API);
      await getButton(page, 'Compare').click();
      await waitForText(page, /^Traffic covers/);
      await pickScanFile(page, createOrderLog(10));
      await reportState('scan-setup-assignment', { text: 'Choose an operation' });
      await closeDetail(page);
      const content = createHar(createList(300, () => entries).flat());
      await pickScanFile(page, { name: 'shop.har', content });
      await reportState('scan-setup-har', { text: 'Bodies to read' });
      await getButton(page, 'Start the scan').click();
      await reportState('scan-api', { text: /^Add \d+ example/ });
      await scrollTo(page, 'Verdicts');
      await reportState('scan-api-verdicts');
      await scrollTo(page, /^Operations$/);
      await reportState('scan-api-operations');
    },
  },
];
