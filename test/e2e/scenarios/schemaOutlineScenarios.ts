import type { Page } from '@playwright/test';
import { createLongSchemaText, ORDER_OUTLINE_PROJECT } from '../../support/schemaOutlineFixtures';
import { getButton, getDialogButton, getRadio } from '../support/controls';
import { setEditorText } from '../support/editor';
import { suspendEngine } from '../support/faults';
import { openProject, openSampleApi, type ProjectContent } from '../support/projects';
import { runReplay } from '../support/replay';
import {
  acceptFullProfile,
  expandOutlineField,
  getOutlineRow,
  openSchema,
  showSchemaView,
} from '../support/schemas';
import type { Scenario } from './runScenario';

const CONSTRUCTS_TEXT = JSON.stringify({
  type: 'object',
  additionalProperties: false,
  properties: {
    country: { type: 'string', format: 'iso-3166' },
    position: { type: 'array', prefixItems: [{ type: 'number' }, { type: 'number' }] },
    taxId: { $ref: '#/$defs/Missing' },
  },
  patternProperties: { '^x-': { type: 'string' } },
  if: { properties: { country: { const: 'DE' } } },
  then: { required: ['taxId'] },
  not: { required: ['legacyId'] },
});

async function openOutline(page: Page, content?: ProjectContent): Promise<void> {
  if (content) {
    await openProject(page, content);
  }
  await openSchema(page, 'Candidate');
  await showSchemaView(page, 'Outline');
}

async function findField(page: Page, searchText: string): Promise<void> {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('searchbox').blur();
}

export const SCHEMA_OUTLINE_SCENARIOS: Scenario[] = [
  {
    name: 'schema outline: reading',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, ORDER_OUTLINE_PROJECT);
      await runReplay(page);
      await openOutline(page);
      await reportState('schema-outline-changes', { text: 'Breaks 2' });
      await expandOutlineField(page, 'items');
      await expandOutlineField(page, 'payment');
      await getOutlineRow(page, 'kind = card').click();
      await reportState('schema-outline-expanded', { text: 'last4' });
      await findField(page, 'name');
      await reportState('schema-outline-search', { text: 'customer.name' });
      await findField(page, 'nothing like this');
      await reportState('schema-outline-no-matches', { text: 'No matches' });
    },
  },
  {
    name: 'schema outline: editing',
    isMain: true,
    async run(page, reportState) {
      await openOutline(page, ORDER_OUTLINE_PROJECT);
      await getOutlineRow(page, 'amount').click();
      await reportState('schema-outline-field', { text: 'Can be null' });
      await page.getByRole('textbox', { name: 'Maximum' }).fill('-1');
      await getDialogButton(page, 'Done').click();
      await reportState('schema-outline-field-error', { text: 'No value lies' });
      await page.getByRole('textbox', { name: 'Maximum' }).fill('5000');
      await getDialogButton(page, 'Done').click();
      await reportState('schema-outline-unsaved', { text: 'Edited' });
      await getOutlineRow(page, 'status').click();
      await getButton(page, 'Add a value').click();
      await page.getByRole('textbox', { name: 'New value' }).fill('disputed');
      await reportState('schema-outline-values');
      await getRadio(page, 'integer').click();
      await getDialogButton(page, 'Done').click();
      await reportState('schema-outline-refused', { text: 'Not changed.' });
      await getDialogButton(page, 'Cancel').click();
      await findField(page, 'zip');
      await getOutlineRow(page, 'customer.billing.zip').click();
      await reportState('schema-outline-shared', { text: 'Address is shared' });
      await getButton(page, 'Show in outline').click();
      await reportState('schema-outline-revealed', { text: 'street' });
      await getOutlineRow(page, 'billing').click();
      await getDialogButton(page, 'Add a field').click();
      await page.getByRole('textbox', { name: 'Name' }).fill('country');
      await reportState('schema-outline-add-field');
    },
  },
  {
    name: 'schema outline: other schemas',
    async run(page, reportState) {
      await openOutline(page, { baseline: '{}', candidate: CONSTRUCTS_TEXT });
      await reportState('schema-outline-fail-closed', { text: 'Fails closed at' });
      await acceptFullProfile(page);
      await expandOutlineField(page, 'position');
      await reportState('schema-outline-conditions', { text: 'Item 2' });
      await openSchema(page, 'Baseline');
      await reportState('schema-outline-empty', { text: 'Add a field' });
      await showSchemaView(page, 'Text');
      await setEditorText(page, '{"type":', 'Baseline schema');
      await showSchemaView(page, 'Outline');
      await reportState('schema-outline-unreadable', { text: 'No outline' });
    },
  },
  {
    name: 'schema outline: a long schema',
    async run(page, reportState) {
      const text = createLongSchemaText(250);
      await openOutline(page, { baseline: text, candidate: text });
      await findField(page, 'setting199_49');
      await getOutlineRow(page, 'section199.setting199_49').click();
      await getButton(page, 'Show in outline').click();
      await reportState('schema-outline-more', { text: 'Show 50 more' });
    },
  },
  {
    name: 'schema outline: an API',
    async run(page, reportState) {
      await openSampleApi(page);
      await openOutline(page);
      await reportState('schema-outline-api', { text: /\d changes/ });
      await getOutlineRow(page, 'POST /orders').click();
      await getOutlineRow(page, 'Request body').click();
      await reportState('schema-outline-api-operation');
      await findField(page, 'country');
      await reportState('schema-outline-api-search', { text: 'Customer.country' });
      await getOutlineRow(page, 'Customer.country').click();
      await reportState('schema-outline-api-field', { text: 'is shared' });
    },
  },
  {
    name: 'schema outline: a slow load',
    async run(page, reportState) {
      await openProject(page, ORDER_OUTLINE_PROJECT);
      await suspendEngine(page, 0, 'listOutlinePage');
      await openOutline(page);
      await reportState('schema-outline-loading', { text: 'Cancel', isBusy: true });
      await getButton(page, 'Cancel').click();
      await reportState('schema-outline-cancelled', { text: 'The outline was not opened' });
    },
  },
];
