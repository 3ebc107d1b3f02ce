import fc from 'fast-check';
import { getNodePath, type Node, parseTree } from 'jsonc-parser';
import { compareLosslessNumber, LosslessNumber } from 'lossless-json';
import { formatPointer } from '../../../src/engine/pointer/formatPointer';
import { closeTruncatedJson } from '../../../src/engine/search/closeTruncatedJson';
import { parseSearchQuery } from '../../../src/engine/search/parseSearchQuery';
import { searchContent } from '../../../src/engine/search/searchContent';
import { searchValue } from '../../../src/engine/search/searchValue';
import { searchValue } from '../../../src/engine/search/searchValue';
import { finishSlices } from '../../../src/engine/slices';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import {
  createJsonTextArbitrary,
  createMutatedJsonTextArbitrary,
} from '../../support/jsonArbitraries';
import { parseValidJson } from '../../support/parseValidJson';

type Scalar = { path: (string | number)[]; type: string; value: unknown; source: string };

// The naive search shares no code with the app: it lists every scalar with another parser.

function listScalars(text: string, node: Node = parseTree(text)): Scalar[] {
  if (node.children !== undefined) {
    const children = node.type === 'property' ? node.children.slice(1) : node.children;
    return children.flatMap(child => listScalars(text, child));
  }
  const source = text.slice(node.offset, node.offset + node.length);
  return [{ path: getNodePath(node), type: node.type, value: node.value, source }];
}

function normalizeText(text: string) {
  return text
    .normalize()
    .replace(/[“”„«»]/g, '"')
    .replace(/[‘’‚]/g, "'");
}

/** `typed.source` is what the user types: a quoted string, or a bare number or literal. */
function equalsTypedValue(scalar: Scalar, typed: Scalar) {
  if (scalar.type === 'string') {
    return typed.type === 'string'
      ? [typed.value, typed.source.slice(1, -1)]
          .map(normalizeText)
          .includes(normalizeText(scalar.value))
      : scalar.value.toLowerCase() === typed.source.toLowerCase();
  }
  if (scalar.type === 'number' && typed.type === 'number') {
    const [left, right] = [scalar, typed].map(({ source }) => new LosslessNumber(source));
    return compareLosslessNumber(left, right) === 0;
  }
  return scalar.source === typed.source;
}

function isFound(text: string, searchText: string) {
  return finishSlices(searchContent(text, parseSearchQuery(searchText))) !== null;
}

/** A payload, and two scalars of it or of another payload, so that both hits and misses are common. */
const CASES = fc
  .tuple(createJsonTextArbitrary(), createJsonTextArbitrary(), fc.nat(), fc.nat())
  .map(([text, otherText, firstIndex, offset]) => {
    const scalars = listScalars(text);
    const pool = [...scalars, ...listScalars(otherText)];
    const secondIndex = firstIndex + (offset % 2) * offset;
    return {
      text,
      scalars,
      field: pool[firstIndex % pool.length],
      typed: pool[secondIndex % pool.length],
    };
  })
  .filter(({ field }) => field !== undefined);

test('name = value finds what a naive search finds', () => {
  const findLastName = ({ path }: Scalar) => path.findLast(token => typeof token === 'string');
  fc.assert(
    fc.property(CASES, ({ text, scalars, field, typed }) => {
      const name = findLastName(field);
      fc.pre(name !== undefined);
      const expected = scalars.some(
        scalar => findLastName(scalar) === name && equalsTypedValue(scalar, typed),
      );

      expect(isFound(text, `${JSON.stringify(name)} = ${typed.source}`)).toBe(expected);
    }),
    getPropertyParameters(500),
  );
});

test('pointer = value finds what a naive search finds', () => {
  fc.assert(
    fc.property(CASES, ({ text, scalars, field, typed }) => {
      const pointer = formatPointer(field.path);
      fc.pre(pointer !== '' && !/[*"]/.test(pointer));
      const expected = scalars.some(
        scalar => formatPointer(scalar.path) === pointer && equalsTypedValue(scalar, typed),
      );

      expect(isFound(text, `${pointer} = ${typed.source}`)).toBe(expected);
    }),
    getPropertyParameters(500),
  );
});

test('a quoted part of a string finds what a naive search finds, however the payload spells it', () => {
  fc.assert(
    fc.property(CASES, fc.nat(2), ({ text, scalars, typed }, startIndex) => {
      fc.pre(typed.type === 'string');
      const part = Array.from(typed.value)
        .slice(startIndex, startIndex + 2)
        .join('');
      const searchText = JSON.stringify(part);
      const spellings = [part, searchText.slice(1, -1)].map(normalizeText);
      const expected = scalars.some(
        ({ type, value }) =>
          type === 'string' &&
          spellings.some(spelling =>
            normalizeText(value).toLowerCase().includes(spelling.toLowerCase()),
          ),
      );

      expect(isFound(text, searchText)).toBe(expected);
    }),
    getPropertyParameters(500),
  );
});

test('no search text throws on any payload', () => {
  const fragments = fc.constantFrom(
    ...'a0 .*=:"\'[]()/\\~+?|$',
    '["',
    '"]',
    '\\u00',
    '\\ud800',
    '“',
  );
  fc.assert(
    fc.property(
      createMutatedJsonTextArbitrary(),
      fc.string({ unit: fragments }),
      (text, searchText) => {
        expect(() => isFound(text, searchText)).not.toThrow();
      },
    ),
    getPropertyParameters(500),
  );
});

test('a closed prefix is valid JSON whose scalars are the first ones of the whole text', () => {
  fc.assert(
    fc.property(createJsonTextArbitrary(), fc.nat(), (text, offset) => {
      const closedText = closeTruncatedJson(text.slice(0, offset % text.length));
      fc.pre(closedText !== null);
      const scalars = listScalars(closedText);

      expect(() => JSON.parse(closedText)).not.toThrow();
      expect(scalars).toEqual(listScalars(text).slice(0, scalars.length));
    }),
    getPropertyParameters(200),
  );
});

test('the fast path never rules out a payload that has a match', () => {
  fc.assert(
    fc.property(CASES, fc.nat(3), ({ text, field, typed }, startIndex) => {
      const part = String(typed.value).slice(startIndex).toUpperCase();
      const searchTexts = [
        part,
        `${field.path.join('.')} =`,
        `${field.path.at(-1)}=${typed.value}`,
      ];
      for (const query of searchTexts.map(parseSearchQuery)) {
        expect(finishSlices(searchContent(text, query))).toEqual(
          finishSlices(searchValue(parseValidJson(text), query)),
        );
      }
    }),
    getPropertyParameters(500),
  );
});

test('a scan of the text never rules out a number that a visit of the values finds', () => {
  const numberTexts = fc.stringMatching(/^-?(0|[12][01]{0,5})(\.[012]{1,4})?(e-?[1-4])?$/);
  fc.assert(
    fc.property(numberTexts, fc.nat(3), (text, startIndex) => {
      const searchText = String(Number(text)).slice(startIndex);
      const isVisited =
        finishSlices(searchValue(Number(text), parseSearchQuery(searchText))) !== null;

      expect(isFound(text, searchText)).toBe(isVisited);
    }),
    getPropertyParameters(500),
  );
});
