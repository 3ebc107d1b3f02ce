import { findCounterexamples } from '../../../src/engine/counterexamples/findCounterexamples';
import { createReplayer, diffSchemas } from '../../../src/engine';
import { compileSchema } from '../../../src/engine/schema/compileSchema';
import { CHECKED_FORMATS } from '../../../src/engine/schema/formats/checkedFormats';
import { replayText } from '../../support/replayText';
import { createPair } from '../diff/schemaPairs';

function createCheckedPair(baseline, candidate) {
  return { ...createPair(baseline, candidate), checksFormats: true };
}

function replayFormat(format, payloadText) {
  return replayText(createReplayer(createCheckedPair({}, { format })), payloadText);
}

test.each([
  ['date', '"2024-02-29"', true],
  ['date', '"2023-02-29"', false],
  ['date', '20240229', true],
  ['date-time', '"2024-02-29T10:00:00"', false],
  ['iri', '"https://example.com/café"', true],
  ['uri', '"https://example.com/café"', false],
  ['email', '"\\"a@b\\"@example.com"', true],
  ['email', '"a@[192.0.2.1]"', true],
  ['email', '"a@example.com, b@example.com"', false],
  ['email', '"example.com"', false],
  ['hostname', '"r3---sn-abc.example.com"', true],
  ['hostname', '"preview.pr--site.example"', true],
  ['hostname', '"ab--.example"', false],
  ['hostname', '"XN--aa---o47jg78q"', false],
  ['idn-hostname', '"r3---sn-abc.example.com"', true],
  ['regex', '"^[\\\\w-.]+\\\\:a\\\\-b$"', true],
  ['regex', '"\\\\h"', false],
  ['regex', '"\\\\Aa"', false],
  ['regex', '"(a"', false],
  ['byte', '"dGV4dA=="', true],
  ['byte', '"dGV4dA="', false],
  ['int32', '2147483647', true],
  ['int32', '2147483648', false],
  ['int32', '1.5', false],
  ['int32', '"text"', true],
  ['int64', '9223372036854775807', true],
  ['int64', '9223372036854775808', false],
  ['int64', '-9223372036854775808', true],
  ['int64', '-9223372036854775809', false],
  ['currency', '"anything"', true],
  ['constructor', '"anything"', true],
])('%s accepts %s: %s', (format, payloadText, isValid) => {
  expect(replayFormat(format, payloadText).candidateValid).toBe(isValid);
});

test('an error names the format', () => {
  expect(replayFormat('uuid', '"1"').errors).toMatchObject([
    { keyword: 'format', schemaPointer: '/format', message: 'must be a UUID (format "uuid")' },
  ]);
});

test('formats are not checked when the option is omitted', () => {
  const replayer = createReplayer(createPair({}, { format: 'date' }));

  expect(replayText(replayer, '"soon"').candidateValid).toBe(true);
});

test('the status names only the unchecked formats', () => {
  const schemaText = '{"format":"date","items":{"format":"currency"}}';

  const status = compileSchema(schemaText, { profile: 'full', checksFormats: true });

  expect(status.uncheckedFormats).toEqual(['currency']);
});

test.each([
  [undefined, 'date', 'tighten'],
  ['date', undefined, 'loosen'],
  ['int64', 'int32', 'tighten'],
  ['uri', 'uri-reference', 'loosen'],
  ['date-time', 'date', 'change'],
  ['uri', 'url', 'change'],
  [undefined, 'currency', 'change'],
])('the change from %s to %s has the direction %s', (before, after, direction) => {
  const { entries } = diffSchemas(createCheckedPair({ format: before }, { format: after }));

  expect(entries).toMatchObject([{ keyword: 'format', direction }]);
});

function listExampleVerdicts(baseline, candidate) {
  const pair = createCheckedPair(baseline, candidate);
  return findCounterexamples(pair, []).map(
    ({ payloadText }) => replayText(createReplayer(pair), payloadText).verdict,
  );
}

describe.each(Array.from(CHECKED_FORMATS))('an example for %s', (format, { instanceType }) => {
  const type = instanceType;

  test('can violate it', () => {
    expect(listExampleVerdicts({ type }, { type, format })).toEqual(['regression']);
  });

  test('satisfies it', () => {
    const schema = { type: 'object', properties: { a: { type, format } }, required: ['a'] };

    expect(listExampleVerdicts(schema, { ...schema, required: ['a', 'b'] })).toEqual([
      'regression',
    ]);
  });
});

test.each(
  Array.from(CHECKED_FORMATS).flatMap(([format, { widerFormats = [], instanceType }]) =>
    widerFormats.map(widerFormat => [widerFormat, format, instanceType]),
  ),
)('narrowing %s to %s has an example', (before, after, type) => {
  expect(listExampleVerdicts({ type, format: before }, { type, format: after })).toEqual([
    'regression',
  ]);
});
