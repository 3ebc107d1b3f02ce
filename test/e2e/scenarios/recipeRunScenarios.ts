import { formatRecipe } from '../../../src/engine/recipe/file/formatRecipe';
import { getButton, getDialogButton, getTab } from '../support/controls';
import { closeDetail, isSplit, openSection } from '../support/navigation';
import { startDryRun } from '../support/patch';
import { openProject } from '../support/projects';
import { createList, formatJson } from './projectContents';
import type { Scenario } from './runScenario';

const RECIPE_TEXT = formatRecipe({
  name: 'Customers v2',
  steps: [
    { kind: 'move', field: '/mail', to: '/email' },
    { kind: 'convert', field: '/id', to: 'integer' },
    { kind: 'remove', field: '/fax', where: { field: '/isActive', equals: 'true' } },
  ],
});

const CUSTOMER_PROJECT = {
  name: 'Customers',
  baseline: '{"required":["mail"]}',
  candidate: '{"required":["email"],"properties":{"id":{"type":"integer"}}}',
  recipeText: RECIPE_TEXT,
  payloads: {
    ...Object.fromEntries(
      createList(12, index => [
        `customer-${index + 1}.json`,
        formatJson({
          id: index % 5 === 4 ? `00${index}` : String(100 + index),
          mail: `customer${index}@example.com`,
          isActive: index % 4 === 0,
          fax: `+1 555 01${10 + index}`,
        }),
      ]),
    ),
    'truncated.json': '{"id":',
  },
};

export const RECIPE_RUN_SCENARIOS: Scenario[] = [
  {
    name: 'recipe run: dry run and history',
    async run(page, reportState) {
      await openProject(page, CUSTOMER_PROJECT);
      await openSection(page, 'Patch Lab');
      await startDryRun(page);
      await reportState('recipe-dry-run', { text: '2 values would be discarded' });
      await getButton(page, /^Undecided at step 2/).click();
      await reportState('recipe-dry-run-undecided');
      await getDialogButton(page, 'Cancel').click();
      await getButton(page, /^Apply to/).click();
      await reportState('recipe-run-applied', { text: 'Applied to 10 of 12 payloads' });
      await closeDetail(page);
      if (!isSplit(page)) {
        await getTab(page, 'History').click();
      }
      await reportState('recipe-run-history');
    },
  },
  {
    name: 'recipe run: export payloads',
    async run(page, reportState) {
      await openProject(page, CUSTOMER_PROJECT);
      await getButton(page, 'Select').click();
      await getButton(page, 'Select all').click();
      await reportState('corpus-export-selection');
      await getButton(page, 'Export').click();
      await reportState('corpus-export-formats', { text: 'Export 13 payloads' });
    },
  },
];
