import fc from 'fast-check';
import { buildAutomaton } from '../../../src/engine/pattern/buildAutomaton';
import { createLinearMatcher } from '../../../src/engine/pattern/createLinearMatcher';
import { parsePattern } from '../../../src/engine/pattern/parsePattern';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { patternArbitrary, textArbitrary } from './patternArbitrary';

function createMatcher(source, isUnicode) {
  return createLinearMatcher(
    buildAutomaton(parsePattern(new RegExp(source, isUnicode ? 'u' : ''))),
  );
}

test.each(['u', ''])('the linear matcher agrees with the native engine with flags "%s"', flags => {
  const textsArbitrary = fc.array(textArbitrary, { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(patternArbitrary, fc.boolean(), textsArbitrary, (body, isAnchored, texts) => {
      const source = isAnchored ? `^(?:${body})$` : body;
      // V8 also starts a match inside a surrogate pair, which ECMA-262 excludes in Unicode mode.
      const regExp = new RegExp(`^[^]*?(?:${source})`, flags);
      const matchText = createMatcher(source, flags === 'u');

      expect(texts.map(matchText)).toEqual(texts.map(text => regExp.test(text)));
    }),
    getPropertyParameters(600),
  );
});

test.each([
  [String.raw`^\p{Lu}\P{Lu}$`, true, 'Éé'],
  [String.raw`^a\Bb$`, true, 'ab'],
  [String.raw`^\101\-{$`, false, 'A-{'],
  [String.raw`^\c$`, false, '\\c'],
  [String.raw`^(?=a)*..$`, false, '😀'],
])('the linear matcher keeps the meaning of %s', (source, isUnicode, text) => {
  expect(createMatcher(source, isUnicode)(text)).toBe(true);
});

test('the linear matcher has no answer when a text needs too many states', () => {
  const text = Array.from({ length: 5000 }, (_, index) => index.toString(2)).join('');

  expect(createMatcher('1[01]{200}x', true)(text)).toBeNull();
});
