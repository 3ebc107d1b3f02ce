import { createLargeOutlineText, OUTLINE_TEXT } from '../../support/outlineFixtures';
import { getButton, getRadio } from '../support/controls';
import { openHeaderMenu } from '../support/navigation';
import { openProject, openSampleApi, openSampleProject } from '../support/projects';
import {
  closeSchemaStatus,
  getOutlineRow,
  openSchema,
  openSchemaStatus,
  showSchemaView,
} from '../support/schemas';
import type { Scenario } from './runScenario';

export const OUTLINE_SCENARIOS: Scenario[] = [
  {
    name: 'schema bay: role',
    async run(page, reportState) {
      await openSampleProject(page);
      await openSchema(page, 'Baseline');
      await (await openHeaderMenu(page, 'Role')).click();
      await getRadio(page, 'Outgoing').click();
      await reportState('schema-bay-role');
    },
  },
  {
    name: 'schema bay: an API',
    async run(page, reportState) {
      await openSampleApi(page);
      await openSchema(page, 'Candidate');
      await getOutlineRow(page, 'POST /orders').click();
      await getButton(page, 'Show the text of POST /orders').click();
      await reportState('schema-bay-api-text');
      await showSchemaView(page, 'Outline');
      await page.getByRole('searchbox').fill('nothing like this');
      await reportState('schema-bay-api-no-matches', { text: 'No matches' });
    },
  },
  {
    name: 'schema bay: an API against a schema',
    async run(page, reportState) {
      await openProject(page, { baseline: OUTLINE_TEXT, candidate: '{"type":"object"}' });
      await openSchema(page, 'Baseline');
      await reportState('schema-bay-api-mismatch', { text: 'Cannot be compared' });
    },
  },
  {
    name: 'schema bay: a large API',
    async run(page, reportState) {
      const text = createLargeOutlineText();
      await openProject(page, { baseline: text, candidate: text });
      await openSchema(page, 'Baseline');
      await reportState('schema-bay-api-large', { text: 'List orders' });
      await openSchemaStatus(page);
      await reportState('schema-bay-api-fail-closed');
      await closeSchemaStatus(page);
      await getOutlineRow(page, 'GET /orders').click();
      await getButton(page, 'Show the text of GET /orders').click();
      await reportState('schema-bay-api-operation');
      await getButton(page, 'Open a reference').click();
      await reportState('schema-bay-api-references');
    },
  },
];
