import { createDeepPayloadText, TREE_PROJECT } from '../../support/payloadTreeFixtures';
import { getButton, getDialogButton, getRadio } from '../support/controls';
import { setEditorText } from '../support/editor';
import { suspendEngine } from '../support/faults';
import { closeDetail, openSection } from '../support/navigation';
import { getTreeRow, openPayloadView, searchTree, showPayloadView } from '../support/payloadTree';
import { openProject, openSampleApi } from '../support/projects';
import { AWKWARD_PROJECT, createList, LONG_FILE_NAME } from './projectContents';
import type { Scenario } from './runScenario';

const ORDER_NAME = 'order-10482.json';

const NESTED_TEXT = createList(20, index => `level_${20 - index}`).reduce(
  (inner, name) => `{"${name}":${inner},"visible":true}`,
  '{"reference_number":"REF-2026-11-0042"}',
);

const UNUSUAL_TEXT = JSON.stringify({
  '': 'An empty name',
  html_url: 'https://example.com/shop/orders/10482/invoices/2026-11-03?download=true&language=en',
  created: 1793697240,
  tags: ['fragile', 'gift', 'express', 'insured'],
  metadata: {},
  refunds: [],
  attachment: 'QUJD'.repeat(5000),
  a_member_name_that_is_much_longer_than_the_width_of_any_phone: 'Line one\nLine two',
});

export const PAYLOAD_TREE_SCENARIOS: Scenario[] = [
  {
    name: 'payload tree: editing',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, TREE_PROJECT);
      await openPayloadView(page, ORDER_NAME, 'Tree');
      await getTreeRow(page, 'customer').click();
      await getTreeRow(page, 'Item 1').click();
      await reportState('payload-tree-errors', { text: 'needs sku' });
      await getTreeRow(page, 'amount').click();
      await page.getByRole('textbox', { name: 'Value' }).fill('12.5');
      await reportState('payload-tree-value', { text: /^Candidate: number/ });
      await getDialogButton(page, 'Done').click();
      await getButton(page, 'Actions for Item 1').click();
      await reportState('payload-tree-container', { text: /^Candidate: / });
      await getDialogButton(page, 'Add a field').click();
      await reportState('payload-tree-add', { text: 'sku · required' });
      await getDialogButton(page, 'sku · required').click();
      await page.getByRole('textbox', { name: 'Value' }).fill('WRP-001');
      await getDialogButton(page, 'Add').click();
      await reportState('payload-tree-passes', { text: 'Passes the candidate' });
    },
  },
  {
    name: 'payload tree: sheets',
    async run(page, reportState) {
      await openProject(page, TREE_PROJECT);
      await openPayloadView(page, ORDER_NAME, 'Tree');
      await getButton(page, 'Collapse all').click();
      await reportState('payload-tree-collapsed', { text: '1 error' });
      await getTreeRow(page, 'status').click();
      await reportState('payload-tree-enum', { text: 'Allowed values' });
      await getDialogButton(page, 'Type: string').click();
      await reportState('payload-tree-type');
      await getRadio(page, 'number').click();
      await getDialogButton(page, 'Done').click();
      await reportState('payload-tree-invalid-value', { text: /^Enter a number/ });
      await getDialogButton(page, 'Cancel').click();
      await getTreeRow(page, 'placedAt').click();
      await getDialogButton(page, 'Rename').click();
      await page.getByRole('textbox', { name: 'Name' }).fill('id');
      await getDialogButton(page, 'Done').click();
      await reportState('payload-tree-rename', { text: /^This object already has/ });
      await getDialogButton(page, 'Cancel').click();
      await getTreeRow(page, 'id').click();
      await getDialogButton(page, 'Remove').click();
      await reportState('payload-tree-root-error', { text: /must have property "id"/ });
      await showPayloadView(page, 'Text');
      await setEditorText(page, '{\n  "amount": 5,\n}');
      await showPayloadView(page, 'Tree');
      await reportState('payload-tree-parse-error', { text: 'This text is not valid JSON' });
      await showPayloadView(page, 'Text');
      await setEditorText(page, '');
      await showPayloadView(page, 'Tree');
      await reportState('payload-tree-empty', { text: 'Nothing to show yet' });
    },
  },
  {
    name: 'payload tree: large and unusual payloads',
    async run(page, reportState) {
      const payloads = {
        'deep.json': NESTED_TEXT,
        'orders.json': createDeepPayloadText(),
        'unusual.json': UNUSUAL_TEXT,
      };
      await openProject(page, { baseline: '{}', candidate: '{}', payloads });
      await openPayloadView(page, 'orders.json', 'Tree');
      await reportState('payload-tree-ranges', { text: 'Not checked' });
      await getButton(page, 'Search').click();
      await searchTree(page, 'EH98');
      await getButton(page, 'Next match').click();
      await reportState('payload-tree-search', { text: '2 of 11' });
      await searchTree(page, 'teapot');
      await reportState('payload-tree-search-empty', { text: 'No matches' });
      await closeDetail(page);
      await openPayloadView(page, 'deep.json', 'Tree');
      await getButton(page, 'Search').click();
      await searchTree(page, 'REF-');
      await reportState('payload-tree-deep', { text: '1 of 1' });
      await closeDetail(page);
      await openPayloadView(page, 'unusual.json', 'Tree');
      await getTreeRow(page, 'tags').click();
      await reportState('payload-tree-unusual', { text: 'empty array' });
      await getTreeRow(page, 'created').click();
      await reportState('payload-tree-timestamp', { text: /^As a Unix time/ });
      await getDialogButton(page, 'Cancel').click();
      await getTreeRow(page, 'html_url').click();
      await reportState('payload-tree-long-string', { text: /characters$/ });
      await getDialogButton(page, 'Cancel').click();
      await getTreeRow(page, 'attachment').click();
      await reportState('payload-tree-too-long', { text: 'Replace value' });
      await getDialogButton(page, 'Replace value').click();
      await reportState('payload-tree-replace', { text: 'This discards the whole string.' });
      await getDialogButton(page, 'Cancel').click();
      await showPayloadView(page, 'Text');
      await suspendEngine(page);
      await showPayloadView(page, 'Tree');
      await reportState('payload-tree-loading', { text: 'Cancel', isBusy: true });
      await getButton(page, 'Cancel').click();
      await reportState('payload-tree-cancelled', { text: 'The tree was not opened' });
    },
  },
  {
    name: 'payload tree: many errors and long names',
    async run(page, reportState) {
      await openProject(page, AWKWARD_PROJECT);
      await openPayloadView(page, 'many-errors.json', 'Tree');
      await getButton(page, 'Next error').click();
      await reportState('payload-tree-many-errors', { text: '200 are marked' });
      await closeDetail(page);
      await openPayloadView(page, LONG_FILE_NAME, 'Tree');
      await reportState('payload-tree-long-names', { text: '1 error' });
    },
  },
  {
    name: 'payload tree: from Evidence',
    async run(page, reportState) {
      const openError = () =>
        page
          .getByRole('button', { name: /must be > 0/ })
          .last()
          .click();
      await openProject(page, TREE_PROJECT);
      await getButton(page, 'Replay').first().click();
      await getButton(page, /^order-10482\.json/)
        .last()
        .click();
      await openError();
      await reportState('payload-tree-evidence', { text: '2 errors' });
      await getTreeRow(page, 'amount').click();
      await getDialogButton(page, 'Remove').click();
      await getButton(page, 'Back').last().click();
      await openError();
      await reportState('payload-tree-replayed', { text: 'As it was replayed' });
      await getTreeRow(page, 'amount').click();
      await reportState('payload-tree-read-only', { text: /^Candidate: number/ });
    },
  },
  {
    name: 'payload tree: API',
    async run(page, reportState) {
      await openSampleApi(page);
      await openSection(page, 'Corpus');
      await page
        .getByRole('button', { name: /\.json, .*Regression/ })
        .first()
        .click();
      await showPayloadView(page, 'Tree');
      await reportState('payload-tree-api', { text: 'Fails the candidate' });
    },
  },
  {
    name: 'payload tree: a slow search',
    async run(page, reportState) {
      const text = JSON.stringify({ readings: createList(120_000, index => index % 10) });
      await openProject(page, { ...TREE_PROJECT, payloads: { [ORDER_NAME]: text } });
      await openPayloadView(page, ORDER_NAME, 'Tree');
      await suspendEngine(page, 1, 'searchTree');
      await getButton(page, 'Search').click();
      await searchTree(page, '7');
      await reportState('payload-tree-searching', { text: '41%', isBusy: true });
    },
  },
];
