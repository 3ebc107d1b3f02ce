import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import type { CaptureOptions } from '../../../src/formats/capture/types';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readCapture } from '../capture/readCapture';
import { readScan } from './readScan';

const strings = fc.string({ unit: fc.constantFrom(...'aé€😀\ufffd"\\{[]},\n '), maxLength: 6 });
const objects = fc.record({
  body: fc.oneof(
    strings,
    fc.array(fc.dictionary(strings, strings, { maxKeys: 2 }), { maxLength: 2 }),
  ),
  id: fc.integer(),
});
const objectLists = fc.array(objects, { minLength: 2, maxLength: 6 });
const sliceSizes = fc.oneof(fc.integer({ min: 2, max: 9 }), fc.integer({ min: 10, max: 400 }));

const compact = (value: unknown) => JSON.stringify(value);
const indent = (value: unknown) => JSON.stringify(value, null, 2);
const createEntries = (values: object[]) =>
  values.map(value => createHarEntry({ content: createJsonBody(compact(value)) }));

type Format = [string, string, (values: object[]) => string, Partial<CaptureOptions>?];

const FORMATS: Format[] = [
  ['JSON Lines', 'a.jsonl', values => values.map(compact).join('\n')],
  ['JSON Lines with blank lines', 'a.log', values => `\n${values.map(compact).join('\n \n\n')}\n`],
  [
    'lines that start in a record',
    'a.jsonl',
    values => `d": 1}\n${values.map(compact).join('\n')}`,
  ],
  [
    'lines with a late indented value',
    'a.jsonl',
    values => '{}\n'.repeat(20) + [...values.map(indent), '{}'].join('\n'),
  ],
  ['envelopes', 'a.jsonl', values => values.map(compact).join('\n'), { envelopePointer: '/body' }],
  ['indented values', 'a.json', values => `${values.map(indent).join('\n')}\n`],
  ['values on one line', 'a.json', values => values.map(compact).join('')],
  [
    'values with a malformed one',
    'a.json',
    values => [indent(values[0]), '{\n  "a": [1,\n}', ...values.map(indent)].join('\n'),
  ],
  ['a compact array', 'a.json', compact],
  ['an indented array', 'a.json', indent],
  ['an array of scalars', 'a.json', values => indent(values.flatMap(Object.values))],
  [
    'an array in an object',
    'a.json',
    values => indent({ é: [1], page: { 'é€': values, next: { a: '}' } }, total: 2 }),
    { arrayPointer: '/page/é€' },
  ],
  ['one document', 'a.json', values => indent({ values })],
  ['a HAR file', 'a.har', values => createHar(createEntries(values))],
  ['a HAR log', 'a.json', values => indent({ version: '1.2', entries: createEntries(values) })],
  ['HAR entries on lines', 'a.jsonl', values => createEntries(values).map(compact).join('\n')],
  ['indented HAR entries', 'a.json', values => createEntries(values).map(indent).join('\n')],
  ['an array of HAR entries', 'a.json', values => indent([...createEntries(values), values[0]])],
  [
    'HAR entries as members',
    'a.json',
    values => compact({ calls: Object.fromEntries(createEntries(values).entries()) }),
  ],
];

describe.each(FORMATS.map(format => [format[0], format] as const))('%s', (_title, format) => {
  const [, fileName, formatFile, options] = format;
  const files = fc
    .tuple(objectLists, fc.constantFrom('\n', '\r\n', '\r'))
    .map(([values, lineBreak]) => formatFile(values).replaceAll('\n', lineBreak));

  test('gives the records of an import for any slice size', () => {
    fc.assert(
      fc.property(files, sliceSizes, fc.constantFrom('', '\ufeff'), (text, sliceBytes, bom) => {
        const { names, texts, exchanges } = readCapture(fileName, text, options);

        const scan = readScan(fileName, bom + text, { ...options, sliceBytes });

        expect(scan).toMatchObject({ names, texts, exchanges, ending: { kind: 'complete' } });
      }),
      getPropertyParameters(25),
    );
  });

  test('gives the same records from two gzip members', () => {
    const levels = fc.constantFrom(0, 6);
    fc.assert(
      fc.property(files, sliceSizes, fc.nat(400), levels, (text, sliceBytes, offset, level) => {
        const bytes = Buffer.from(text);
        const members = [bytes.subarray(0, offset), bytes.subarray(offset)];
        const gzipBytes = Buffer.concat(members.map(member => gzipSync(member, { level })));

        const scan = readScan(`${fileName}.gz`, gzipBytes, { ...options, sliceBytes });

        expect(scan).toEqual(readScan(fileName, text, options));
      }),
      getPropertyParameters(10),
    );
  });

  test('gives the same result for any slice size after a mutation', () => {
    const insertions = fc.constantFrom(
      ...'{}[]",\\\n'.split('').map(text => [text.charCodeAt(0)]),
      [],
      [0xff],
    );
    const deletedCounts = fc.constantFrom(0, 1, 30, Infinity);
    fc.assert(
      fc.property(
        files,
        sliceSizes,
        fc.nat(),
        deletedCounts,
        insertions,
        (text, sliceBytes, offset, deletedCount, insertedBytes) => {
          const bytes = Array.from(Buffer.from(text));
          bytes.splice(offset % bytes.length, deletedCount, ...insertedBytes);

          const scan = readScan(fileName, Uint8Array.from(bytes), { ...options, sliceBytes });

          expect(scan).toEqual(readScan(fileName, Uint8Array.from(bytes), options));
        },
      ),
      getPropertyParameters(25),
    );
  });
});
