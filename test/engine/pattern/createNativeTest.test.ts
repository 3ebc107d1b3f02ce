import fc from 'fast-check';
import { createNativeTest } from '../../../src/engine/pattern/createNativeTest';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { patternArbitrary, textArbitrary } from './patternArbitrary';

test('the test agrees with RegExp.test on any sequence of texts', () => {
  const property = fc.property(
    patternArbitrary,
    fc.constantFrom('u', ''),
    fc.array(textArbitrary, { minLength: 8 }),
    (source, flags, texts) => {
      const regExp = new RegExp(`^${source}`, flags);

      expect(texts.map(createNativeTest(regExp))).toEqual(texts.map(text => regExp.test(text)));
    },
  );
  fc.assert(property, getPropertyParameters(300));
});

test('a backreference keeps its group after a text has matched', () => {
  const testText = createNativeTest(/^(a|b)\1$/u);

  expect(['aa', 'bb', 'ab'].map(testText)).toEqual([true, true, false]);
});
