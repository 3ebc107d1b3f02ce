import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { createReviewSummary } from '../../../src/formats/report/summary/createReviewSummary';
import { formatMarkdownSummary } from '../../../src/formats/report/summary/formatMarkdownSummary';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createOverview, createResult } from './createReport';
import { USER_TEXT } from './userText';

const CHANGE = {
  category: 'constraint',
  severity: 'breaking',
  direction: 'tighten',
  role: 'incoming',
  field: 'amount',
  message: 'Minimum set to 0',
  operationIndexes: [],
  payloadCount: 1,
  state: { status: 'open' },
};

const NOTHING_ACCEPTED = {
  entryIndexes: [],
  changeCounts: { breaking: 0, unexercised: 0, review: 0, safe: 0 },
  regressionCount: 0,
  outgoingRegressionCount: 0,
  affectedCount: 0,
};

function formatSummary({ results = [createResult()], ...overrides }) {
  const overview = createOverview({ results, ...overrides });
  return formatMarkdownSummary(createReviewSummary(overview, results));
}

function createChanges(count, overrides) {
  return Array.from({ length: count }, () => ({ ...CHANGE, ...overrides }));
}

test('a summary has the outcome, the sources, the changes, the coverage, the note and the disclaimer', () => {
  const text = formatSummary({
    origins: {
      baseline: { fileName: 'order-1.json' },
      candidate: { fileName: 'order-2.json', isEdited: true },
    },
    changes: [
      { ...CHANGE, field: 'note', state: { status: 'accepted', reason: 'Announced in May' } },
      { ...CHANGE, field: 'tags', severity: 'safe' },
      { ...CHANGE, field: 'id', severity: 'review', payloadCount: 0 },
      CHANGE,
    ],
    note: 'Ships on Monday.\n\nAsk @octocat first.',
  });

  expect(text).toBe(`### Orders: Breaking

**1 payload would break.**

Baseline \`order-1.json\` (\`bbbbbbbb\`) → Candidate \`order-2.json\`, edited (\`cccccccc\`)

1 payload replayed · Role: Incoming

- **Breaking** \`amount\` Minimum set to 0 · breaks 1 payload
- **Review** \`id\` Minimum set to 0 · no evidence from payloads
- **Breaking** \`note\` Minimum set to 0 · breaks 1 payload · **Accepted:** Announced in May

Not listed: 1 safe change

> **Note:** Ships on Monday.
>
> Ask \`@octocat\` first.

_Replay verdicts are informational only and do not replace release testing._
`);
});

test('an outgoing change affects its payloads, which can still pass', () => {
  const changes = [{ ...CHANGE, role: 'outgoing', direction: 'loosen', payloadCount: 143 }];

  expect(formatSummary({ changes })).toContain('· affects 143 payloads\n');
});

test('a safe change is listed when an outgoing payload fails it', () => {
  const changes = createChanges(2, { severity: 'safe', role: 'outgoing', payloadCount: 143 });
  const results = [createResult({ role: 'outgoing', entryIndexes: [1] })];

  expect(formatSummary({ changes, results })).toContain(
    '\n- **Safe** `amount` Minimum set to 0 · 1 outgoing payload fails it\n\nNot listed: 1 safe change\n',
  );
});

test('a regression that no change explains is counted', () => {
  const results = [createResult({ isAttributed: false }), createResult()];

  expect(formatSummary({ results, run: { accepted: NOTHING_ACCEPTED } })).toContain(
    'Not listed: 1 regression that the changes do not fully explain\n',
  );
});

test('the heading of a stale run does not give its outcome', () => {
  const results = [createResult({ verdict: 'stable' })];

  expect(formatSummary({ results, isStale: true })).toMatch(/^### Orders: Stale\n/);
});

test.each([
  [{ role: 'outgoing' }, 'Role: Outgoing'],
  [{ checksFormats: false }, 'Role: Both · Formats not checked'],
  [{ annotationKeywords: ['x-max'] }, 'Role: Both · 1 keyword marked as annotation, not checked'],
])('the coverage names the setting %j', (options, expected) => {
  const defaults = { profile: 'full', role: 'both', checksFormats: true, annotationKeywords: [] };

  const text = formatSummary({ run: { schemaOptions: { ...defaults, ...options } } });

  expect(text).toContain(`\n1 payload replayed · ${expected}\n`);
});

test('a lapsed acceptance is named, without its reason', () => {
  const changes = [{ ...CHANGE, state: { status: 'lapsed', acceptance: { reason: 'Old' } } }];

  expect(formatSummary({ changes })).toContain('· **Changed since it was accepted**\n');
});

test('the longest list of changes leaves a stale summary with a note under 40 lines', () => {
  const text = formatSummary({ changes: createChanges(500), isStale: true, note: 'a\nb' });

  expect(text.split('\n').length).toBeLessThan(40);
});

test('changes beyond the limit are counted, and open ones are listed first', () => {
  const changes = [
    ...createChanges(30, { payloadCount: 9, state: { status: 'accepted', reason: '' } }),
    ...createChanges(2, { severity: 'review' }),
    ...createChanges(21),
  ];

  expect(formatSummary({ changes })).toContain(
    '\nNot listed: 1 breaking change · 2 changes to review · 30 accepted changes\n',
  );
});

test('a summary of a side that fails closed has no change and no coverage', () => {
  const unsupported = { baseline: [{ pointer: '/if', reason: 'Unsupported.' }], candidate: [] };

  const text = formatSummary({ changes: [CHANGE], run: { unsupported } });

  expect(text).not.toMatch(/amount|replayed/);
});

test('no user text adds a link, an image, HTML or any other markup', () => {
  const markdown = new MarkdownIt({ html: true, linkify: true });
  const listMarkupTypes = text => {
    const summary = formatSummary({
      projectName: text,
      origins: { baseline: { fileName: text }, candidate: null },
      changes: [
        { ...CHANGE, field: text, message: text, state: { status: 'accepted', reason: text } },
      ],
      note: `first\n${text}`,
    });
    const tokens = markdown.parse(summary, {}).flatMap(token => token.children ?? [token]);
    return new Set(['code_inline', ...tokens.map(token => token.type)]);
  };
  const expectedTypes = listMarkupTypes('word');

  fc.assert(
    fc.property(USER_TEXT, text => {
      expect(listMarkupTypes(text)).toEqual(expectedTypes);
    }),
    getPropertyParameters(300),
  );
});
