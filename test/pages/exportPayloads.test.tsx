import { findToast, pressControl, renderWorkspace } from '../support/renderApp';

const PAYLOADS = { 'a.json': '{ "a": 1 }', 'b.json': '{ "b": 2 }', 'broken.json': '{,}' };

test('an export as JSON Lines says that it left out a payload that does not parse', async () => {
  await renderWorkspace({ payloads: PAYLOADS, section: 'corpus' });

  await pressControl('More actions');
  await pressControl('Export payloads');
  await pressControl('JSON Lines');

  expect((await findToast()).getByText(/without 1 payload that does not parse$/)).toBeOnTheScreen();
});

test('a selection is exported', async () => {
  const { services } = await renderWorkspace({ payloads: PAYLOADS, section: 'corpus' });
  await pressControl('Select');
  await pressControl(/^b\.json/, 'checkbox');

  await pressControl('Export');
  await pressControl('JSON Lines');

  await findToast();
  expect(Buffer.from(services.fileService.savedFiles[0].bytes).toString()).toBe('{"b":2}\n');
});
