import { screen } from '@testing-library/react-native';
import { acceptFields } from '../support/acceptanceSteps';
import { listFields, renderDiff, saveCandidate } from '../support/diffSteps';
import { pressControl, TABLET_LANDSCAPE, typeText, waitUntilSettled } from '../support/renderApp';
import { getWorkspace } from '../support/startStore';

function createSchema(amount = {}, sku = {}, note = {}) {
  return JSON.stringify({
    properties: {
      amount: { type: 'number', ...amount },
      sku: { type: 'string', ...sku },
      note: { type: 'string', maxLength: 9, ...note },
    },
  });
}

/** Two breaking changes and a safe one. */
const ORDERS = {
  baseline: createSchema(),
  candidate: createSchema({ minimum: 1 }, { maxLength: 3 }, { maxLength: 99 }),
  payloads: { 'free.json': '{"amount":0}', 'both.json': '{"amount":0,"sku":"long"}' },
  isReplayed: true,
};

const AMOUNT_ROW = /^Tighten: amount\. /;

async function renderAccepted(fields?: string[], options = {}) {
  const app = await renderDiff({ ...ORDERS, ...options });
  await waitUntilSettled(() => acceptFields(app.store, fields, 'Announced'));
  return app;
}

function listReasons({ store }) {
  const { acceptances } = getWorkspace(store).review;
  return Object.fromEntries(acceptances.map(({ change, reason }) => [change.field, reason]));
}

describe('the Change page', () => {
  test('accepts the change with a reason', async () => {
    await renderDiff(ORDERS);
    await pressControl(AMOUNT_ROW);

    await pressControl('Accept this change');
    await typeText('Reason (optional)', 'Free orders are retired');
    await pressControl('Accept');

    expect(screen.getByText('“Free orders are retired”')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept this change' })).toBeNull();
  });

  test('keeps the typed reason and shows the error when it cannot be saved', async () => {
    const app = await renderDiff(ORDERS);
    await pressControl(AMOUNT_ROW);
    await pressControl('Accept this change');
    await typeText('Reason (optional)', 'x'.repeat(501));

    await pressControl('Accept');

    expect(screen.getByText('Use at most 500 characters. This has 501.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('x'.repeat(501));
    expect(listReasons(app)).toEqual({});
  });

  test('edits the reason', async () => {
    const app = await renderAccepted(['amount']);
    await pressControl(AMOUNT_ROW);

    await pressControl(/“Announced”/);
    await typeText('Reason (optional)', 'Announced twice');
    await pressControl('Save');

    expect(listReasons(app)).toEqual({ amount: 'Announced twice' });
  });

  test('withdraws the acceptance after asking', async () => {
    const app = await renderAccepted(['amount']);
    await pressControl(AMOUNT_ROW);

    await pressControl('Withdraw the acceptance');
    await pressControl('Withdraw');

    expect(listReasons(app)).toEqual({});
  });

  test('steps to the next open change after accepting one of a filter', async () => {
    await renderDiff(ORDERS);
    await pressControl('Breaking 2', 'radio');
    await pressControl(AMOUNT_ROW);
    await pressControl('Accept this change');
    await pressControl('Accept');

    await pressControl('Next change');

    expect(screen.getByRole('heading', { name: 'sku' })).toBeOnTheScreen();
  });

  test.each([
    ['is safe', ORDERS, /^Loosen: note\. /],
    ['is in a schema that fails closed', { candidate: '{"minimum":1,"other":1}' }, /^Tighten: /],
  ])('offers no acceptance of a change that %s', async (_, options, rowName) => {
    await renderDiff(options);

    await pressControl(rowName);

    expect(screen.getByRole('button', { name: 'Open in schema' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept this change' })).toBeNull();
  });

  test('accepts the change that a tablet shows beside the list', async () => {
    const app = await renderDiff({ ...ORDERS, size: TABLET_LANDSCAPE });

    await pressControl('Accept this change');
    await pressControl('Accept');

    expect(listReasons(app)).toEqual({ amount: '' });
  });
});

describe('the Diff list', () => {
  test('counts an accepted change under Accepted, and not under its severity', async () => {
    await renderAccepted(['amount']);

    await pressControl('Accepted 1', 'radio');

    expect(listFields()).toEqual(['amount']);
    expect(screen.getByRole('radio', { name: 'Breaking 1' })).toBeOnTheScreen();
    expect(screen.getByText('Breaking · “Announced”')).toBeOnTheScreen();
  });

  test('accepts the selected changes', async () => {
    const app = await renderDiff(ORDERS);
    await pressControl('Select');
    await pressControl(/^Tighten: sku\. /, 'checkbox');

    await pressControl('Accept 1');
    await pressControl('Accept');

    expect(listReasons(app)).toEqual({ sku: '' });
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('selects all the listed changes that need a decision, and gives them one reason', async () => {
    const app = await renderDiff(ORDERS);
    await pressControl('Select');

    await pressControl('Select all');
    await pressControl('Accept 2');
    await typeText('Reason (optional)', 'Version 2');
    await pressControl('Accept');

    expect(listReasons(app)).toEqual({ amount: 'Version 2', sku: 'Version 2' });
  });

  test('withdraws all that the Accepted filter shows', async () => {
    const app = await renderAccepted(['amount', 'sku']);
    await pressControl('Accepted 2', 'radio');
    await pressControl('Select');

    await pressControl('Select all');
    await pressControl('Withdraw 2');
    await pressControl('Withdraw');

    expect(listReasons(app)).toEqual({});
  });
});

describe('a lapsed acceptance', () => {
  async function renderLapsed() {
    const app = await renderAccepted(['amount']);
    await saveCandidate(app, createSchema({ minimum: 5 }, { maxLength: 3 }));
    await screen.findByText('1 acceptance has lapsed.');
    return app;
  }

  test('is one tap from the banner', async () => {
    await renderLapsed();

    await pressControl('Show');

    expect(listFields()).toEqual(['amount']);
  });

  test('says what was accepted and what the change is now', async () => {
    await renderLapsed();

    await pressControl(AMOUNT_ROW);

    for (const text of ['Your acceptance has lapsed', 'none → 1', '“Announced”', 'none → 5']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says so when only the scope of its change is wider', async () => {
    const close = properties => JSON.stringify({ properties, additionalProperties: false });
    const app = await renderAccepted(undefined, {
      baseline: '{"properties":{}}',
      candidate: close({ amount: { type: 'number' } }),
    });
    await saveCandidate(app, close({}));
    await screen.findByText('1 acceptance has lapsed.');

    await pressControl(/Undeclared fields no longer allowed/);

    expect(screen.getByText(/no longer declares a field that was exempt/)).toBeOnTheScreen();
  });

  test('keeps its reason when it is accepted again with others, and no reason is typed', async () => {
    const app = await renderLapsed();
    await pressControl('Select');
    await pressControl('Select all');

    await pressControl('Accept 2');
    await pressControl('Accept');

    expect(listReasons(app)).toEqual({ amount: 'Announced', sku: '' });
    expect(screen.queryByText('1 acceptance has lapsed.')).toBeNull();
  });
});

describe('an acceptance whose change is gone', () => {
  const BANNER_TITLE = '1 accepted change is no longer in the diff.';

  test('can be withdrawn, even when the diff is empty', async () => {
    const app = await renderAccepted(['amount']);
    await saveCandidate(app, ORDERS.baseline);
    await screen.findByText(BANNER_TITLE);

    await pressControl('Details');
    await pressControl('Withdraw');

    expect(listReasons(app)).toEqual({});
  });

  test('is not reported while the schemas cannot be compared', async () => {
    const app = await renderAccepted(['amount']);

    await saveCandidate(app, '{');

    expect(await screen.findByText('Schemas cannot be compared')).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});

describe('Replay', () => {
  test('says that nothing is left to decide, and never that nothing breaks', async () => {
    await renderAccepted(['amount', 'sku']);

    await pressControl(/^Replay/, 'tab');

    expect(screen.getByText('Nothing left to decide')).toBeOnTheScreen();
    expect(screen.getByText('2 breaking changes, all accepted')).toBeOnTheScreen();
    expect(screen.queryByText('Compatible')).toBeNull();
  });

  test('has a label in the sidebar that fits beside its name', async () => {
    await renderAccepted(['amount', 'sku'], { size: TABLET_LANDSCAPE });

    expect(screen.getByText('Decided')).toBeOnTheScreen();
  });

  test('leads to the summary once nothing is left to decide', async () => {
    await renderAccepted(['amount', 'sku']);
    await pressControl(/^Replay/, 'tab');

    await pressControl('Open the summary');

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  test('marks the regressions and the causes that are accepted', async () => {
    await renderAccepted(['amount']);

    await pressControl(/^Replay/, 'tab');

    expect(screen.getByLabelText(/^free\.json, Regression.* · accepted/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^both\.json, Regression.* · accepted/)).toBeNull();
    expect(screen.getByLabelText(/^\/amount.*2 payloads, 1 accepted$/)).toBeOnTheScreen();
  });

  test('shows in Evidence which change of a regression is still open', async () => {
    await renderAccepted(['amount']);
    await pressControl(/^Replay/, 'tab');

    await pressControl(/^both\.json/);

    expect(await screen.findByRole('button', { name: 'Breaking' })).toHaveTextContent(/^sku/);
    expect(screen.getByRole('button', { name: 'Accepted' })).toHaveTextContent(/^amount/);
  });
});
