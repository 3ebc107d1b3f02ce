import { bundleSchemas } from '../../../src/engine/bundle/bundleSchemas';
import { compileSchema } from '../../../src/engine/schema/compileSchema';
import { isValidPayload } from '../../support/isValidPayload';

const DRAFT_07 = 'http://json-schema.org/draft-07/schema#';
const STRING = { type: 'string' };

/** The first file is the root. A string is the file's text. */
function bundleFiles(schemasByName) {
  const files = Object.entries(schemasByName).map(([name, schema]) => ({
    name,
    text: typeof schema === 'string' ? schema : JSON.stringify(schema),
  }));
  return bundleSchemas({ rootName: files[0].name, files });
}

function bundleToValue(schemasByName) {
  return JSON.parse(bundleFiles(schemasByName).text);
}

function validatePayloads(schemasByName, payloadTexts) {
  const { text } = bundleFiles(schemasByName);
  return payloadTexts.map(payloadText => isValidPayload(text, payloadText, 'full'));
}

describe('the bundled text', () => {
  test('a self-contained root is returned unchanged', () => {
    const text = '{ "items" :{"$ref":"#"} }\r\n';

    expect(bundleFiles({ 'root.json': text, 'other.json': '{' })).toEqual({
      ok: true,
      text,
      fileNames: ['root.json'],
    });
  });

  test('only reachable files are embedded', () => {
    const files = { 'root.json': { $ref: 'a.json' }, 'a.json': STRING, 'b.json': {}, c: '{' };

    expect(bundleToValue(files)).toEqual({ $ref: '#/$defs/a', $defs: { a: STRING } });
  });

  test('number text and member order are kept', () => {
    const memberText = '{"enum":[1.0,9007199254740993],"properties":{"b":{},"2":{},"1":{}}}';

    const { text } = bundleFiles({ 'root.json': { $ref: 'a.json' }, 'a.json': memberText });

    expect(text.replace(/\s/g, '')).toBe(`{"$ref":"#/$defs/a","$defs":{"a":${memberText}}}`);
  });

  test('files inside the subset give a bundle inside the subset', () => {
    const { text } = bundleFiles({
      'root.json': { $id: 'https://example.com/root', items: { $ref: 'a#/$defs/b' } },
      'a.json': { $id: 'https://example.com/a', $defs: { b: { items: { $ref: '#' } } } },
    });

    expect(compileSchema(text, { profile: 'subset' }).unsupported).toEqual([]);
  });

  test('a file that is a collection of schemas contributes the entries in use', () => {
    const files = {
      'root.json': { $ref: 'common.json#/List' },
      'common.json': { List: { items: { $ref: '#/types/Name' } }, types: { Name: STRING }, B: {} },
    };

    expect(bundleToValue(files)).toEqual({
      $ref: '#/$defs/common/$defs/List',
      $defs: {
        common: {
          $defs: {
            List: { items: { $ref: '#/$defs/common/$defs/types~1Name' } },
            'types/Name': STRING,
          },
        },
      },
    });
  });

  test('a file does not replace a definition of the same name', () => {
    const files = { 'root.json': { $ref: 'a.json', $defs: { a: false } }, 'a.json': STRING };

    expect(bundleToValue(files)).toEqual({
      $ref: '#/$defs/a-2',
      $defs: { a: false, 'a-2': STRING },
    });
  });

  test('a $ref inside data is left alone', () => {
    const data = { const: { $ref: 'missing.json' } };

    expect(bundleToValue({ 'root.json': { $ref: 'a.json' }, 'a.json': data }).$defs.a).toEqual(
      data,
    );
  });

  test("a reference to the root's own name becomes local", () => {
    const files = { 'root.json': { items: { $ref: 'root.json' } } };

    expect(bundleToValue(files)).toEqual({ items: { $ref: '#' } });
  });
});

describe('finding files', () => {
  test.each([
    ['schemas/root.json', '../common/a.json', 'common/a.json'],
    ['root.json', '../common/a.json', 'a.json'],
    ['root.json', 'common/a.json', 'export/v1/common/a.json'],
    ['root.json', 'https://example.com/schemas/a.json', 'source/a.json'],
    ['root.json', 'https://example.com/a.json', 'https://example.com/a.json'],
    ['root.json', 'my%20n%C3%A4me%23.json', 'my na\u0308me#.json'],
    ['root.json', '__proto__.json', '__proto__.json'],
  ])('from %s, %s finds %s', (rootName, $ref, name) => {
    const files = { [rootName]: { $ref }, [name]: STRING };

    expect(validatePayloads(files, ['"a"', '1'])).toEqual([true, false]);
  });

  test('$id takes precedence over the file name', () => {
    const files = {
      'root.json': { $ref: 'https://example.com/a.json' },
      'a.json': false,
      'b.json': { $id: 'https://example.com/a.json', ...STRING },
    };

    expect(bundleToValue(files).$defs).toEqual({ b: STRING });
  });
});

describe('meaning', () => {
  test('files can refer to each other', () => {
    const files = {
      'root.json': { type: 'array', items: { $ref: 'a.json' } },
      'a.json': { type: 'object', additionalProperties: { $ref: 'root.json' } },
    };

    expect(validatePayloads(files, ['[{"a":[{}]}]', '[{"a":[1]}]'])).toEqual([true, false]);
  });

  test('equal anchors in two files stay apart', () => {
    const files = {
      'root.json': { $ref: 'a.json#item', $defs: { item: { $anchor: 'item', type: 'number' } } },
      'a.json': { $defs: { item: { $anchor: 'item', ...STRING } } },
    };

    expect(validatePayloads(files, ['"a"', '1'])).toEqual([true, false]);
  });

  test('a draft-07 file still ignores the siblings of its root $ref', () => {
    const files = {
      'root.json': { $ref: 'a.json', maxLength: 2 },
      'a.json': {
        $schema: DRAFT_07,
        $ref: '#/definitions/a',
        const: 0,
        definitions: { a: STRING },
      },
    };

    expect(validatePayloads(files, ['"a"', '"abc"', '0'])).toEqual([true, false, false]);
  });

  test("a file without $schema takes the root's draft", () => {
    const files = {
      'root.json': { $schema: DRAFT_07, $ref: 'a.json' },
      'a.json': { $schema: 'https://json-schema.org/draft/2020-12/schema', $ref: 'b.json' },
      'b.json': { items: [STRING] },
    };

    expect(validatePayloads(files, ['["a",1]', '[1]'])).toEqual([true, false]);
  });

  test('$dynamicRef resolves to the outermost dynamic anchor', () => {
    const files = {
      'root.json': { $ref: 'list.json', $defs: { item: { $dynamicAnchor: 'item', ...STRING } } },
      'list.json': { items: { $dynamicRef: '#item' }, $defs: { item: { $dynamicAnchor: 'item' } } },
    };

    expect(validatePayloads(files, ['["a"]', '[1]'])).toEqual([true, false]);
  });

  test('an unknown $schema in a file still fails closed', () => {
    const files = { 'root.json': { $ref: 'a.json' }, 'a.json': { $schema: 'urn:custom' } };

    expect(compileSchema(bundleFiles(files).text, { profile: 'full' }).unsupported).toMatchObject([
      { pointer: '/$defs/a/$schema' },
    ]);
  });
});

describe('failures', () => {
  test('each missing reference is named with the file that needs it', () => {
    const { reason } = bundleFiles({
      'root.json': { allOf: [{ $ref: 'a.json' }, { $ref: 'b.json' }, { $ref: 'b.json' }] },
      'a.json': { $ref: '#/$defs/c' },
    });

    expect(reason.split('\n')).toEqual([
      'root.json refers to b.json, which is not among the files. Add that file.',
      'a.json refers to #/$defs/c, but there is no schema at that location.',
    ]);
  });

  test('a reachable file that does not parse is named with the position', () => {
    const result = bundleFiles({ 'root.json': { $ref: 'a.json' }, 'a.json': '{\n"a":1,}' });

    expect(result.parseErrors).toMatchObject([{ fileName: 'a.json', line: 2, column: 6 }]);
  });

  test.each([
    ['missingFile', { 'root.json': { $ref: 'v2/a.json' }, 'v1/a.json': {} }],
    ['missingFile', { 'a.json': { items: { $ref: '../a.json' } } }],
    ['ambiguousFile', { 'root.json': { $ref: 'a.json' }, 'x/a.json': {}, 'y/a.json': STRING }],
    ['ambiguousFile', { root: { allOf: [{ $ref: 'x/a' }, { $ref: 'y/a' }] }, a: {} }],
  ])('a file that may be another one is not used (%s, case %#)', (cause, files) => {
    expect(bundleFiles(files).missingReferences).toMatchObject([{ cause }]);
  });

  test('a bundle beyond the size limit names the limit and its size', () => {
    const description = 'x'.repeat(3 * 1024 * 1024);

    const result = bundleFiles({ root: { $ref: 'a', description }, a: { description } });

    expect(result.reason).toBe('The combined schema is 6.1 MB. The limit is 5 MB.');
  });
});
