import { loadSide } from '../../src/engine/api/loadSide';
import { summarizeSchemaStatus } from '../../src/worker/schemas/summarizeSchemaStatus';

function summarizeText(text: string) {
  const options = { profile: 'subset' } as const;
  return summarizeSchemaStatus(loadSide(text, options), text, options);
}

test.each([
  ['a keyword outside the subset', '{"minProperties":1}', true],
  ['an unknown keyword, which the user could then mark', '{"tsType":"Order"}', true],
  ['a malformed value', '{"minLength":-1}', false],
  ['a parse error', '{', false],
  ['a description of an unknown version', '{"openapi":"9.0.0"}', false],
  ['a schema that compiles', '{"type":"object"}', false],
])('whether the full profile is offered for %s', (_name, text, expected) => {
  expect(summarizeText(text).canFullProfileHelp).toBe(expected);
});

test('the list is truncated at 5,000 unsupported keywords', () => {
  const text = JSON.stringify({ allOf: Array(5001).fill({ minProperties: 1 }) });

  const status = summarizeText(text);

  expect([status.unsupported.length, status.isTruncated]).toEqual([5000, true]);
});
