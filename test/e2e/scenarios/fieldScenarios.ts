import { createFieldProject } from '../../support/fieldFixtures';
import { getButton, getDialogButton, getRadio, scrollUntilVisible } from '../support/controls';
import { suspendEngine } from '../support/faults';
import { openField, openFields } from '../support/fields';
import { closeDetail, isSplit, leaveProject, openSection } from '../support/navigation';
import { openProject, openSampleApi } from '../support/projects';
import { createList, formatJson } from './projectContents';
import type { Scenario } from './runScenario';

const CATEGORY_SCHEMA = formatJson({
  $ref: '#/$defs/Category',
  $defs: {
    Category: {
      properties: {
        name: { type: 'string' },
        internationalMerchandisingClassificationIdentifier: { type: 'integer' },
        children: { type: 'array', items: { $ref: '#/$defs/Category' } },
      },
    },
  },
});

const CATEGORY_PAYLOADS = Object.fromEntries(
  createList(30, index => [
    `category-${index}.json`,
    `{"name":"Kitchen ${index}","internationalMerchandisingClassificationIdentifier":${12345678901234567000n + BigInt(index)},"children":[{"name":"Kettles","children":[{"name":null}]}]}`,
  ]),
);

export const FIELD_SCENARIOS: Scenario[] = [
  {
    name: 'fields: list and one field',
    isMain: true,
    async run(page, reportState) {
      const project = createFieldProject(40);
      await openProject(page, { ...project, payloads: { ...project.payloads, 'cut.json': '{' } });
      await openFields(page);
      await reportState('fields-list', { text: /^Payloads use 9 of/ });
      await openField(page, 'status');
      await reportState('fields-one-field', { text: 'Changes' });
      const valueRow = getButton(page, /^"canceled"/);
      await scrollUntilVisible(valueRow);
      await reportState('fields-one-field-values');
      await valueRow.click();
      await reportState('fields-value-payloads', { text: '4 payloads' });
    },
  },
  {
    name: 'fields: filters',
    async run(page, reportState) {
      await openProject(page, createFieldProject(40));
      const resumeEngine = await suspendEngine(page);
      await openFields(page);
      await reportState('fields-computing', { text: 'Cancel', isBusy: true });
      await getButton(page, 'Cancel').click();
      await resumeEngine();
      await reportState('fields-cancelled', { text: 'Counting cancelled' });
      await getButton(page, 'Count fields').click();
      for (const [label, stateName, path] of [
        ['Never seen', 'fields-never-seen', 'channel'],
        ['Not in schema', 'fields-not-in-schema', 'legacyId'],
        ['Mixed types', 'fields-mixed-types', 'items[].quantity'],
        ['Changed', 'fields-changed', 'items[].sku'],
      ]) {
        await getRadio(page, new RegExp(`^${label} \\d`)).click();
        await reportState(stateName);
        await openField(page, path);
        await reportState(`${stateName}-field`, { text: /^Schema$/ });
        if (!isSplit(page)) {
          await closeDetail(page);
        }
      }
      await page.getByRole('searchbox', { name: 'Find a field' }).fill('invoice');
      await reportState('fields-no-matches', { text: 'No matches' });
    },
  },
  {
    name: 'fields: without payloads or schemas',
    async run(page, reportState) {
      await openProject(page, createFieldProject(0));
      await openFields(page);
      await reportState('fields-no-payloads', { text: /^Add payloads to see/ });
      await leaveProject(page);
      await openProject(page, {
        ...createFieldProject(0),
        name: 'Cut',
        payloads: { 'a.json': '{' },
      });
      await openFields(page);
      await reportState('fields-none-parses', { text: 'No payload parses' });
      await leaveProject(page);
      const schemas = { baseline: '{}', candidate: '{"type":"text"}' };
      await openProject(page, { ...createFieldProject(12), name: 'Draft', ...schemas });
      await openFields(page);
      await reportState('fields-no-schema', { text: /^Payloads have/ });
    },
  },
  {
    name: 'fields: a recursive schema',
    async run(page, reportState) {
      const schemas = { baseline: CATEGORY_SCHEMA, candidate: CATEGORY_SCHEMA };
      await openProject(page, { name: 'Categories', ...schemas, payloads: CATEGORY_PAYLOADS });
      await openFields(page);
      await reportState('fields-recursive', { text: /repeats the root/ });
      await openField(page, 'name');
      await reportState('fields-recursive-field', { text: /^Schema$/ });
      await getButton(page, 'Find a value').click();
      await page.getByRole('searchbox', { name: 'Find a value' }).fill('kitchen 1');
      await reportState('fields-value-search');
    },
  },
  {
    name: 'fields: an API',
    async run(page, reportState) {
      await openSampleApi(page);
      await openSection(page, 'Corpus');
      await openFields(page);
      await reportState('fields-api', { text: /^Payloads use/ });
      await getButton(page, /other bodies$/).click();
      await reportState('fields-api-bodies', { text: 'Show the fields of' });
      await getDialogButton(page, 'Unmatched payloads').click();
      await reportState('fields-api-unmatched', { text: /match no operation/ });
    },
  },
];
