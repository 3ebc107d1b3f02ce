import {
  API_BASELINE,
  API_CANDIDATE,
  createOrdersApi,
  INCOMPLETE_API,
  MONEY_FILE,
  ORDER_TRAFFIC,
  TWO_API_ZIP,
} from '../../support/descriptionFileFixtures';
import {
  createJsonFile,
  ORDER_CAPTURE,
  PUBLISHED_CANDIDATE,
} from '../../support/schemaFileFixtures';
import { getButton, getDialogButton, getRadio } from '../support/controls';
import { suspendEngine } from '../support/faults';
import { openFile, pickFiles } from '../support/files';
import type { Scenario } from './runScenario';

const HAZARD_API = createJsonFile('orders-draft.json', createOrdersApi({ requierd: ['id'] }));

/** The tasks that read a file, before its schemas are loaded. */
const READING_TASK_COUNT = 5;

export const COMPARE_API_SCENARIOS: Scenario[] = [
  {
    name: 'compare-api: two descriptions and traffic',
    isMain: true,
    async run(page, reportState) {
      await getButton(page, 'Compare two versions').click();
      const resumeEngine = await suspendEngine(page, READING_TASK_COUNT);
      await pickFiles(getButton(page, 'Choose the baseline'), [API_BASELINE]);
      await reportState('compare-api-reading', { isBusy: true, text: '33% done' });
      await resumeEngine();
      await reportState('compare-api-one-side', { text: '2 operations' });
      await pickFiles(getButton(page, 'Choose the candidate'), [API_CANDIDATE]);
      await pickFiles(getButton(page, 'Add traffic'), [ORDER_TRAFFIC]);
      await reportState('compare-api-ready', { text: '3 match none' });
      await getButton(page, /3 match none/).click();
      await reportState('compare-api-unmatched-traffic', { text: 'What matches nothing' });
      await getButton(page, 'Preview and options').click();
      await reportState('compare-api-traffic-options');
    },
  },
  {
    name: 'compare-api: problems',
    isMain: true,
    async run(page, reportState) {
      await getButton(page, 'Compare two versions').click();
      await pickFiles(getButton(page, 'Choose the baseline'), [
        { name: 'next.yaml', content: 'openapi: 4.0.0' },
      ]);
      await reportState('compare-api-unsupported-version', { text: 'is not supported' });
      await pickFiles(getButton(page, 'Choose the baseline'), [HAZARD_API]);
      await pickFiles(getButton(page, 'Choose the candidate'), [PUBLISHED_CANDIDATE]);
      await reportState('compare-api-against-schema', { text: 'cannot be compared' });
      await pickFiles(getButton(page, 'Change the candidate'), [INCOMPLETE_API]);
      await pickFiles(getButton(page, 'Add traffic'), [ORDER_CAPTURE]);
      await reportState('compare-api-faults', { text: 'need assigning' });
      await getButton(page, /1 operation fails closed/).click();
      await reportState('compare-api-fault-list', { text: 'Nothing is checked' });
      await getDialogButton(page, 'Close').click();
      await getButton(page, /needs a decision/).click();
      await reportState('compare-api-unknown-keywords');
    },
  },
  {
    name: 'compare-api: choices',
    isMain: true,
    async run(page, reportState) {
      await page.getByText('No projects yet').waitFor();
      await openFile(page, API_BASELINE);
      await reportState('compare-api-opened-file', { text: 'API description' });
      await getDialogButton(page, 'Continue').click();
      await getButton(page, /Whole API/).click();
      await reportState('compare-api-whole-or-component', { text: 'is ready to import' });
      await getRadio(page, 'Order').click();
      await reportState('compare-api-component-role', { text: 'What is the role' });
      await getButton(page, 'Use as baseline').click();
      await getButton(page, /Role: Incoming/).click();
      await reportState('compare-api-role');
      await getDialogButton(page, 'Done').click();
      await openFile(page, API_CANDIDATE);
      await reportState('compare-api-second-opened-file', { text: 'Use as the candidate?' });
      await getDialogButton(page, 'Cancel').click();
      await pickFiles(getButton(page, 'Choose the candidate'), [TWO_API_ZIP]);
      await reportState('compare-api-several-descriptions', { text: 'Choose the API' });
      await getRadio(page, 'apis/public/openapi.json').click();
      await getButton(page, 'Use as candidate').click();
      await pickFiles(getButton(page, 'Change the candidate'), [INCOMPLETE_API, MONEY_FILE]);
      await getButton(page, /Whole API/)
        .last()
        .click();
      await reportState('compare-api-several-files', { text: 'Contents' });
    },
  },
];
