import { bundleRoots } from '../../../src/engine/bundle/bundleRoots';

const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';
const FILES = [
  { name: 'b #1.json', text: `{"$schema":"${DRAFT_07}","$id":"b","items":{"$ref":"a.json"}}` },
  { name: 'a.json', text: '{"type":"string"}' },
  { name: 'unused.json', text: '{}' },
];

test('several roots become an anyOf in their draft', () => {
  expect(JSON.parse(bundleRoots(['b #1.json', 'a.json'], FILES).text)).toEqual({
    $schema: DRAFT_07,
    anyOf: [{ $ref: '#/$defs/a' }, { $ref: '#/$defs/b%20%231' }],
    $defs: { a: { type: 'string' }, 'b #1': { items: { $ref: '#/$defs/a' } } },
  });
});

test('the order of the roots does not matter', () => {
  expect(bundleRoots(['a.json', 'b #1.json'], FILES)).toEqual(
    bundleRoots(['b #1.json', 'a.json'], FILES),
  );
});

test('one root stays as it is', () => {
  expect(bundleRoots(['a.json'], FILES)).toEqual({
    ok: true,
    text: '{"type":"string"}',
    fileNames: ['a.json'],
  });
});

test('a root that does not parse is named', () => {
  const files = [...FILES, { name: 'c.json', text: '{,}' }];

  expect(bundleRoots(['a.json', 'c.json'], files).reason).toMatch(/^c.json is not valid JSON/);
});
