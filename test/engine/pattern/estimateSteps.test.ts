import { buildAutomaton } from '../../../src/engine/pattern/buildAutomaton';
import { estimateSteps } from '../../../src/engine/pattern/estimateSteps';
import { parsePattern } from '../../../src/engine/pattern/parsePattern';

function estimateStepsFor(source, textLength) {
  return estimateSteps(parsePattern({ source, flags: 'u', unicode: true }), textLength);
}

test.each(['^x-', '^[a-z]+$', '^[0-9a-f]{40}$', String.raw`^\w+-\d+$`, '^(?i:[a-z]+)$'])(
  '%s has a small bound on a short text',
  source => {
    expect(estimateStepsFor(source, 63)).toBeLessThan(100_000);
  },
);

test.each(['^[a-z]+$', String.raw`^[^@\s]+@[a-z]+\.[a-z]+$`, '^([a-z]|-)+$', 'foo|bar'])(
  '%s has a linear bound',
  source => {
    expect(estimateStepsFor(source, 1_000_000)).toBeLessThan(32_000_000);
  },
);

test('nested quantifiers with a separator have a small bound on a short text', () => {
  expect(estimateStepsFor('^[a-z]+(-[a-z]+)*$', 127)).toBeLessThan(100_000);
});

test.each([
  '^(a+)+$',
  String.raw`^(\w|\d)+$`,
  '^(é|[^a])+$',
  '^(a+b?)+$',
  '(?<=x(b?a+)+)',
  '^(?i:(a|A)+)$',
  '^(/([a-z]+)?)+$',
])('%s has an exponential bound', source => {
  expect(estimateStepsFor(source, 40)).toBeGreaterThan(2 ** 40);
});

test('a pattern with modifiers is left to the native engine', () => {
  expect(buildAutomaton(parsePattern({ source: '(?i:a)', flags: 'u', unicode: true }))).toBeNull();
});
