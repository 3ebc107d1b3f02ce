import type { Locator, Page } from '@playwright/test';
import { createStepProject } from '../../support/stepFixtures';
import { getButton, getDialogButton, scrollUntilVisible } from '../support/controls';
import { simulateFullStorage } from '../support/faults';
import { pickFiles } from '../support/files';
import { openSection } from '../support/navigation';
import { openProject, openSampleApi } from '../support/projects';
import { getStepRow } from '../support/recipe';
import type { Scenario } from './runScenario';

async function importSteps(page: Page, steps: object[]): Promise<void> {
  const recipe = { format: 'schemaproof-recipe', version: 1, name: 'Orders', steps };
  await openSection(page, 'Patch Lab');
  await pickFiles(getButton(page, 'Import a recipe'), [
    { name: 'orders.recipe.json', content: JSON.stringify(recipe) },
  ]);
}

async function clickInList(page: Page, target: Locator): Promise<void> {
  await getButton(page, /^(Recipe:|Step \d)/)
    .first()
    .hover();
  await scrollUntilVisible(target);
  await target.click();
}

async function startStep(page: Page, kindLabel: string): Promise<void> {
  await clickInList(page, getButton(page, 'Add a step'));
  await getDialogButton(page, kindLabel).click();
}

async function pickOption(page: Page, rowName: string | RegExp, optionName: string): Promise<void> {
  await getButton(page, rowName).click();
  const searchField = page.getByRole('dialog').getByRole('searchbox');
  if (!optionName.startsWith('"')) {
    await searchField.fill(optionName.replace(/.*\./, ''));
  }
  await getDialogButton(page, optionName).click();
}

const MAP_STATUS = {
  kind: 'map',
  field: '/status',
  mappings: [
    { from: 'canceled', to: 'cancelled' },
    { from: 'PAID', to: 'paid' },
    { from: 'refunded', undecided: true },
  ],
};

export const RECIPE_STEP_SCENARIOS: Scenario[] = [
  {
    name: 'recipe step: map, move and date',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, createStepProject(300));
      await importSteps(page, [
        MAP_STATUS,
        { kind: 'move', field: '/mail', undecided: true },
        { kind: 'date', field: '/placed', to: 'yyyy-MM-dd', undecided: true },
      ]);
      await clickInList(page, getStepRow(page, 'Map status'));
      await reportState('recipe-step-map', { text: 'Changes 112 of 300 payloads' });
      await getButton(page, /^Map "refunded" to/).click();
      await reportState('recipe-step-value-picker', { text: 'Allowed by the candidate' });
      await getDialogButton(page, 'Enter a value').click();
      await getDialogButton(page, 'Type: string').click();
      await page.getByRole('radio', { name: 'number' }).click();
      await page.getByRole('textbox', { name: 'Value' }).fill('1,5');
      await getDialogButton(page, 'Use').click();
      await reportState('recipe-step-value-entry', { text: /^Enter a number such as/ });
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Done').click();

      await clickInList(page, getStepRow(page, 'mail'));
      await reportState('recipe-step-undecided', { text: 'Or choose yourself' });
      await getButton(page, /^Becomes:/).click();
      await reportState('recipe-step-destination-picker');
      await page.getByRole('searchbox').fill('contact');
      await reportState('recipe-step-destination-typed', { text: 'address.contact' });
      await page.getByRole('searchbox').fill('email');
      await getDialogButton(page, 'email').click();
      await reportState('recipe-step-move', { text: 'Changes 300 of 300 payloads' });
      await getButton(page, 'Done').click();

      await clickInList(page, getStepRow(page, 'Reformat placed'));
      await getButton(page, /^From:/).click();
      await reportState('recipe-step-date-picker', { text: 'Formats that read the payloads' });
      await getDialogButton(page, '31/01/2024 · day first').click();
      await reportState('recipe-step-date', { text: 'Changes 300 of 300 payloads' });
    },
  },
  {
    name: 'recipe step: new steps',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, createStepProject(300));
      await importSteps(page, [{ kind: 'move', field: '/mail', to: '/email' }]);
      await startStep(page, 'Split');
      await reportState('recipe-step-new');
      await getButton(page, /^Field:/).click();
      await reportState('recipe-step-field-picker', { text: 'In the payloads' });
      await getDialogButton(page, 'name').click();
      await getButton(page, /^Separator:/).click();
      await reportState('recipe-step-separator-picker');
      await getDialogButton(page, 'Space').click();
      await pickOption(page, 'Add a field', 'firstName');
      await getButton(page, 'Done').click();
      await reportState('recipe-step-problem', { text: 'Choose at least two fields.' });
      await pickOption(page, 'Add a field', 'lastName');
      await reportState('recipe-step-split', { text: 'Changes 300 of 300 payloads' });
      await getButton(page, 'Done').click();

      await startStep(page, 'Join');
      await pickOption(page, 'Add a field', 'address.street');
      await pickOption(page, 'Add a field', 'address.city');
      await pickOption(page, /^Destination:/, 'address.line');
      await getButton(page, /^Separator:/).click();
      await getDialogButton(page, 'Comma and space').click();
      await reportState('recipe-step-join', { text: 'Changes 300 of 300 payloads' });
      await getButton(page, 'Done').click();

      await startStep(page, 'Convert type');
      await pickOption(page, /^Field:/, 'items[].qty');
      await page.getByRole('radio', { name: 'Integer' }).click();
      await reportState('recipe-step-convert', { text: /^Values that would not convert back/ });
      await pickOption(page, /^Only where:/, 'items[].kind');
      await reportState('recipe-step-condition-picker', { text: 'Seen in the payloads' });
      await getDialogButton(page, '"book"').click();
      await reportState('recipe-step-condition', { text: 'items[].kind is "book"' });
      await getButton(page, 'Done').click();

      await startStep(page, 'Set where missing');
      await pickOption(page, /^Field:/, 'currency');
      await pickOption(page, /^Value:/, '"GBP"');
      await reportState('recipe-step-set', { text: 'Changes 300 of 300 payloads' });
      await getButton(page, 'Done').click();

      await startStep(page, 'Remove');
      await pickOption(page, /^Field:/, 'note');
      await reportState('recipe-step-remove', { text: 'Changes 150 of 300 payloads' });
      await getButton(page, 'Delete step').click();
      await reportState('recipe-step-delete-confirmation');
    },
  },
  {
    name: 'recipe step: one body of an API, and unsaved edits',
    async run(page, reportState) {
      await openSampleApi(page);
      await importSteps(page, [
        { kind: 'split', field: '/status', separator: '_', into: ['/state', '/reason'] },
      ]);
      await clickInList(page, getStepRow(page, 'Split status'));
      await getButton(page, /^Only in:/).click();
      await reportState('recipe-step-body-picker', { text: 'Bodies of the targets' });
      await getDialogButton(page, /^GET \/orders/)
        .first()
        .click();
      await getButton(page, 'Remove reason').click();
      await reportState('recipe-step-unsaved', { text: 'Not saved yet.' });
      await simulateFullStorage(page);
      await pickOption(page, 'Add a field', 'cause');
      await reportState('recipe-step-save-failed', { text: 'This step could not be saved.' });
    },
  },
];
