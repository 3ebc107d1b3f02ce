import { getButton, getDialogButton, waitForText } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSampleProject } from './support/projects';
import { waitForIdlePage } from './support/waitForIdlePage';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test(
  'with motion on, a sheet gives way to a dialog, and then to a toast',
  { tag: '@phone' },
  async ({ page }) => {
    await openSampleProject(page);

    await getButton(page, 'More actions').tap();
    await waitForIdlePage(page);
    await getDialogButton(page, 'Snapshot').tap();
    await waitForIdlePage(page);
    await page.getByRole('textbox', { name: 'Label' }).fill('Release 4.2');
    await getDialogButton(page, 'Create').tap();

    await waitForText(page, 'Snapshot created');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  },
);
