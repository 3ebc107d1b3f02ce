import { estimateStepsFromSource } from '../../../src/engine/pattern/estimateStepsFromSource';
import { estimateStepsFromTree } from '../../../src/engine/pattern/estimateStepsFromTree';
import { parsePattern } from '../../../src/engine/pattern/parsePattern';

function estimateSteps(source, textLength) {
  return estimateStepsFromTree(parsePattern(source, true).alternatives, textLength);
}

test.each(['^x-', '^[a-z]+$', '^[0-9a-f]{40}$', String.raw`^\w+-\d+$`])(
  '%s needs no syntax tree for a short text',
  source => {
    expect(estimateStepsFromSource(source, 63)).toBeLessThan(100_000);
  },
);

test.each(['^[a-z]+$', String.raw`^[^@\s]+@[a-z]+\.[a-z]+$`, '^([a-z]|-)+$', 'foo|bar'])(
  '%s has a linear bound',
  source => {
    expect(estimateSteps(source, 1_000_000)).toBeLessThan(32_000_000);
  },
);

test('nested quantifiers with a separator have a small bound on a short text', () => {
  expect(estimateSteps('^[a-z]+(-[a-z]+)*$', 127)).toBeLessThan(100_000);
});

test.each(['^(a+)+$', String.raw`^(\w|\d)+$`, '^(é|[^a])+$', '^(a+b?)+$', '(?<=x(b?a+)+)'])(
  '%s has an exponential bound',
  source => {
    expect(estimateSteps(source, 40)).toBeGreaterThan(2 ** 40);
  },
);
