import {
  CARD_PROJECT,
  CUSTOMER_PROJECT,
  INFERRED_PROJECT,
  OVERSIZED_EXAMPLE_PROJECT,
} from '../../support/sharingFixtures';
import { getButton, getRadio, waitForText } from '../support/controls';
import { keepNextToast, simulateReadErrors, suspendEngine } from '../support/faults';
import { closeDetail, leaveProject, openSection } from '../support/navigation';
import { openProject, openSampleApi } from '../support/projects';
import { closeEvidence, openEvidence, openFirstEvidence, runReplay } from '../support/replay';
import { setSchema } from '../support/schemas';
import { openMinimalExample, openShareCopy } from '../support/sharing';
import { AWKWARD_PROJECT, createList } from './projectContents';
import type { Scenario } from './runScenario';

const RECIPE_TEXT = JSON.stringify({
  format: 'schemaproof-recipe',
  version: 1,
  name: 'Plans',
  steps: [{ kind: 'remove', field: '/plan' }],
});

/** No two items may be equal, and there are too few placeholders for all of them. */
const LONG_LIST_PROJECT = {
  baseline: '{"uniqueItems":true,"items":{"pattern":"^[0-9]{6}$"}}',
  candidate: '{"uniqueItems":true,"items":{"pattern":"^[0-9]{6}$"},"maxItems":3000}',
  payloads: { 'codes.json': JSON.stringify(createList(4000, index => String(570000 + index))) },
};

async function openReplayedProject(page, content) {
  await openProject(page, content);
  await openSection(page, 'Replay');
  await runReplay(page);
}

export const SHARING_SCENARIOS: Scenario[] = [
  {
    name: 'sharing: minimal examples',
    async run(page, reportState) {
      await openReplayedProject(page, CARD_PROJECT);
      await openEvidence(page, 'secret-balance.json');
      await reportState('evidence-minimal-example-row', { text: 'must be >= 0' });
      const resumeEngine = await suspendEngine(page);
      await openMinimalExample(page);
      await reportState('minimal-example-running', { text: 'Cancel', isBusy: true });
      await getButton(page, 'Cancel').click();
      await resumeEngine();
      await reportState('minimal-example-cancelled', { text: 'No example was made' });
      await getButton(page, 'Start again').click();
      await reportState('minimal-example-no-originals', { text: 'No original value remains' });
      await keepNextToast(page);
      await getButton(page, 'Save to files').click();
      await reportState('minimal-example-saved', { toast: 'Saved' });
      await closeDetail(page);
      await closeEvidence(page);
      await openEvidence(page, 'card.json');
      await openMinimalExample(page);
      await reportState('minimal-example-original-value', { text: '1 original value remains' });
      await closeDetail(page);
      await closeEvidence(page);
      await setSchema(page, 'Candidate', '{}');
      await openSection(page, 'Replay');
      await openEvidence(page, 'secret-plan.json');
      await openMinimalExample(page);
      await reportState('minimal-example-stale', { text: 'The schemas have changed.' });
      await closeDetail(page);
      await simulateReadErrors(page);
      await openMinimalExample(page);
      await reportState('minimal-example-error', { text: 'The example could not be made' });
    },
  },
  {
    name: 'sharing: an API',
    isMain: true,
    async run(page, reportState) {
      await openSampleApi(page);
      await openFirstEvidence(page);
      await openMinimalExample(page);
      await reportState('minimal-example-api', { text: /^Replayed: / });
      await closeDetail(page);
      await closeEvidence(page);
      await openShareCopy(page);
      await reportState('share-copy-api', { text: 'example-1.json' });
    },
  },
  {
    name: 'sharing: awkward examples',
    async run(page, reportState) {
      await openReplayedProject(page, LONG_LIST_PROJECT);
      await openFirstEvidence(page);
      await openMinimalExample(page);
      await page.getByText(/^Replayed: /).waitFor();
      await reportState('minimal-example-step-limit', { text: 'reached its limit' });
      await closeDetail(page);
      await closeEvidence(page);
      await leaveProject(page);
      await openProject(page, AWKWARD_PROJECT);
      await openShareCopy(page);
      await reportState('share-copy-long-names', { text: 'example-1.json' });
    },
  },
  {
    name: 'sharing: no example',
    async run(page, reportState) {
      await openReplayedProject(page, OVERSIZED_EXAMPLE_PROJECT);
      await openFirstEvidence(page);
      await openMinimalExample(page);
      await reportState('minimal-example-too-large', { text: 'its example would exceed' });
      await closeDetail(page);
      await closeEvidence(page);
      await openShareCopy(page);
      await reportState('share-copy-missing-cause', { text: 'No example of 1 cause.' });
    },
  },
  {
    name: 'sharing: an inferred schema',
    async run(page, reportState) {
      await openProject(page, INFERRED_PROJECT);
      await openShareCopy(page);
      await reportState('share-copy-schema-names', { text: 'may be customer data.' });
    },
  },
  {
    name: 'sharing: a copy',
    async run(page, reportState) {
      await openProject(page, { ...CARD_PROJECT, recipeText: RECIPE_TEXT });
      await waitForText(page, 'card.json');
      const resumeEngine = await suspendEngine(page);
      await openShareCopy(page);
      await reportState('share-copy-running', { text: 'Cancel', isBusy: true });
      await getButton(page, 'Cancel').last().click();
      await resumeEngine();
      await reportState('share-copy-cancelled', { text: 'No examples were made' });
      await getButton(page, 'Start again').click();
      await reportState('share-copy-original-value', { text: '1 original value remains' });
      await page.getByText('Use Save package for a backup.').scrollIntoViewIfNeeded();
      await reportState('share-copy-contents');
      await getRadio(page, 'All payloads').click();
      await reportState('share-copy-all-payloads', { text: 'The copy holds the payloads’ data.' });
      await simulateReadErrors(page);
      await getRadio(page, 'Only minimal examples').click();
      await reportState('share-copy-error', { text: 'The examples could not be made' });
    },
  },
  {
    name: 'sharing: a copy without examples',
    async run(page, reportState) {
      await openProject(page, { ...CUSTOMER_PROJECT, candidate: CUSTOMER_PROJECT.baseline });
      await openShareCopy(page);
      await reportState('share-copy-nothing-fails', { text: 'The copy has no payloads.' });
      await closeDetail(page);
      await setSchema(page, 'Candidate', '{"unknownKeyword":1}');
      await openShareCopy(page);
      await reportState('share-copy-fails-closed', { text: 'A schema fails closed' });
    },
  },
];
