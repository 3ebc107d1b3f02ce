import fc from 'fast-check';
import { hasEscapedKeyDefect } from './hasEscapedKeyDefect';

// The tests compare with `JSON.parse`, so they need a runtime that reads a backslash key correctly.
const ESCAPED_KEYS = ['"', hasEscapedKeyDefect() ? '\t' : '\\'];

// Few keys, so that generated pointers and members collide. Most need escaping or special care.
const COMMON_KEYS = [
  'a',
  'b',
  'id',
  '',
  '0',
  '-',
  '*',
  'a/b',
  'm~n',
  ...ESCAPED_KEYS,
  ':',
  'é',
  '🚚',
];
const PROTOTYPE_KEYS = ['__proto__', 'constructor'];
const TRICKY_STRINGS = ['', 'absent', '\\', '\\"', '":', ': ', ']}', '{[', ',1.,', '\n', '😀'];

const NUMBER_SPELLINGS = ['0', '-0', '1.0', '1.50', '1e2', '1E+2', '25e-1', '0.1', '-0.07'];
const EXACT_NUMBER_SPELLINGS = ['9007199254740993', '0.10000000000000000001', '1e400', '-1e-400'];

export type JsonTextOptions = {
  /** Whether numbers that a double would round appear. The default is true. */
  hasExactNumbers?: boolean;
  /** Whether `__proto__` and `constructor` appear as keys. The default is true. */
  hasPrototypeKeys?: boolean;
};

/** A value whose scalars and keys are already source text. */
type Syntax = string | { items: Syntax[] } | { members: [string, Syntax][] };

/** Gives the whitespace for a position in a container whose children are at `depth`. */
type Style = (position: 'line' | 'colon' | 'other', depth: number) => string;

function escapeEveryCharacter(text: string) {
  const escapes = text.split('').map(unit => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  return `"${escapes.map(digits => `\\u${digits}`).join('')}"`;
}

function createSpellingArbitrary(strings: fc.Arbitrary<string>) {
  return fc.oneof(
    { weight: 7, arbitrary: strings.map(text => JSON.stringify(text)) },
    { weight: 1, arbitrary: strings.map(escapeEveryCharacter) },
  );
}

function createSyntaxArbitrary({ hasExactNumbers = true, hasPrototypeKeys = true }) {
  const keys = fc.constantFrom(...COMMON_KEYS, ...(hasPrototypeKeys ? PROTOTYPE_KEYS : []));
  const strings = fc.oneof(
    fc.constantFrom(...TRICKY_STRINGS),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const scalars = fc.oneof(
    fc.constantFrom('null', 'true', 'false'),
    fc.integer({ min: -99, max: 99 }).map(String),
    fc.double({ noNaN: true, noDefaultInfinity: true }).map(String),
    fc.constantFrom(...NUMBER_SPELLINGS, ...(hasExactNumbers ? EXACT_NUMBER_SPELLINGS : [])),
    createSpellingArbitrary(strings),
  );
  const createContainers = (children: fc.Arbitrary<Syntax>): fc.Arbitrary<Syntax> =>
    fc.oneof(
      fc.array(children, { maxLength: 4 }).map(items => ({ items })),
      fc
        .uniqueArray(fc.tuple(createSpellingArbitrary(keys), children), {
          maxLength: 4,
          selector: ([key]) => JSON.parse(key),
        })
        .map(members => ({ members })),
    );
  const shallowValues = fc.oneof(scalars, createContainers(scalars));
  const deepValues = fc.oneof(scalars, createContainers(shallowValues));
  return fc.oneof(scalars, { weight: 9, arbitrary: createContainers(deepValues) });
}

function createIndentedStyle(lineBreak: string, indentUnit: string): Style {
  return (position, depth) =>
    ({ line: lineBreak + indentUnit.repeat(depth), colon: ' ', other: '' })[position];
}

const WHITESPACE = fc.constantFrom('', '', ' ', '  ', '\t', '\n', '\r\n', '\r', ' \n\t', '\n  ');

/** Generates functions that create a style, because the irregular style has state. */
const STYLE_FACTORIES: fc.Arbitrary<() => Style> = fc.oneof(
  fc.constant(() => () => ''),
  fc.tuple(fc.constantFrom('\n', '\r\n'), fc.constantFrom('  ', '    ', '\t')).map(
    ([lineBreak, indentUnit]) =>
      () =>
        createIndentedStyle(lineBreak, indentUnit),
  ),
  fc.array(WHITESPACE, { minLength: 1, maxLength: 11 }).map(gaps => () => {
    let gapIndex = 0;
    return () => gaps[gapIndex++ % gaps.length];
  }),
);

function writeSyntax(syntax: Syntax, style: Style, depth: number): string {
  if (typeof syntax === 'string') {
    return syntax;
  }
  const writeColon = () => `${style('other', depth)}:${style('colon', depth)}`;
  const children =
    'items' in syntax
      ? syntax.items.map(item => writeSyntax(item, style, depth + 1))
      : syntax.members.map(
          ([key, value]) => key + writeColon() + writeSyntax(value, style, depth + 1),
        );
  const lines = children.map(child => style('line', depth + 1) + child + style('other', depth));
  const content = lines.join(',') + style(children.length > 0 ? 'line' : 'other', depth);
  return 'items' in syntax ? `[${content}]` : `{${content}}`;
}

/** Valid texts: minified, indented, with tabs, CRLF or irregular spaces, and in any spelling. */
export function createJsonTextArbitrary(options: JsonTextOptions = {}): fc.Arbitrary<string> {
  return fc
    .tuple(createSyntaxArbitrary(options), STYLE_FACTORIES, WHITESPACE, WHITESPACE)
    .map(
      ([syntax, createStyle, before, after]) =>
        before + writeSyntax(syntax, createStyle(), 0) + after,
    );
}

const MUTATION_FRAGMENTS = [
  ...['', '"', '\\', ',', ':', '{', '}', '[', ']', '0', '-', '+', '.', 'e', ' ', '\n', "'", '/'],
  ...['\\u', '\\ud800', '\\udc00', '\ud800', '\u0000', '\ufeff', '\u00a0', 'null', '"a":1,', '"a"'],
];

/** Valid texts after one or two small edits. Most of them are invalid. */
export function createMutatedJsonTextArbitrary(): fc.Arbitrary<string> {
  const edit = fc.tuple(fc.nat(), fc.nat(2), fc.constantFrom(...MUTATION_FRAGMENTS));
  return fc
    .tuple(createJsonTextArbitrary(), fc.array(edit, { minLength: 1, maxLength: 2 }))
    .map(([validText, edits]) =>
      edits.reduce((text, [position, removedCount, fragment]) => {
        const offset = position % (text.length + 1);
        return text.slice(0, offset) + fragment + text.slice(offset + removedCount);
      }, validText),
    );
}
