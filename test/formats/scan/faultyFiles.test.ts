import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { createHar, createHarEntry, createJsonBody } from '../../support/harFixtures';
import { readScan } from './readScan';

const createEntry = (id: number) => createHarEntry({ content: createJsonBody(`{"id":${id}}`) });

describe('a malformed record', () => {
  test('with invalid UTF-8 is skipped, and a real U+FFFD beside it is kept', () => {
    const bytes = Buffer.concat([
      Buffer.from('"\ufffd"\n"'),
      Buffer.from([0xe9]),
      Buffer.from('"\n3'),
    ]);

    expect(readScan('a.jsonl', bytes)).toMatchObject({
      texts: ['"\ufffd"', '3'],
      skips: [[2, 'notUtf8']],
    });
  });

  test.each([
    ['a missing brace', '{"b":2'],
    ['a missing quote', '{"b:2}'],
    ['an extra brace', '{"b":2}}'],
  ])('with %s leaves the next items of an array whole', (_title, item) => {
    const texts = ['{"a":1}', item, '{"c":3}', item, '{"e":5}'];

    const scan = readScan('a.json', `[\n  ${texts.join(',\n  ')}\n]`);

    expect(scan).toMatchObject({ texts, ending: { kind: 'complete' } });
  });

  test('that unbalances an array on one line ends the scan, and says so', () => {
    expect(readScan('a.json', '[{"a":1},{"b":2}},{"c":3}]').ending).toEqual({
      kind: 'damaged',
      reason: 'The array is malformed at item 2, so the rest of it was not read.',
    });
  });

  describe.each([16, 1024 * 1024])(
    'among concatenated objects, in slices of %i bytes',
    sliceBytes => {
      const objects = ['{"c":3}', '{"d":"}{"}', '{"e":5}'];

      test.each([
        ['text between two objects', '{"b":2}END{"b":2}'],
        ['an extra brace', '{"b":2}}'],
        ['an object that is cut off', '{"b":[{"b":2}'],
        ['a string that is cut off', '{"b":"x{"b":2}'],
      ])('leaves the next ones whole after %s', (_title, malformedText) => {
        const texts = [...objects, malformedText, ...objects];

        const scan = readScan('a.json', texts.join(''), { sliceBytes });

        expect(scan).toMatchObject({ texts, ending: { kind: 'complete' } });
      });

      test('may be the first one', () => {
        const texts = ['b":2}', ...objects];

        expect(readScan('a.json', texts.join(''), { sliceBytes }).texts).toEqual(texts);
      });
    },
  );

  test('in a HAR file is skipped, and the next entry is read', () => {
    const text = createHar([1, 2, 3].map(createEntry)).replace('{\\"id\\":2}"', '');

    expect(readScan('a.har', text)).toMatchObject({
      texts: ['{"id":1}', '{"id":3}'],
      skips: [[2, 'malformed']],
    });
  });
});

describe('a truncated file gives its complete records', () => {
  test.each([
    ['a.jsonl', '{"a":1}\n{"b":', 'The file ends inside line 2.'],
    ['a.json', '{"a":1}{"a":1}{"b":', 'The file ends inside value 3.'],
    ['a.json', '[{"a":1},{"b":', 'The file ends inside item 2.'],
    ['a.json', '[{"a":1},12', 'The file ends inside item 2.'],
    ['a.json', '[{"a":1}', 'The file ends before its array does.'],
  ])('%s: %s', (fileName, text, reason) => {
    const scan = readScan(fileName, text);

    expect(new Set(scan.texts)).toEqual(new Set(['{"a":1}']));
    expect(scan.ending).toEqual({ kind: 'truncated', reason });
  });

  test('a HAR file', () => {
    expect(readScan('a.har', createHar([1, 2].map(createEntry)).slice(0, -60))).toMatchObject({
      texts: ['{"id":1}'],
      ending: { kind: 'truncated', reason: 'The file ends inside entry 2.' },
    });
  });
});

describe('a gzip file', () => {
  const lines = Array.from({ length: 2000 }, (_value, index) => `{"id":${index}}`);
  const member = gzipSync(`${lines.join('\n')}\n`);

  function flipByte(bytes: Buffer, offset: number) {
    const copy = Buffer.from(bytes);
    copy[offset] ^= 0xff;
    return copy;
  }

  test('is recognized by its content', () => {
    expect(readScan('a.json', member).texts).toEqual(lines);
  });

  test.each([1, 2, 512])('may end with %i bytes of padding', length => {
    const scan = readScan('a.gz', Buffer.concat([member, Buffer.alloc(length)]));

    expect(scan.ending).toEqual({ kind: 'complete' });
  });

  test('that is cut off gives the lines before the cut', () => {
    const scan = readScan('a.gz', member.subarray(0, member.length / 2));

    expect(scan.ending).toEqual({ kind: 'truncated', reason: 'The gzip file ends too early.' });
    expect(scan.texts.length).toBeGreaterThan(500);
    expect(scan.texts).toEqual(lines.slice(0, scan.texts.length));
  });

  test('is never complete when it is cut off', () => {
    const bytes = Buffer.concat([gzipSync('1\n2\n'), gzipSync('3\n')]);
    const lengths = Array.from(bytes.keys()).slice(2);

    const completeLengths = lengths.filter(
      length => readScan('a.jsonl.gz', bytes.subarray(0, length)).ending?.kind === 'complete',
    );

    expect(completeLengths).toEqual([gzipSync('1\n2\n').length]);
  });

  test.each([
    ['its checksum', flipByte(member, member.length - 6)],
    ['its size', flipByte(member, member.length - 2)],
    ['an earlier checksum', Buffer.concat([flipByte(member, member.length - 6), member])],
  ])('is damaged when %s is wrong', (_title, bytes) => {
    expect(readScan('a.gz', bytes).ending).toEqual({
      kind: 'damaged',
      reason:
        'The gzip file is damaged: its checksum is wrong or missing, so records may be altered.',
    });
  });

  test('is damaged when other data follows it', () => {
    const scan = readScan('a.gz', Buffer.concat([member, Buffer.from('{"id":1}\n{"id":2}\n')]));

    expect(scan).toMatchObject({ texts: lines, ending: { kind: 'damaged' } });
  });
});

test('text after an array is reported', () => {
  expect(readScan('a.json', '[1,2] and more').ending).toEqual({
    kind: 'damaged',
    reason: 'More text follows the JSON document, and was not read.',
  });
});

describe('after a HAR file that fills the head', () => {
  const har = createHar([createEntry(1)]).replace(/}$/, `,"note":"${'x'.repeat(1_100_000)}"}`);
  const otherHar = createHar([createEntry(2)]);

  test('a second HAR file is read', () => {
    expect(readScan('a.json', `${har}\n${otherHar}\n`)).toMatchObject({
      texts: ['{"id":1}', '{"id":2}'],
      ending: { kind: 'complete' },
    });
  });

  test.each([
    ['at the end', `${har}\n${otherHar}\n{"a":1}\n`],
    ['before further entries', `${har}\n{"a":1}\n${otherHar}\n`],
  ])('a value without entries %s makes the scan partial', (_title, text) => {
    expect(readScan('a.json', text)).toMatchObject({
      texts: ['{"id":1}', '{"id":2}'],
      ending: {
        kind: 'damaged',
        reason: 'The file also has JSON values without a HAR entry, which were not read.',
      },
    });
  });
});

test('HAR entries after a megabyte of other lines give only their bodies', () => {
  const text = `${'{"a":1}\n'.repeat(140_000)}${JSON.stringify(createEntry(7))}`;

  expect(readScan('a.jsonl', text).texts.at(-1)).toBe('{"id":7}');
});

test.each([
  ['a.jsonl', '\n\n', 'It holds no record.'],
  ['a.json', '[]', 'It holds no record.'],
  ['a.json', ' ', 'It is empty.'],
  ['a.har', createHar([]), 'It holds no HAR entry.'],
  ['a.csv', 'id,name\n1,Ada\n', 'It starts with "id,name", which is not JSON.'],
  ['a.jsonl', Buffer.from('\ufeff{}\n{}', 'utf16le'), 'It is UTF-16 text. Save it as UTF-8.'],
  ['a.jsonl', Buffer.from('{}\n{}', 'utf16le').swap16(), 'It is UTF-16 text. Save it as UTF-8.'],
  ['a.json', zipSync({ 'a.json': Buffer.from('{}') }), /^It is a zip archive/],
  ['a.tgz', gzipSync(`${'a.json'.padEnd(257, '\0')}ustar`), /^It is a tar archive/],
  ['a.jsonl.zst', Buffer.from([0x28, 0xb5, 0x2f, 0xfd, 0x04]), /^It is compressed with/],
  ['a.yaml.gz', gzipSync('a: 1'), /^It is YAML/],
])('%s is refused with its cause (%#)', (fileName, content, reason) => {
  expect(readScan(fileName, content).refusal).toMatch(reason);
});

test('a document without the chosen array is refused', () => {
  const scan = readScan('a.json', '{"data":[1]}', { arrayPointer: '/items' });

  expect(scan.refusal).toBe('It has no array at /items near its start.');
});
