import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { dismissToast, getButton, getDialogButton } from '../support/controls';
import { importFiles, openAddMenu, pickCapture } from '../support/corpus';
import { getEditorContent, setEditorText } from '../support/editor';
import { keepNextToast, simulateFullStorage, suspendEngine } from '../support/faults';
import { pickFiles } from '../support/files';
import { closeDetail } from '../support/navigation';
import { openPayloadView } from '../support/payloadTree';
import { createProject, openProject } from '../support/projects';
import { pickSchemaFiles } from '../support/schemas';
import {
  createList,
  createOrder,
  createOrderProject,
  formatJson,
  LONG_FILE_NAME,
} from './projectContents';
import type { Scenario } from './runScenario';

const LARGE_PAYLOAD = `[\n${'"abcdefghijkl",\n'.repeat(327_679)}"abcdefghij"\n]`;

const HAR_TEXT = createHar([
  ...createList(14, index =>
    createHarEntry({
      method: index % 3 === 0 ? 'POST' : 'GET',
      url: `https://api.example.com/v1/orders/${index}`,
      status: index % 5 === 0 ? 422 : 200,
      content: createJsonBody(JSON.stringify(createOrder(index % 11))),
    }),
  ),
  createHarEntry({ content: { mimeType: 'text/javascript', text: 'var a' } }),
  createHarEntry({ method: 'OPTIONS', status: 204, content: {} }),
]);

const RESOURCE_NAMES = ['orders', 'customers', 'refunds', 'subscription_schedules', 'invoices'];

const LARGE_HAR_TEXT = createHar(
  createList(400, index =>
    createHarEntry({
      method: index % 7 === 0 ? 'POST' : 'GET',
      url: `https://${index % 4 === 0 ? 'eu.' : ''}api.example.com/v${index % 3}/${RESOURCE_NAMES[index % 5]}/${index}${index % 11 < 4 ? '/items' : ''}`,
    }),
  ),
);

const PAGE_TEXT = formatJson({
  data: createList(12, createOrder),
  links: { next: ['/orders?page=2'] },
});

const EVENT_LINES = createList(2500, index =>
  index === 3 ? '{"body":' : JSON.stringify({ sequence: index, body: createOrder(index) }),
).join('\n');

export const CORPUS_SCENARIOS: Scenario[] = [
  {
    name: 'corpus: import and manage',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      const importItem = await openAddMenu(page, 'Import files');
      await reportState('corpus-add-menu');
      const resumeEngine = await suspendEngine(page);
      await pickFiles(importItem, [
        { name: LONG_FILE_NAME, content: '{"a":1,"a":2}' },
        { name: 'copy.json', content: '{"a":1,"a":2}' },
        { name: 'dump.json', content: ' '.repeat(5_500_000) },
        { name: 'windows-export.json', content: Buffer.from('\uFEFF{}', 'utf16le') },
      ]);
      await reportState('corpus-import-progress', { isBusy: true });
      await resumeEngine();
      await reportState('corpus-import-summary', { text: 'Imported 2 payloads' });
      await getDialogButton(page, 'Done').click();
      await getButton(page, 'Actions for order-10481.json').click();
      await reportState('corpus-row-menu');
      await getDialogButton(page, 'Rename').click();
      await reportState('corpus-rename');
      await getDialogButton(page, 'Cancel').click();
      await page.getByRole('searchbox').fill('refund');
      await reportState('corpus-no-matches');
      await page.getByRole('searchbox').clear();
      await getButton(page, 'Select').click();
      await page.getByRole('checkbox', { name: /^order-10480/ }).click();
      await page.getByRole('checkbox', { name: /^order-10482/ }).click();
      await reportState('corpus-selection');
      await getButton(page, 'Delete 2').click();
      await reportState('corpus-delete-confirmation');
      await getDialogButton(page, 'Cancel').click();
      await page.getByRole('searchbox').fill('10480');
      await reportState('corpus-selection-under-search', { text: '1 not shown' });
      await getButton(page, 'Delete 2').click();
      await reportState('corpus-delete-hidden-rows');
    },
  },
  {
    name: 'corpus: convert and fix files',
    async run(page, reportState) {
      await openProject(page, createOrderProject(1));
      await importFiles(page, [
        { name: 'exported.json', content: '\uFEFF{"id": 1}' },
        { name: 'settings.json', content: '{\n  // Retries\n  "count": 2,\n}' },
        { name: 'truncated.json', content: '// Cut off\n{"id":' },
      ]);
      await getButton(page, 'Select').click();
      await getButton(page, 'Select all').click();
      await reportState('corpus-repair-offer');
      await getButton(page, 'Remove BOM, comments and trailing commas').click();
      await reportState('corpus-repair-confirmation', { text: 'Fix 2 payloads?' });
      await getDialogButton(page, 'Fix').click();
      await dismissToast(page, /Fixed 2 payloads/);
      await pickFiles(await openAddMenu(page, 'Import files'), [
        { name: 'orders.yaml', content: 'id: ord_1\namount: 12.50\n---\nid: ord_2\namount: 3' },
        { name: 'refund.jsonc', content: '{"id": "re_1", /* Partial */}' },
        { name: 'from-chat.yml', content: '```yaml\nid: ord_3\n```' },
      ]);
      await reportState('capture-converted', { text: '3 payloads to add' });
    },
  },
  {
    name: 'corpus: payload editor',
    async run(page, reportState) {
      await openProject(page, createOrderProject(3));
      await page.evaluate(text => navigator.clipboard.writeText(text), formatJson(createOrder(7)));
      await (await openAddMenu(page, 'Paste')).click();
      await reportState('corpus-paste', { text: 'Not in the corpus yet' });
      await setEditorText(page, '{\n  "id": "ord_10481",\n  "amount": 5,\n}');
      await reportState('payload-parse-error', { text: 'Trailing comma' });
      await setEditorText(page, '{\n  "id": "ord_10481",\n  "city": "東京"\n}');
      await getEditorContent(page).click();
      await reportState('payload-unsaved');
      await getEditorContent(page).blur();
      await getButton(page, 'Discard changes').click();
      await reportState('payload-discard-confirmation', { text: 'Discard unsaved changes?' });
      await getDialogButton(page, 'Discard').click();
      await importFiles(page, [{ name: 'catalog.json', content: LARGE_PAYLOAD }]);
      await openPayloadView(page, 'catalog.json', 'Text');
      await reportState('payload-5-mb', { text: /^Valid JSON · / });
      await closeDetail(page);
      await openPayloadView(page, 'order-10480.json', 'Text');
      await setEditorText(page, '{"amount":5}');
      await simulateFullStorage(page);
      await keepNextToast(page);
      await getButton(page, 'Save').click();
      await reportState('payload-storage-full', { toast: 'Storage is full' });
    },
  },
  {
    name: 'corpus: capture import',
    async run(page, reportState) {
      await createProject(page, 'Orders');
      await pickCapture(page, { name: 'checkout-session.har', content: HAR_TEXT });
      await reportState('capture-har', { text: 'to add' });
      await page.getByText('The status has no body').scrollIntoViewIfNeeded();
      await reportState('capture-skipped-entries');
      await getButton(page, 'Cancel').click();
      await pickCapture(page, { name: 'truncated.zip', content: 'PK\x03\x04' });
      await reportState('capture-error');
      await closeDetail(page);
      const resumeEngine = await suspendEngine(page);
      await pickCapture(page, { name: 'events.ndjson', content: EVENT_LINES });
      await reportState('capture-reading', { isBusy: true });
      await resumeEngine();
      const pointerField = page.getByRole('textbox', { name: 'Envelope pointer' });
      await pointerField.fill('body');
      await reportState('capture-pointer-error');
      await pointerField.fill('/body');
      await getButton(page, /^Import first/).click({ trial: true });
      await reportState('capture-over-limit');
      await getButton(page, /^Import first/).click();
      await reportState('corpus-limit-reached', { text: 'This project is full.' });
    },
  },
  {
    name: 'corpus: capture choices',
    async run(page, reportState) {
      await createProject(page, 'Orders');
      await pickCapture(page, { name: 'traffic.json', content: LARGE_HAR_TEXT });
      await getButton(page, 'Show more').scrollIntoViewIfNeeded();
      await reportState('capture-endpoints');
      await getButton(page, 'Deselect all').click();
      await page.getByRole('searchbox').fill('subscription_schedules/{id}/items');
      await page.getByRole('checkbox').first().click();
      await getButton(page, /^Import \d{1,2} payload/).click({ trial: true });
      await reportState('capture-endpoint-search');
      await page.getByRole('searchbox').fill('payouts');
      await reportState('capture-endpoint-no-matches');
      await page.getByRole('tab', { name: 'Requests' }).click();
      await reportState('capture-no-endpoints', { text: 'No request with a JSON body' });
      await getButton(page, 'Cancel').click();
      await pickCapture(page, { name: 'page-1.json', content: PAGE_TEXT });
      await page.getByRole('radio', { name: 'Each item of /data' }).click();
      await reportState('capture-nested-array', { text: '12 payloads to add' });
      await getButton(page, 'Cancel').click();
      const valuesText = createList(4, index => formatJson(createOrder(index))).join('\n');
      await pickCapture(page, { name: 'dump.json', content: valuesText.slice(0, -20) });
      await reportState('capture-truncated-values', { text: '3 payloads to add' });
    },
  },
  {
    name: 'corpus: captures by other routes',
    async run(page, reportState) {
      await createProject(page, 'Orders');
      await page.evaluate(text => navigator.clipboard.writeText(text), HAR_TEXT);
      await (await openAddMenu(page, 'Paste')).click();
      await reportState('capture-pasted', { text: '14 payloads to add' });
      await getButton(page, 'Cancel').click();
      await pickFiles(await openAddMenu(page, 'Import files'), [
        { name: 'list1.json', content: '[{"id":1},{"id":2},{"id":3}]' },
        { name: 'list2.json', content: '[]' },
        { name: 'twice.json', content: '{"a":1}{"a":1}' },
      ]);
      await reportState('capture-whole-arrays', { text: '4 payloads to add' });
      await page.getByRole('switch', { name: /^Split the array/ }).click();
      await page.getByText('Has no items').scrollIntoViewIfNeeded();
      await reportState('capture-empty-array', { text: 'Has no items' });
      await getButton(page, 'Cancel').click();
      await keepNextToast(page);
      await pickSchemaFiles(page, 'Baseline', [{ name: 'traffic.har', content: HAR_TEXT }]);
      await reportState('schema-import-har', { toast: 'not a schema' });
    },
  },
];
