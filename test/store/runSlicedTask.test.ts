import { runSlicedTask } from '../../src/store/core/runSlicedTask';
import { clearCaches } from '../../src/worker/cacheTasks';
import { createSliceRunner } from '../../src/worker/createSliceRunner';

const context = { idGenerator: { generateId: () => 'work' } };

function* doubleNumber(value: number) {
  yield 0.25;
  yield 0.5;
  return 2 * value;
}

function runDoubling(reportFraction: (fraction: number) => void) {
  const runSlice = createSliceRunner(1);
  return runSlicedTask(context, 21, async input => runSlice(input, doubleNumber), reportFraction);
}

test('sliced work reports each pause and resolves to its result', async () => {
  const fractions = [];

  expect(await runDoubling(fraction => fractions.push(fraction))).toBe(42);
  expect(fractions).toEqual([0.25, 0.5]);
});

test('sliced work starts again when the worker has evicted it', async () => {
  const fractions = [];

  const result = await runDoubling(fraction => fractions.push(fraction) === 1 && clearCaches());

  expect(result).toBe(42);
  expect(fractions).toEqual([0.25, 0, 0.25, 0.5]);
});

test('sliced work ends when reporting throws', async () => {
  const doubling = runDoubling(() => {
    throw new Error('cancelled');
  });

  await expect(doubling).rejects.toThrow('cancelled');
});
