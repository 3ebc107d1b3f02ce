/**
 * Long work that can pause. Each `yield` ends one worker task, which should take about 200 ms on
 * Hermes, and reports the fraction of the work that is done.
 */
export type Sliced<Result> = Generator<number, Result, void>;

/** Does all of the work without a pause. */
export function finishSlices<Result>(work: Sliced<Result>): Result {
  let iteration = work.next();
  while (!iteration.done) {
    iteration = work.next();
  }
  return iteration.value;
}

/** Runs `work` as the part of a larger work that lies between two fractions of that. */
export function* scaleSlices<Result>(
  work: Sliced<Result>,
  startFraction: number,
  endFraction: number,
): Sliced<Result> {
  let iteration = work.next();
  while (!iteration.done) {
    yield startFraction + iteration.value * (endFraction - startFraction);
    iteration = work.next();
  }
  return iteration.value;
}
