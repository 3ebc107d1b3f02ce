import type { Page } from '@playwright/test';
import { getButton, scrollUntilVisible, waitForText } from '../support/controls';
import { closeChange, getChangeRows, openChange, openExample } from '../support/diff';
import { keepNextToast, suspendEngine } from '../support/faults';
import { closeDetail, isCompact, leaveProject, openSection } from '../support/navigation';
import { openProject, openSampleProject } from '../support/projects';
import { acceptFullProfile, setSchema } from '../support/schemas';
import { createList, formatJson, LONG_DIFF_PROJECT } from './projectContents';
import type { Scenario } from './runScenario';

async function openDiffWithCandidate(page: Page, candidate: string): Promise<void> {
  await setSchema(page, 'Candidate', candidate);
  await openSection(page, 'Diff');
}

export const DIFF_SCENARIOS: Scenario[] = [
  {
    name: 'diff: impact and counterexample',
    async run(page, reportState) {
      await openSampleProject(page);
      await openSection(page, 'Diff');
      await openChange(page, 'maxLength');
      await reportState('change-incoming', { text: 'A payload that would break' });
      await openExample(page);
      await reportState('change-example', { text: 'Valid on baseline' });
      await keepNextToast(page);
      await getButton(page, 'Add to corpus').click();
      await reportState('change-example-added', { toast: 'Added' });
      await closeDetail(page);
      await reportState('change-stale', { text: 'Replay to see its payloads' });
      await closeChange(page);
      await reportState('diff-stale');
      await leaveProject(page);
      await openProject(page, LONG_DIFF_PROJECT);
      await openSection(page, 'Diff');
      await reportState('diff-never-replayed');
      await getButton(page, 'Replay now').click();
      await waitForText(page, /^Breaks /);
      await getChangeRows(page).first().hover();
      await scrollUntilVisible(getChangeRows(page).filter({ hasText: 'pattern' }));
      await reportState('diff-long-values');
      await openChange(page, 'pattern');
      await reportState('change-long-values', { text: 'Built from' });
    },
  },
  {
    name: 'diff: a long comparison',
    async run(page, reportState) {
      // A sidebar counts the changes, so the comparison ends before Diff can be opened.
      if (!isCompact(page)) {
        return;
      }
      await openSampleProject(page);
      await suspendEngine(page, 1);
      await openSection(page, 'Diff');
      await reportState('diff-comparing', { text: 'Cancel', isBusy: true });
      await getButton(page, 'Cancel').click();
      await reportState('diff-cancelled', { text: 'Comparison cancelled' });
    },
  },
  {
    name: 'diff: replaced keywords',
    async run(page, reportState) {
      await openProject(page, {
        baseline: formatJson({
          properties: { amount: { minimum: 0 }, unit: { enum: ['g', 'kg'] } },
        }),
        candidate: formatJson({
          properties: { amount: { exclusiveMinimum: 0 }, unit: { const: 'g' } },
        }),
        payloads: { 'sample.json': '{"amount":0,"unit":"g"}' },
      });
      await openSection(page, 'Diff');
      await reportState('diff-replaced-keywords', { text: '2 changes' });
    },
  },
  {
    name: 'diff: keyword beside a reference',
    async run(page, reportState) {
      const formatSchema = (siblings: object): string =>
        formatJson({
          $schema: 'http://json-schema.org/draft-07/schema#',
          items: { $ref: '#/definitions/name', ...siblings },
          definitions: { name: { type: 'string' } },
        });
      await openProject(page, {
        baseline: formatSchema({}),
        candidate: formatSchema({ maxLength: 1 }),
        payloads: { 'names.json': '["long"]' },
      });
      await openSection(page, 'Schema Bay');
      await acceptFullProfile(page);
      await openSection(page, 'Diff');
      await getButton(page, 'Replay now').click();
      await reportState('diff-ignored-keyword', { text: 'Ignored beside' });
    },
  },
  {
    name: 'diff: special cases',
    async run(page, reportState) {
      await openProject(page, {
        baseline: '{"title":"Order","pattern":"^aa*$"}',
        candidate: '{"title":"Purchase","pattern":"^aa*$"}',
        payloads: { 'name.json': '"aaa"' },
      });
      await openSection(page, 'Diff');
      await reportState('diff-only-annotations', { text: 'Only annotations' });
      await openDiffWithCandidate(page, '{"anyOf":[{"pattern":"^aa*$"},{"const":"a"}]}');
      await reportState('diff-equivalent', { text: 'Schemas mean the same' });
      await openDiffWithCandidate(page, '{"type":"object",}');
      await reportState('diff-cannot-compare', { text: 'Schemas cannot be compared' });
      await openDiffWithCandidate(page, '{"minLength":2,"dependentSchemas":{}}');
      await reportState('diff-fails-closed');
      await openDiffWithCandidate(page, '{"pattern":"^a+$"}');
      await getButton(page, 'Replay now').click();
      await openChange(page, 'pattern');
      await reportState('change-no-example', { text: 'No example found' });
      await closeChange(page);
      const required = createList(2000, index => `field${index}`);
      await openDiffWithCandidate(page, formatJson({ pattern: '^aa*$', required }));
      await reportState('diff-2000-rows', { text: '2,000' });
    },
  },
];
