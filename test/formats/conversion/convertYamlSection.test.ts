import fc from 'fast-check';
import { stringify } from 'yaml';
import { finishSlices } from '../../../src/engine/slices';
import { convertYamlSection } from '../../../src/formats/conversion/convertYamlSection';
import { catchFormatError } from '../../../src/formats/FormatError';
import { getPropertyParameters } from '../../support/getPropertyParameters';

function startConversion(text: string, pieceLength: number) {
  const section = { text, precedingLineCount: 0, endOffset: text.length };
  return convertYamlSection(section, { usedLength: 0 }, pieceLength);
}

function assertSameAsWhole(text: string, pieceLength: number) {
  const convertText = length => catchFormatError(() => finishSlices(startConversion(text, length)));
  expect(convertText(pieceLength)).toEqual(convertText(Infinity));
}

const KEYS = ['a', 'b', 'c', 'd', '/e', '"f g"', 'é', '<<', '? h', '- i'];
const VALUES = ['', '', '', '', ' 1', ' x', ' |', ' >+', ' |2', ' &x', ' &x y', ' *x', ' "q', ' ['];
const OTHER_LINES = ['', '# note', '- 1', '-', 'text', 'q"', ']', '...', '\tz: 1'];

/** Most of these are not valid YAML. */
const lineArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '  ', '  ', '    ', ' '),
    fc.oneof(
      { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...KEYS), fc.constantFrom(...VALUES)) },
      { weight: 1, arbitrary: fc.tuple(fc.constantFrom(...OTHER_LINES)) },
    ),
  )
  .map(([indentation, parts]) => `${indentation}${parts.join(':')}\n`);

test('pieces of any length convert a generated document as the whole does', () => {
  const styles = fc.record({ indentSeq: fc.boolean(), lineWidth: fc.constantFrom(20, 80) });
  fc.assert(
    fc.property(fc.object(), styles, fc.integer({ min: 1, max: 60 }), (value, style, length) =>
      assertSameAsWhole(stringify(value, style), length),
    ),
    getPropertyParameters(300),
  );
});

test('pieces give the value or the error of the whole for arbitrary lines', () => {
  const lines = fc.array(lineArbitrary, { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(lines, fc.integer({ min: 1, max: 12 }), (texts, length) =>
      assertSameAsWhole(texts.join(''), length),
    ),
    getPropertyParameters(2000),
  );
});

test.each([255, 256, 257])('pieces count the %d levels around them toward the limit', depth => {
  assertSameAsWhole(`a:\n  b:\n    c: ${'['.repeat(depth - 3)}1${']'.repeat(depth - 3)}\n`, 10);
});

test('a nested collection is split, and an alias finds its anchor in an earlier piece', () => {
  const conversion = startConversion('---\n# API\npaths:\n  /a: &x 1\n  /b: *x\n', 12);
  const fractions = [];
  let iteration = conversion.next();
  for (; !iteration.done; iteration = conversion.next()) {
    fractions.push(iteration.value);
  }

  expect(fractions).toHaveLength(3);
  expect(iteration.value).toEqual(['{"paths":{"/a":1,"/b":1}}']);
});
