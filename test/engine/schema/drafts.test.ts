import { diffSchemas } from '../../../src/engine';
import { bundleSchemas } from '../../../src/engine/bundle/bundleSchemas';
import { compileSchema } from '../../../src/engine/schema/compileSchema';
import { findEvidence } from '../../support/findEvidence';
import { createPair, DRAFT_07 } from '../diff/schemaPairs';

const DRAFT_04 = 'http://json-schema.org/draft-04/schema#';
const DRAFT_2019 = 'https://json-schema.org/draft/2019-09/schema';

function listUnsupported(schema, profile = 'full') {
  return compileSchema(JSON.stringify(schema), { profile }).unsupported;
}

test.each([
  'http://json-schema.org/schema#',
  'https://json-schema.org/schema',
  'https://spec.openapis.org/oas/3.1/dialect/base',
  'https://spec.openapis.org/oas/3.2/dialect/2025-09-17',
])('%s means 2020-12', $schema => {
  const status = compileSchema(JSON.stringify({ $schema, prefixItems: [{}] }), { profile: 'full' });

  expect(status).toMatchObject({ draft: '2020-12', unsupported: [] });
});

describe('an exclusive bound of draft-04', () => {
  const schema = { $schema: DRAFT_04, minimum: 5, exclusiveMinimum: true };

  test('rejects its limit', () => {
    expect(findEvidence(schema, 5)).toMatchObject([
      { schemaPointer: '/exclusiveMinimum', message: 'must be > 5' },
    ]);
  });

  test('accepts its limit when it is false', () => {
    expect(findEvidence({ ...schema, exclusiveMinimum: false }, 5)).toEqual([]);
  });

  test('fails closed without a limit', () => {
    expect(listUnsupported({ $schema: DRAFT_04, exclusiveMinimum: true })).toMatchObject([
      { pointer: '/exclusiveMinimum', remedy: null },
    ]);
  });

  test('tightens when its limit rises', () => {
    const { entries } = diffSchemas(createPair(schema, { ...schema, minimum: 6 }));

    expect(entries).toMatchObject([{ direction: 'tighten', before: 5, after: 6 }]);
  });
});

test('$recursiveRef leads to the outermost $recursiveAnchor', () => {
  const tree = { $id: 'tree', $recursiveAnchor: true, items: { $recursiveRef: '#' } };
  const schema = { $schema: DRAFT_2019, $recursiveAnchor: true, $ref: 'tree', maxItems: 1 };

  expect(findEvidence({ ...schema, $defs: { tree } }, [[1, 2]])).toMatchObject([
    { instancePointer: '/0', keyword: 'maxItems' },
  ]);
});

describe('a reference to a standard metaschema', () => {
  const schema = { properties: { rule: { $ref: DRAFT_07 } } };

  test('resolves offline', () => {
    expect(findEvidence(schema, { rule: { title: 1 } })).toMatchObject([
      { instancePointer: '/rule/title', message: 'must be a string' },
    ]);
  });

  test('is the only problem in the subset profile', () => {
    expect(listUnsupported(schema, 'subset')).toMatchObject([
      { pointer: '/properties/rule/$ref', remedy: 'fullProfile' },
    ]);
  });

  test('is no change when both sides have it', () => {
    const { entries } = diffSchemas(createPair(schema, { ...schema, required: ['rule'] }));

    expect(entries).toMatchObject([{ keyword: 'required' }]);
  });

  test('stays as it is in a bundle', () => {
    const files = [
      { name: 'root.json', text: '{"$ref":"rule.json"}' },
      { name: 'rule.json', text: JSON.stringify(schema) },
    ];

    const { text } = bundleSchemas({ rootName: 'root.json', files });

    expect(JSON.parse(text).$defs).toEqual({ rule: schema });
  });
});

describe('a keyword that draft-07 ignores beside $ref', () => {
  function createSchema(keywords) {
    const name = { $ref: '#/definitions/name', ...keywords };
    return { $schema: DRAFT_07, definitions: { name: { type: 'string' } }, properties: { name } };
  }

  test('is a row without a direction when it changes', () => {
    const { entries } = diffSchemas(createPair(createSchema({}), createSchema({ maxLength: 1 })));

    expect(entries).toMatchObject([{ keyword: 'maxLength', direction: 'change', isIgnored: true }]);
  });

  test('is no row when it stays', () => {
    const schema = createSchema({ maxLength: 1 });

    expect(diffSchemas(createPair(schema, { ...schema, title: 'New' })).entries).toEqual([]);
  });
});

test('a bundle keeps the meaning of $recursiveRef', () => {
  const root = { $schema: DRAFT_2019, $recursiveAnchor: true, $ref: 'tree.json', maxItems: 1 };
  const tree = { $recursiveAnchor: true, items: { $recursiveRef: '#' } };
  const files = [
    { name: 'root.json', text: JSON.stringify(root) },
    { name: 'tree.json', text: JSON.stringify(tree) },
  ];

  const { text } = bundleSchemas({ rootName: 'root.json', files });

  expect(findEvidence(JSON.parse(text), [[1, 2]])).toMatchObject([
    { instancePointer: '/0', keyword: 'maxItems' },
  ]);
});
