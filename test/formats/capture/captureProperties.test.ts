import fc from 'fast-check';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readCapture } from './readCapture';

const jsonTexts = fc.array(fc.json({ maxDepth: 3, stringUnit: 'grapheme' }), { maxLength: 5 });

const FORMATS: [string, (texts: string[]) => string][] = [
  ['a.jsonl', texts => texts.join('\r\n')],
  ['a.json', texts => `[\n${texts.join(' ,\n')}]`],
  [
    'a.har',
    texts => createHar(texts.map(text => createHarEntry({ content: createJsonBody(text) }))),
  ],
];

const mutations = fc.array(
  fc.record({
    offset: fc.nat(),
    deletedCount: fc.constantFrom(0, 1, 2, 40, Infinity),
    insertedBytes: fc.array(fc.constantFrom(...Buffer.from('{}[]",:\\/\n 0\u0000'), 0xff), {
      maxLength: 2,
    }),
  }),
  { minLength: 1, maxLength: 4 },
);

function mutateText(text: string, edits) {
  const bytes = Array.from(Buffer.from(text));
  for (const { offset, deletedCount, insertedBytes } of edits) {
    bytes.splice(offset % (bytes.length + 1), deletedCount, ...insertedBytes);
  }
  return Uint8Array.from(bytes);
}

test.each(FORMATS)('%s gives back the texts that it was built from', (fileName, joinTexts) => {
  fc.assert(
    fc.property(jsonTexts, texts => {
      expect(readCapture(fileName, joinTexts(texts)).texts).toEqual(texts);
    }),
    getPropertyParameters(100),
  );
});

test.each(FORMATS.slice(0, 2))(
  'a mutated %s gives only slices of itself',
  (fileName, joinTexts) => {
    fc.assert(
      fc.property(
        jsonTexts,
        mutations,
        fc.constantFrom('', '/0'),
        (texts, edits, envelopePointer) => {
          const bytes = mutateText(joinTexts(texts), edits);
          const capture = readCapture(fileName, bytes, {
            envelopePointer,
            decodesJsonStrings: false,
          });
          const sourceText = Buffer.from(bytes).toString();

          expect(capture.texts.filter(text => !sourceText.includes(text))).toEqual([]);
        },
      ),
      getPropertyParameters(300),
    );
  },
);

test('indented values give back the texts that they were built from', () => {
  const containers = fc.array(fc.jsonValue({ maxDepth: 3 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      fc.array(containers, { minLength: 2, maxLength: 5 }),
      fc.constantFrom('', '\n', '\r\n\r\n'),
      (values, separator) => {
        const texts = values.map(value => JSON.stringify(value, null, 2));

        expect(readCapture('a.json', texts.join(separator)).texts).toEqual(texts);
      },
    ),
    getPropertyParameters(100),
  );
});

test('a mutated HAR file gives no header or cookie', () => {
  const entry = createHarEntry({ url: 'https://a.test/orders' });
  fc.assert(
    fc.property(mutations, edits => {
      const capture = readCapture('a.har', mutateText(createHar([entry, entry]), edits));

      expect(JSON.stringify(capture)).not.toContain('secret');
    }),
    getPropertyParameters(300),
  );
});
