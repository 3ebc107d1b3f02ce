import { createMixedLog, formatOrder, ORDER_SCHEMAS } from '../../support/orderLogFixtures';
import { SHOP_API } from '../../support/replayApiFixtures';
import { NOTE_LINES, NOTE_SCHEMAS } from '../../support/noteFixtures';
import { getButton, getDialogButton, getTab, scrollUntilVisible } from '../support/controls';
import { openChange } from '../support/diff';
import { captureDownload, pickFiles } from '../support/files';
import { closeDetail, leaveProject, openSection, revealToolbarButton } from '../support/navigation';
import { openProject } from '../support/projects';
import { runReplay } from '../support/replay';
import { scanFile } from '../support/scan';
import type { Scenario } from './runScenario';

export const SCAN_OUTCOME_SCENARIOS: Scenario[] = [
  {
    name: 'scan outcome: in the reports and the Diff',
    async run(page, reportState) {
      const payloads = { 'paid.json': formatOrder(1), 'free.json': formatOrder(2, { amount: 0 }) };
      await openProject(page, { ...ORDER_SCHEMAS, payloads });
      await scanFile(page, createMixedLog(20_000));
      await closeDetail(page);
      await reportState('scanned-replay', { text: /scanned payloads would break$/ });
      await openSection(page, 'Reports');
      await reportState('scanned-summary', { text: /^Scan of orders/ });
      await getTab(page, 'Markdown').click();
      await reportState('scanned-markdown', { text: /^Whole report/ });
      await scrollUntilVisible(page.getByText('Evidence', { exact: true }));
      await reportState('scanned-markdown-causes');
      await openSection(page, 'Diff');
      await reportState('scanned-diff', { text: /^Breaks .* scanned payloads$/ });
      await openChange(page, 'amount');
      await reportState('scanned-change', { text: 'Evidence' });
    },
  },
  {
    name: 'scan outcome: of an API',
    async run(page, reportState) {
      const { traffic, ...schemas } = SHOP_API;
      await openProject(page, schemas);
      await scanFile(page, { name: 'shop.har', content: traffic });
      await closeDetail(page);
      await reportState('scanned-api-replay', { text: /^The corpus covers/ });
      await openSection(page, 'Reports');
      await reportState('scanned-api-summary', { text: /^Scan of shop/ });
    },
  },
  {
    name: 'scan outcome: left out of a package',
    async run(page, reportState) {
      await openProject(page, { ...NOTE_SCHEMAS, payloads: { 'plain.json': '{}' } });
      await scanFile(page, { name: 'notes.jsonl', content: NOTE_LINES });
      await closeDetail(page);
      const packageFile = await captureDownload(await revealToolbarButton(page, 'Save package'));
      await leaveProject(page);
      await reportState('scanned-project-card', { text: '2 scanned payloads would break' });
      await pickFiles(getButton(page, 'Open package'), [packageFile]);
      await openSection(page, 'Replay');
      await runReplay(page);
      await reportState('scanned-package-opened', { text: 'The package left out a scan' });
      await getButton(page, 'Discard the scan that was left out').click();
      await reportState('scanned-package-discard', { text: 'Discard this scan?' });
      await getDialogButton(page, 'Discard').click();
      await reportState('scanned-package-discarded', { text: 'No breaking changes' });
    },
  },
];
