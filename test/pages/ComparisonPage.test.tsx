import { screen } from '@testing-library/react-native';
import { createHar, createHarEntry } from '../support/harFixtures';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import {
  createEventZip,
  createJsonFile,
  ORDER_CAPTURE,
  PUBLISHED_BASELINE,
  PUBLISHED_CANDIDATE,
} from '../support/schemaFileFixtures';

const UTF16_CAPTURE = { name: 'a.jsonl', content: new Uint8Array([0xff, 0xfe, 0x7b]) };

async function renderComparison() {
  const { services } = await renderApp();
  await pressControl('Compare two versions');
  return function pickFile(buttonName, file) {
    services.fileService.pickNext([file]);
    return pressControl(buttonName);
  };
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('Compare waits for both sides', async () => {
  const pickFile = await renderComparison();

  await pickFile('Choose the baseline', PUBLISHED_BASELINE);

  await expectText('1 vendor keyword ignored: “tsType”');
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('without payloads, the outcome is shown', async () => {
  const pickFile = await renderComparison();
  await pickFile('Choose the baseline', PUBLISHED_BASELINE);
  await pickFile('Choose the candidate', PUBLISHED_CANDIDATE);

  await pressControl('Compare');

  expect(
    await screen.findByRole('heading', { name: '1 breaking change that no payload exercises' }),
  ).toBeOnTheScreen();
});

test('an unusable file is named, and the side keeps its schema', async () => {
  const pickFile = await renderComparison();
  await pickFile('Choose the baseline', PUBLISHED_BASELINE);

  await pickFile('Change the baseline', { name: 'a.har', content: createHar([createHarEntry()]) });

  await expectText(/It is a HAR file, not a schema/);
  await expectText(PUBLISHED_BASELINE.name);
});

test('a misspelled keyword is pointed out until the user ignores it', async () => {
  const pickFile = await renderComparison();
  await pickFile('Choose the baseline', createJsonFile('a.json', { minlength: 1 }));

  await pressControl(/Did its author mean “minLength”/);
  await pressControl('minlength', 'checkbox');
  await pressControl('Done');

  await expectText('1 vendor keyword ignored: “minlength”');
  expect(screen.queryByText(/needs a decision/)).toBeNull();
});

test('the matches of a search become one union', async () => {
  const pickFile = await renderComparison();
  await pickFile('Choose the baseline', createEventZip('1', ['a', 'b', 'c', 'd', 'e', 'f']));

  await pressControl(/Root schema/);
  await typeText('Search files', 'issues/');
  await pressControl('Select only these');
  await pressControl('Use as baseline');

  await expectText('Union of 6 roots');
});

test('one component of a description can be chosen', async () => {
  const pickFile = await renderComparison();
  const components = { schemas: { Order: { type: 'object' }, Note: { type: 'string' } } };

  await pickFile(
    'Choose the baseline',
    createJsonFile('api.json', { openapi: '3.1.0', components }),
  );
  await pressControl(/Whole API/);
  await pressControl('Note', 'radio');
  await pressControl('Use as baseline');

  await expectText('Component');
  await expectText('Note');
});

test("a capture's skipped items are shown before anything is stored", async () => {
  const pickFile = await renderComparison();
  await pickFile('Add payloads', UTF16_CAPTURE);

  await pressControl(/No payloads to replay/);

  await expectText('Not UTF-8 text');
});

test('the files that a preselected root leaves out are named', async () => {
  const pickFile = await renderComparison();

  await pickFile('Choose the baseline', createEventZip('1', ['opened']));

  await expectText('1 file is not compared');
  await expectText(/The root does not refer to “opened.json”/);
});

test('the files that a confirmed root leaves out are no problem on either side', async () => {
  const pickFile = await renderComparison();
  await pickFile('Choose the baseline', createEventZip('1', ['opened']));
  await pressControl(/1 file is not compared/);
  await pressControl('Use as baseline');

  await pickFile('Choose the candidate', createEventZip('2', ['opened']));

  await expectText('events-2.zip');
  expect(screen.queryByText(/not compared/)).toBeNull();
});

async function renderReadyComparison() {
  const pickFile = await renderComparison();
  await pickFile('Choose the baseline', PUBLISHED_BASELINE);
  await pickFile('Choose the candidate', PUBLISHED_CANDIDATE);
  return pickFile;
}

test('an invalid envelope pointer blocks Compare', async () => {
  const pickFile = await renderReadyComparison();
  await pickFile('Add payloads', ORDER_CAPTURE);
  await pressControl(/Preview and options/);

  await typeText('Envelope pointer (optional)', 'body');
  await pressControl('Done');

  await expectText('The envelope pointer is not valid');
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('payload files without a payload block Compare', async () => {
  const pickFile = await renderReadyComparison();

  await pickFile('Add payloads', UTF16_CAPTURE);

  await expectText('No payloads to replay');
  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

test('the result says that items were skipped', async () => {
  const pickFile = await renderReadyComparison();
  await pickFile('Add payloads', ORDER_CAPTURE);
  await pickFile('Add more files', UTF16_CAPTURE);
  await expectText('1 item skipped');

  await pressControl('Compare');

  await expectText('This result leaves out 1 skipped item of the payload files');
});

test.each([
  ['a payload', { id: 1, amount: 5 }],
  ['a file of definitions', { definitions: { order: { type: 'object' } } }],
])('%s that is picked as a schema is pointed out', async (_name, value) => {
  const pickFile = await renderComparison();

  await pickFile('Choose the baseline', createJsonFile('a.json', value));

  await expectText('Checks nothing');
});
