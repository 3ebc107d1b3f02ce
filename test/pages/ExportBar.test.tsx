import { screen } from '@testing-library/react-native';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import { findToast, pressControl, renderWorkspace } from '../support/renderApp';

async function renderReports() {
  const app = await renderWorkspace({ ...AMOUNT_PROJECT, section: 'reports', isReplayed: true });
  await pressControl('Markdown', 'tab');
  return app;
}

test('Save to files stores the report and names it', async () => {
  const { services } = await renderReports();

  await pressControl('Save to files');

  expect((await findToast()).getByText('Saved “Orders-report.md”')).toBeOnTheScreen();
  const [{ bytes }] = services.fileService.savedFiles;
  expect(Buffer.from(bytes).toString()).toContain('free.json');
});

test('a share whose outcome is unknown is not confirmed', async () => {
  const { services } = await renderReports();
  jest.spyOn(services.shareService, 'shareFile').mockResolvedValue('unknown');

  await pressControl('Export');

  expect(services.fileService.countTemporaryFiles()).toBe(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
