import { getButton } from '../support/controls';
import { closeDetail, leaveProject, openSection } from '../support/navigation';
import { dryRunPatch } from '../support/patch';
import { openProject, openSampleProject } from '../support/projects';
import { closeEvidence, openEvidence, openFirstEvidence, runReplay } from '../support/replay';
import { openSchemaText } from '../support/schemas';
import { createSnapshot } from '../support/snapshots';
import { AWKWARD_PROJECT, LONG_FILE_NAME } from './projectContents';
import type { Scenario } from './runScenario';

export const MAIN_SCENARIOS: Scenario[] = [
  {
    name: 'main screens with the sample project',
    isMain: true,
    async run(page, reportState) {
      await reportState('projects-first-launch', { text: 'No projects yet' });
      await openSampleProject(page);
      await reportState('replay-regressions');
      await openFirstEvidence(page);
      await reportState('evidence-regression');
      await closeEvidence(page);
      await openSection(page, 'Corpus');
      await reportState('corpus-populated');
      await getButton(page, /^order-\d+\.json, /)
        .first()
        .click();
      await reportState('payload-valid', { text: /^Stable · / });
      await closeDetail(page);
      await openSchemaText(page, 'Candidate');
      await reportState('schema-compiled');
      await openSection(page, 'Diff');
      await reportState('diff-groups', { text: /^Breaks / });
      await dryRunPatch(page, '[\n  { "op": "add", "path": "/version", "value": 2 }\n]');
      await reportState('patch-dry-run', { text: /^Appl(y|ies) to/ });
      await closeDetail(page);
      await reportState('patch-editor');
      await createSnapshot(page, 'Release 4.2');
      await openSection(page, 'Snapshots');
      await reportState('snapshots-equal-to-current', { text: 'Equal to the current state' });
      await openSection(page, 'Reports');
      await reportState('reports-preview');
      await leaveProject(page);
      await reportState('projects-populated');
      await getButton(page, 'Settings').click();
      await reportState('settings-default');
    },
  },
  {
    name: 'main screens with awkward content',
    isMain: true,
    async run(page, reportState) {
      await openProject(page, AWKWARD_PROJECT);
      await reportState('corpus-awkward');
      await openSection(page, 'Replay');
      await runReplay(page);
      await reportState('replay-awkward');
      await openEvidence(page, LONG_FILE_NAME);
      await reportState('evidence-deep-pointer');
      await closeEvidence(page);
      await openSection(page, 'Diff');
      await reportState('diff-awkward');
      await openSection(page, 'Reports');
      await reportState('reports-awkward');
      await leaveProject(page);
      await reportState('projects-long-name');
    },
  },
];
