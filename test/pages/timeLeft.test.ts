import {
  addSample,
  estimateSecondsLeft,
  formatTimeLeft,
} from '../../src/pages/shared/fileJobs/timeLeft';

function estimateFrom(points: [timeMs: number, completedCount: number][]) {
  const samples = points.map(([timeMs, completedCount]) => ({
    timeMs,
    completedCount,
    totalCount: 100,
  }));
  return estimateSecondsLeft(samples.reduce(addSample, []));
}

test('the time left follows from the rate so far', () => {
  expect(
    estimateFrom([
      [0, 10],
      [2000, 20],
    ]),
  ).toBe(16);
});

test('less than a second of progress gives no estimate', () => {
  expect(
    estimateFrom([
      [0, 10],
      [500, 20],
    ]),
  ).toBeNull();
});

test('a minute in the background does not count toward the rate', () => {
  expect(
    estimateFrom([
      [0, 10],
      [60_000, 10],
      [62_000, 20],
    ]),
  ).toBe(16);
});

test.each([
  [0, 'a few seconds left'],
  [5, 'a few seconds left'],
  [16, 'about 20 s left'],
  [56, 'about 1 min left'],
  [200, 'about 3 min left'],
])('%d seconds read "%s"', (secondCount, expectedText) => {
  expect(formatTimeLeft(secondCount)).toBe(expectedText);
});
