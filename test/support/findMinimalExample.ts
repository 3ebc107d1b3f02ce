import type { PayloadAddress } from '../../src/engine/api/types';
import { createMinimalExample } from '../../src/engine/minimalExample/createMinimalExample';
import type { Replayer } from '../../src/engine/replay/createReplayer';
import { parseValidJson } from './parseValidJson';

/** Runs `createMinimalExample` to its end. */
export function findMinimalExample(
  replayer: Replayer,
  text: string,
  address: PayloadAddress = {},
  stepsPerPhase?: number,
) {
  const reducing = createMinimalExample(replayer, parseValidJson(text), address, stepsPerPhase);
  let iteration = reducing.next();
  while (!iteration.done) {
    iteration = reducing.next();
  }
  return iteration.value;
}
