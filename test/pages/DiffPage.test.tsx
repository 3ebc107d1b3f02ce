import { screen } from '@testing-library/react-native';
import { addPayload } from '../../src/store/payloads/addPayload';
import { updateSchemaOptions } from '../../src/store/schemas/updateSchemaOptions';
import { listFields, renderDiff, saveCandidate } from '../support/diffSteps';
import { AMOUNT_PROJECT } from '../support/orderFixtures';
import {
  pressControl,
  renderWorkspace,
  TABLET_LANDSCAPE,
  typeText,
  waitUntilSettled,
} from '../support/renderApp';

const GROUPED_SCHEMAS = {
  baseline: '{"type":["object","array"],"maxItems":2}',
  candidate: '{"maxItems":1,"type":["object","array","null"],"required":["id"]}',
};

const LONG_SCHEMAS = {
  baseline: '{"properties":{"note":{"maxLength":5},"code":{"maxLength":5}}}',
  candidate: JSON.stringify({
    required: ['a', 'b', 'c', 'd', 'e'],
    properties: { note: { maxLength: 9 }, code: { maxLength: 2 } },
  }),
};

describe('rows', () => {
  test('changes are grouped under Required, Type and Constraint', async () => {
    await renderDiff(GROUPED_SCHEMAS);

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

    expect(headings).toEqual(['Diff', 'Required', 'Constraint', 'Type']);
  });

  test('a break that a payload has shown stays Breaking when another payload is added', async () => {
    const { store, projectId } = await renderDiff({
      baseline: '{"type":"object"}',
      candidate: '{"type":"object","properties":{"note":{"type":"string"}}}',
      payloads: { 'a.json': '{"note":1}' },
      isReplayed: true,
    });

    await waitUntilSettled(() =>
      store.dispatch(addPayload({ projectId, fileName: 'b.json', text: '{}' })),
    );

    expect(screen.getByRole('button', { name: /note\. .*\. Breaking\. / })).toBeOnTheScreen();
  });

  test('the most severe change of a group comes first', async () => {
    await renderDiff(LONG_SCHEMAS);

    expect(listFields().slice(-2)).toEqual(['code', 'note']);
  });

  test.each(['amount', 'Breaking', '/properties/amount', /^exclusiveMinimum: none → 0/, 'Tighten'])(
    'a row shows %s',
    async text => {
      await renderDiff(AMOUNT_PROJECT);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('a long enum names the value that was removed', async () => {
    const codes = Array.from({ length: 200 }, (_, index) => `code-${index}`);
    await renderDiff({
      baseline: JSON.stringify({ enum: codes }),
      candidate: JSON.stringify({ enum: codes.filter(code => code !== 'code-150') }),
    });

    expect(screen.getByText(/“code-150”/)).toBeOnTheScreen();
  });

  test('the subtitle counts the changes', async () => {
    await renderDiff(GROUPED_SCHEMAS);

    expect(screen.getByText('Orders · 3 changes')).toBeOnTheScreen();
  });

  test('the sidebar counts the changes before Diff is opened', async () => {
    await renderWorkspace({ ...GROUPED_SCHEMAS, size: TABLET_LANDSCAPE });

    expect(await screen.findByHintText('3 changes')).toHaveAccessibleName('Diff');
  });

  test('a plain schema has no view by operation', async () => {
    await renderDiff(GROUPED_SCHEMAS);

    expect(screen.queryByRole('tab', { name: 'Operations' })).toBeNull();
  });

  test.each([
    ['{ }', 'Schemas are structurally identical'],
    ['{"title":"Order"}', 'Only annotations or unused definitions differ'],
    ['{"anyOf":[{},{"type":"null"}]}', 'Schemas mean the same'],
    ['{"type":"object",}', 'Schemas cannot be compared'],
  ])('the candidate %s shows "%s"', async (candidate, title) => {
    await renderDiff({ candidate });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a severity lists only its changes', async () => {
    await renderDiff(LONG_SCHEMAS);

    await pressControl('Safe 1', 'radio');

    expect(listFields()).toEqual(['note']);
  });

  test('With impact lists the changes that affect a payload', async () => {
    const payloads = { 'order.json': '{"a":1,"b":1,"c":1,"d":1,"e":1,"code":"long"}' };
    await renderDiff({ ...LONG_SCHEMAS, payloads, isReplayed: true });

    await pressControl('With impact 1', 'radio');

    expect(listFields()).toEqual(['code']);
  });

  test.each([
    ['NOTE', ['note']],
    ['maxLength tighten', ['code']],
  ])('the search "%s" lists %j', async (searchText, fields) => {
    await renderDiff(LONG_SCHEMAS);

    await typeText('Search changes', searchText);

    expect(listFields()).toEqual(fields);
  });

  test('the counts follow the search', async () => {
    await renderDiff(LONG_SCHEMAS);

    await typeText('Search changes', 'code');

    expect(screen.getByRole('radio', { name: 'Breaking 1' })).toBeOnTheScreen();
  });

  test('Show all ends a search without matches', async () => {
    await renderDiff(LONG_SCHEMAS);
    await typeText('Search changes', 'unknown');

    await pressControl('Show all');

    expect(listFields()).toHaveLength(7);
  });
});

describe('the comparison', () => {
  async function renderPausedComparison() {
    const app = await renderDiff({});
    const pause = app.services.engineWorker.pauseNextTask('prepareDiffRows');
    await saveCandidate(app, '{"required":["id"]}');
    return pause;
  }

  test('shows its progress', async () => {
    await renderPausedComparison();

    expect(
      await screen.findByRole('progressbar', { name: 'Comparison progress' }),
    ).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await renderPausedComparison();

    await pressControl('Cancel');

    expect(screen.getByRole('heading', { name: 'Comparison cancelled' })).toBeOnTheScreen();
  });

  test('can be started again after Cancel', async () => {
    const pause = await renderPausedComparison();
    await pressControl('Cancel');

    await pressControl('Compare again');
    await waitUntilSettled(() => pause.resume());

    expect(listFields()).toEqual(['id']);
  });

  test('can be tried again after a failure', async () => {
    const app = await renderDiff({});
    app.services.engineWorker.failNextTask('prepareDiffRows');
    await saveCandidate(app, '{"required":["id"]}');

    await pressControl('Try again');

    expect(listFields()).toEqual(['id']);
  });

  test('is not repeated on a return to the section', async () => {
    const { services } = await renderDiff({ ...AMOUNT_PROJECT, isReplayed: true });
    await pressControl('More', 'tab');
    services.engineWorker.failNextTask('prepareDiffRows');

    await pressControl('Diff', 'tab');

    expect(screen.getByText('Breaks 1 payload')).toBeOnTheScreen();
  });
});

describe('impact', () => {
  const PAYLOAD_CLAIM = /^(Breaks|No payload)/;

  test('a row counts the payloads that it recovers', async () => {
    const payloads = { 'zero.json': '0', 'negative.json': '-1' };
    await renderDiff({ baseline: '{"minimum":1}', payloads, isReplayed: true });

    expect(screen.getByText('Recovers 2 payloads')).toBeOnTheScreen();
  });

  test('a row says that no payload has its field', async () => {
    await renderDiff({ ...AMOUNT_PROJECT, payloads: { 'empty.json': '{}' }, isReplayed: true });

    expect(screen.getByText('No payload has it')).toBeOnTheScreen();
  });

  test('a row says that none of the payloads with its field breaks', async () => {
    await renderDiff({
      ...AMOUNT_PROJECT,
      payloads: { 'paid.json': '{"amount":5}' },
      isReplayed: true,
    });

    expect(screen.getByText('1 payload carries it, none breaks')).toBeOnTheScreen();
  });

  test('a change of a format that is not checked claims no result', async () => {
    const { store, projectId } = await renderDiff({
      baseline: '{"type":"string","format":"sku"}',
      candidate: '{"type":"string","format":"isbn"}',
    });

    await waitUntilSettled(() =>
      store.dispatch(updateSchemaOptions({ projectId, profile: 'full' })),
    );

    expect(screen.getByText('Format is not checked')).toBeOnTheScreen();
  });

  test('a payload that also fails the baseline makes a safe change breaking', async () => {
    await renderDiff({
      baseline: '{"required":["id"]}',
      candidate: '{"required":["id"],"properties":{"note":{"maxLength":2}}}',
      payloads: { 'order.json': '{"note":"long"}' },
      isReplayed: true,
    });

    expect(screen.getByRole('button', { name: /Breaking\. Breaks 1 payload/ })).toBeOnTheScreen();
  });

  test('nothing is claimed about payloads before a replay', async () => {
    await renderDiff(AMOUNT_PROJECT);

    expect(screen.queryByText(PAYLOAD_CLAIM)).toBeNull();
  });

  test('the banner replays, and a row then shows its count', async () => {
    await renderDiff(AMOUNT_PROJECT);

    await pressControl('Replay now');

    expect(await screen.findByText('Breaks 1 payload')).toBeOnTheScreen();
  });

  test('with a stale run, the page offers Replay instead of a count', async () => {
    const app = await renderDiff({ ...AMOUNT_PROJECT, isReplayed: true });

    await saveCandidate(app, `${AMOUNT_PROJECT.candidate}\n`);

    expect(await screen.findByRole('button', { name: 'Replay now' })).toBeOnTheScreen();
    expect(screen.queryByText(PAYLOAD_CLAIM)).toBeNull();
  });

  test('no impact is claimed when a side fails closed', async () => {
    const candidate = '{"minimum":1,"dependentSchemas":{}}';
    await renderDiff({ candidate, payloads: { 'zero.json': '0' }, isReplayed: true });

    expect(screen.getByText('The candidate fails closed.')).toBeOnTheScreen();
    expect(screen.queryByText(PAYLOAD_CLAIM)).toBeNull();
  });
});
