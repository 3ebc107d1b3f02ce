import fc from 'fast-check';

const MARKUP_SAMPLES = [
  ...['a|b', 'a\\|b', '|---|', '`', '``', '\\', '*', '**', '_', '~~', '#', '-', '>', '<', '1.'],
  ...['[link](https://example.com)', '![image](x.png)', '<img src=x>', '<!--', '&amp;', '$x$'],
  ...['https://example.com', 'www.example.com', 'a@example.com', '@octocat', '#12', 'GH-12'],
  ...[':smile:', '[^1]', 'word', 'é', ' ', '    '],
];
const LINE_BREAK_SAMPLES = ['\n', '\r', '\n\n# Heading', '\u2028', '\0'];

function createTextArbitrary(samples) {
  return fc.array(fc.constantFrom(...samples), { minLength: 1 }).map(parts => parts.join(''));
}

export const SINGLE_LINE_USER_TEXT = createTextArbitrary(MARKUP_SAMPLES);

export const USER_TEXT = createTextArbitrary([...MARKUP_SAMPLES, ...LINE_BREAK_SAMPLES]);
