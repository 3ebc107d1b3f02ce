import { screen } from '@testing-library/react-native';
import { pressControl, renderWorkspace } from '../support/renderApp';
import { createEventZip, createJsonFile } from '../support/schemaFileFixtures';
import { getWorkspace } from '../support/startStore';

const VENDOR_SCHEMA = createJsonFile('a.json', { format: 'date', tsType: 'Day', nullable: true });

async function renderSchemaBay() {
  const { store, services } = await renderWorkspace({ section: 'schemas' });
  return {
    getOptions: () => getWorkspace(store).project.schemaOptions,
    async importFile(file) {
      services.fileService.pickNext([file]);
      await pressControl('More actions');
      await pressControl('Import from file');
    },
  };
}

test('one confirmation stores the schema with the offered options', async () => {
  const { importFile, getOptions } = await renderSchemaBay();
  await importFile(VENDOR_SCHEMA);

  await pressControl('Import');

  expect(getOptions()).toEqual({
    profile: 'full',
    checksFormats: true,
    role: 'incoming',
    annotationKeywords: ['tsType'],
  });
});

test('Cancel keeps the options', async () => {
  const { importFile, getOptions } = await renderSchemaBay();
  await importFile(VENDOR_SCHEMA);

  await pressControl('Cancel');

  expect(getOptions().profile).toBe('subset');
});

test('the remembered roots can be changed from the confirmation', async () => {
  const { importFile } = await renderSchemaBay();
  await importFile(createEventZip('1', ['opened']));
  await pressControl('events-1/issues/opened.json', 'checkbox');
  await pressControl('Import as baseline');
  await importFile(createEventZip('2', ['opened']));

  await pressControl(/Union of 2 roots/);

  expect(
    await screen.findByRole('checkbox', { name: 'events-2/issues/opened.json' }),
  ).toBeChecked();
});
