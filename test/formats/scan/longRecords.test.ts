import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { cutItems } from '../../../src/formats/scan/cutting/cutItems';
import { cutLines } from '../../../src/formats/scan/cutting/cutLines';
import { cutValues } from '../../../src/formats/scan/cutting/cutValues';
import { type Cutter, TextWindow } from '../../../src/formats/scan/cutting/TextWindow';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readScan, readSteps } from './readScan';

const MEGABYTE = 1024 * 1024;

const createObject = (length: number) => `{"a":"${'x'.repeat(length - 8)}"}`;

describe('with a small limit', () => {
  const MAX_LENGTH = 40;

  const strings = fc.string({ unit: fc.constantFrom(...'a"\\{[]}, '), maxLength: 30 });
  const objects = fc.dictionary(
    strings,
    fc.oneof(strings, fc.array(fc.array(strings, { maxLength: 2 }), { maxLength: 2 })),
    { maxKeys: 2 },
  );

  function cutText(text: string, sliceLength: number, cut: (window: TextWindow) => Cutter) {
    const window = new TextWindow(MAX_LENGTH);
    const cutter = cut(window);
    let maxHeldLength = 0;
    for (let offset = 0; offset < text.length; offset += sliceLength) {
      window.text += text.slice(offset, offset + sliceLength);
      window.isFinal = offset + sliceLength >= text.length;
      maxHeldLength = cutter.next().done
        ? maxHeldLength
        : Math.max(maxHeldLength, window.text.length);
    }
    return { texts: window.takeRecords().map(record => record.text), maxHeldLength };
  }

  const cutLfLines = (window: TextWindow) => cutLines(window, '\n');
  const cutCompactItems = (window: TextWindow) =>
    cutItems(window, { unit: 'item', lineStart: null });
  const cutItemLines = (window: TextWindow) => cutItems(window, { unit: 'item', lineStart: '\n{' });

  test.each([
    ['lines', 0, '\r\n', '', cutLfLines],
    ['indented values among lines', 1, '\n', '', cutLfLines],
    ['indented values', 1, '\n', '', cutValues],
    ['values on one line', 0, '', '', cutValues],
    ['values between long blanks', 0, ' \n'.repeat(50), '', cutValues],
    ['compact items', 0, ',', ']', cutCompactItems],
    ['indented items', 1, ',\n', '\n]', cutItemLines],
  ])('%s that are too long are counted and not held', (_title, indent, separator, end, cut) => {
    const objectLists = fc.array(objects, { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(objectLists, fc.integer({ min: 1, max: 50 }), (values, sliceLength) => {
        const texts = values.map(value => JSON.stringify(value, null, indent));

        const result = cutText(texts.join(separator) + end, sliceLength, cut);

        expect(result.texts).toEqual(texts.map(text => (text.length > MAX_LENGTH ? null : text)));
        expect(result.maxHeldLength).toBeLessThanOrEqual(MAX_LENGTH + 3);
      }),
      getPropertyParameters(150),
    );
  });
});

test.each([
  ['a.jsonl', (texts: string[]) => texts.join('\n')],
  ['a.log', (texts: string[]) => texts.join('\n')],
  ['a.json', (texts: string[]) => `[${texts.join(',')}]`],
])('%s goes on after a first record above 5 MB', (fileName, joinTexts) => {
  const scan = readScan(fileName, joinTexts([createObject(7 * MEGABYTE), '{"b":2}', '{"b":3}']));

  expect(scan).toMatchObject({
    texts: ['{"b":2}', '{"b":3}'],
    numbers: [2, 3],
    skips: [[1, 'payloadTooLarge']],
  });
});

test('a record of exactly 5 MB is read', () => {
  const scan = readScan(
    'a.jsonl',
    `1\n${createObject(5 * MEGABYTE)}\r\n${createObject(5 * MEGABYTE + 1)}`,
  );

  expect(scan).toMatchObject({ numbers: [1, 2], skips: [[3, 'payloadTooLarge']] });
});

test('the limit counts bytes, not characters', () => {
  const scan = readScan('a.jsonl', `1\n"${'€'.repeat(2 * MEGABYTE)}"\n3`);

  expect(scan).toMatchObject({ texts: ['1', '3'], skips: [[2, 'payloadTooLarge']] });
});

test('a HAR entry above 5 MB gives a body that is smaller', () => {
  const postData = { mimeType: 'image/png', text: 'x'.repeat(7 * MEGABYTE) };
  const entry = createHarEntry({ postData, content: createJsonBody('{"id":1}') });

  expect(readScan('a.har', createHar([entry])).texts).toEqual(['{"id":1}']);
});

test('an envelope above 5 MB gives a payload that is smaller', () => {
  const line = `{"trace":${createObject(7 * MEGABYTE)},"body":{"id":1}}`;

  expect(readScan('a.jsonl', line, { envelopePointer: '/body' }).texts).toEqual(['{"id":1}']);
});

test('a gzip bomb is inflated in many steps that pass none of it on', () => {
  const member = gzipSync(Buffer.alloc(8 * MEGABYTE));
  const bomb = Buffer.concat([gzipSync('1\n2\n'), ...Array(8).fill(member), gzipSync('\n4')]);

  const steps = Array.from(readSteps('a.jsonl.gz', bomb));

  expect(steps.length).toBeGreaterThan(64);
  expect(
    Buffer.concat(steps.flatMap(step => step.chunks.map(chunk => chunk.bytes))).toString(),
  ).toBe('124');
});
