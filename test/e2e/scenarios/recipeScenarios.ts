import type { Page } from '@playwright/test';
import { createCustomerProject } from '../../support/customerFixtures';
import { getButton, getDialogButton, scrollUntilVisible } from '../support/controls';
import { pickFiles } from '../support/files';
import { openSection } from '../support/navigation';
import { openProject } from '../support/projects';
import { draftRecipe, openRecipeMenu } from '../support/recipe';
import { draftStepFromCause, runReplay } from '../support/replay';
import type { Scenario } from './runScenario';

const PAUSED = { status: 'paused' };

const LOSSY_RECIPE = {
  format: 'schemaproof-recipe',
  version: 1,
  name: 'Clean up the customers before the spring release of the billing service',
  steps: [
    { kind: 'remove', field: '/note', where: { field: '/kind', equals: 'company' } },
    { kind: 'convert', field: '/lines/*/quantity', to: 'integer' },
    { kind: 'set', field: '/currency', value: 'EUR' },
    { kind: 'move', field: '/zip', to: '/address/postalCode' },
  ],
};

const LOSSY_PROJECT = {
  baseline: '{}',
  candidate: '{"required":["note"],"properties":{"id":{"type":"integer"},"lines":{"minItems":1}}}',
  payloads: {
    'a.json': '{"id":1,"kind":"company","note":"Call first","lines":[{"quantity":"2"}]}',
    'b.json': '{"id":2,"kind":"person","note":"","lines":[{"quantity":"007"}]}',
    'c.json': '{"id":"x","kind":"person","note":""}',
    'd.json': '{"id":4,"kind":"person","note":"","lines":[]}',
  },
};

async function clickInList(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, /^(Recipe:|Step \d)/)
    .first()
    .hover();
  await scrollUntilVisible(getButton(page, name));
  await getButton(page, name).click();
}

async function decideStep(page: Page, fieldLabel: string, choice: string): Promise<void> {
  await clickInList(page, new RegExp(`^Step \\d: Rename or move ${fieldLabel},`));
  await getButton(page, choice).click();
  await getButton(page, choice).waitFor({ state: 'hidden' });
  await getButton(page, 'Done').click();
}

export const RECIPE_SCENARIOS: Scenario[] = [
  {
    name: 'recipe: draft and decide',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, createCustomerProject(300, { 7: PAUSED, 70: PAUSED, 99: PAUSED }));
      await openSection(page, 'Patch Lab');
      await reportState('recipe-empty', { text: '0 of 300 pass the candidate' });
      await draftRecipe(page);
      await reportState('recipe-undecided', { text: 'No payload changes until you decide.' });
      await decideStep(page, 'mail', 'Rename to email');
      await decideStep(page, 'name', 'Split into firstName and lastName');
      await getButton(page, /^Recipe: /).hover();
      await page.mouse.wheel(0, -2000);
      await reportState('recipe-drafted', { text: '297 of 300 would pass the candidate' });
      await getButton(page, '3 undecided, left unchanged').click();
      await reportState('recipe-undecided-payloads', { text: 'customer-8.json' });
      await getDialogButton(page, 'Done').click();
      await getButton(page, 'Redraft').click();
      await reportState('recipe-redraft-confirmation');
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, 'Actions for step 1').click();
      await reportState('recipe-step-menu');
      await getDialogButton(page, 'Cancel').click();
      await clickInList(page, 'Add a step');
      await reportState('recipe-add-menu');
      await getDialogButton(page, 'Cancel').click();
      await clickInList(page, /^Step \d: Map status/);
      await reportState('recipe-step-open');
    },
  },
  {
    name: 'recipe: losses and several recipes',
    async run(page, reportState) {
      await openProject(page, LOSSY_PROJECT);
      await openSection(page, 'Replay');
      await runReplay(page);
      await draftStepFromCause(page, '/lines must have at least 1 item');
      await reportState('recipe-no-step-for-cause', { text: 'No step was added' });
      await getDialogButton(page, 'Cancel').click();
      await openSection(page, 'Patch Lab');
      await pickFiles(getButton(page, 'Import a recipe'), [
        { name: 'cleanup.recipe.json', content: JSON.stringify(LOSSY_RECIPE) },
      ]);
      await reportState('recipe-discards', { text: '1 value would be discarded' });
      await getButton(page, '2 would still fail').click();
      await reportState('recipe-causes');
      await getDialogButton(page, 'Done').click();
      await getButton(page, /would be discarded$/).click();
      await reportState('recipe-discarded-values');
      await getDialogButton(page, 'Done').click();
      const newRecipeItem = await openRecipeMenu(page, 'New recipe');
      await reportState('recipe-menu');
      await newRecipeItem.click();
      await page.getByRole('textbox', { name: 'Recipe name' }).fill('Second try');
      await getDialogButton(page, 'Create').click();
      await reportState('recipe-new', { text: 'No steps yet' });
      await (await openRecipeMenu(page, 'Switch recipe')).click();
      await reportState('recipe-switcher');
    },
  },
  {
    name: 'recipe: nothing to migrate',
    async run(page, reportState) {
      await openProject(page, { ...LOSSY_PROJECT, candidate: '{"type":"object"}' });
      await openSection(page, 'Patch Lab');
      await reportState('recipe-nothing-to-migrate', { text: 'Nothing to migrate' });
    },
  },
  {
    name: 'recipe: a candidate that fails closed',
    async run(page, reportState) {
      await openProject(page, { ...LOSSY_PROJECT, candidate: '{"maxWords":3}' });
      await openSection(page, 'Patch Lab');
      await reportState('recipe-fails-closed', { text: 'The candidate fails closed' });
    },
  },
];
