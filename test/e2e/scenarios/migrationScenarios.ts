import { gzipSync } from 'node:zlib';
import { getButton, getDialogButton, waitForText } from '../support/controls';
import { suspendEngine } from '../support/faults';
import { captureDownload } from '../support/files';
import { createQuantityLog, openQuantityRecipe, pickMigrationFile } from '../support/migration';
import { closeDetail } from '../support/navigation';
import type { Scenario } from './runScenario';

const MIXED_LOG = createQuantityLog(40_000, {
  12: '{"quantity":"007"}',
  80: '{"quantity":3}',
  412: '{"quantity":',
  900: '{"quantity":"a dozen"}',
});

export const MIGRATION_SCENARIOS: Scenario[] = [
  {
    name: 'migration: from a file to its outputs',
    isMain: true,
    async run(page, reportState) {
      await openQuantityRecipe(page);
      await reportState('migration-entry', { text: 'Migrate a file' });
      await pickMigrationFile(page, MIXED_LOG);
      await reportState('migration-setup', { text: 'First payload' });
      const resumeMigration = await suspendEngine(page, 2, 'migrateChunk');
      await getButton(page, 'Migrate').click();
      await reportState('migration-running', { text: 'Left unchanged', isBusy: true });
      await resumeMigration();
      await reportState('migration-finished', { text: 'Files to save' });
      await getButton(page, 'Discard').click();
      await reportState('migration-discard', { text: 'Discard the unsaved files?' });
      await getDialogButton(page, 'Cancel').click();
      await closeDetail(page);
      await reportState('migration-row', { text: 'Its output is not saved yet' });
    },
  },
  {
    name: 'migration: clean, stopped and unreadable',
    async run(page, reportState) {
      await openQuantityRecipe(page);
      const content = gzipSync(createQuantityLog(3000).content);
      await pickMigrationFile(page, { name: 'orders.jsonl.gz', content });
      await getButton(page, 'Migrate').click();
      await captureDownload(getButton(page, 'Save payloads'));
      await captureDownload(getButton(page, 'Save inverses'));
      await reportState('migration-saved', { text: 'Done' });
      await getButton(page, 'Done').click();

      await pickMigrationFile(page, MIXED_LOG);
      const resumeMigration = await suspendEngine(page, 2, 'migrateChunk');
      await getButton(page, 'Migrate').click();
      await waitForText(page, 'Left unchanged');
      await getButton(page, 'Stop and see results').click();
      await reportState('migration-stopped', { text: /^Stopped after/ });
      await resumeMigration();
      await getButton(page, 'Discard').click();
      await getDialogButton(page, 'Discard').click();

      await pickMigrationFile(page, { name: 'orders.yaml', content: 'id: 1' });
      await reportState('migration-unreadable', { text: 'This file could not be read' });
    },
  },
];
