import { screen } from '@testing-library/react-native';
import { mockAndroidBackButton } from '../support/mockAndroidBackButton';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  findToast,
  pressControl,
  renderWorkspace,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';

function renderSummary() {
  return renderWorkspace({ ...AMOUNT_PROJECT, section: 'reports', isReplayed: true });
}

async function typeNote(text) {
  await pressControl('Add a note');
  await typeText('Note', text);
}

test('Copy as Markdown copies the summary with the note', async () => {
  const { services } = await renderSummary();
  await typeNote('Ships on Monday');
  await pressControl('Save');

  await pressControl('Copy as Markdown');

  expect(await services.clipboard.readText()).toContain('> **Note:** Ships on Monday');
});

test('Share shares the summary as a Markdown file', async () => {
  await renderSummary();

  await pressControl('Share');

  expect((await findToast()).getByText('Exported “Orders-summary.md”')).toBeOnTheScreen();
});

test('a note that is too long is refused and stays in its field', async () => {
  await renderSummary();
  await typeNote('a'.repeat(4001));

  await pressControl('Save');

  expect(screen.getByText('Use at most 4,000 characters. This has 4,001.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(4001))).toBeOnTheScreen();
});

test("Android's back button asks before it discards a typed note", async () => {
  const pressBackButton = mockAndroidBackButton();
  await renderSummary();
  await typeNote('Ships on Monday');

  await waitUntilSettled(pressBackButton);
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Ships on Monday')).toBeOnTheScreen();
});
