import { runSlicedTask } from '../../src/store/core/runSlicedTask';
import { clearCaches } from '../../src/worker/cacheTasks';
import { runSlice } from '../../src/worker/runSlice';
import { createFakeEngineWorker } from '../fakes/createFakeEngineWorker';

function* doubleNumber(value: number) {
  yield 0.25;
  yield 0.5;
  return 2 * value;
}

function throwCancelled() {
  throw new Error('cancelled');
}

function runDoubling(reportFraction: (fraction: number) => void, workKey = 'work') {
  const context = {
    engineWorker: createFakeEngineWorker(),
    idGenerator: { generateId: () => workKey },
  };
  return runSlicedTask(context, 21, async input => runSlice(input, doubleNumber), reportFraction);
}

test('sliced work reports each pause and resolves to its result', async () => {
  const fractions = [];

  expect(await runDoubling(fraction => fractions.push(fraction))).toBe(42);
  expect(fractions).toEqual([0.25, 0.5]);
});

test('sliced work starts again when the worker has lost it', async () => {
  const fractions = [];

  const result = await runDoubling(fraction => fractions.push(fraction) === 1 && clearCaches());

  expect(result).toBe(42);
  expect(fractions).toEqual([0.25, 0, 0.25, 0.5]);
});

test('sliced work ends when reporting throws', async () => {
  await expect(runDoubling(throwCancelled)).rejects.toThrow('cancelled');
});

test('abandoned work leaves the worker', async () => {
  await runDoubling(throwCancelled).catch(() => undefined);

  expect(runSlice({ workKey: 'work' }, doubleNumber)).toEqual({ status: 'missing' });
});

test('finished work leaves the worker', async () => {
  await runDoubling(() => undefined);

  expect(runSlice({ workKey: 'work' }, doubleNumber)).toEqual({ status: 'missing' });
});

test('concurrent works do not make each other start again', async () => {
  const fractions = [];
  const workKeys = ['a', 'b', 'c', 'd'];

  await Promise.all(workKeys.map(key => runDoubling(fraction => fractions.push(fraction), key)));

  expect(fractions).toEqual([0.25, 0.25, 0.25, 0.25, 0.5, 0.5, 0.5, 0.5]);
});
