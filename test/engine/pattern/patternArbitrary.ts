import fc from 'fast-check';

const CHARACTERS = String.raw`a b - . \. \s \S \w \W \d [ab] [^a] [^] [] [a-z\s] 😀 \ud83d \n`;
const QUANTIFIERS = ['', '', '', '*', '+', '?', '*?', '{2}', '{0,2}', '{1,}', '{0}'];

/** Sources that are valid with and without Unicode mode. They have no backreference. */
export const patternArbitrary = fc.letrec(tie => ({
  disjunction: fc.array(tie('sequence'), { minLength: 1, maxLength: 2 }).map(s => s.join('|')),
  sequence: fc.array(tie('term'), { maxLength: 3 }).map(terms => terms.join('')),
  term: fc.oneof(
    { maxDepth: 2 },
    fc
      .tuple(fc.constantFrom(...CHARACTERS.split(' ')), fc.constantFrom(...QUANTIFIERS))
      .map(parts => parts.join('')),
    fc.constantFrom('^', '$', '\\b', 'a', 'b'),
    fc
      .tuple(tie('disjunction'), fc.constantFrom(...QUANTIFIERS))
      .map(([body, quantifier]) => `(${body})${quantifier}`),
    fc
      .tuple(fc.constantFrom('?=', '?!', '?<=', '?<!'), tie('disjunction'))
      .map(([prefix, body]) => `(${prefix}${body})`),
  ),
})).disjunction;

export const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aaabb1-. \n\r\v\u00a0\u2028\ufeffé😀'),
  maxLength: 7,
});
