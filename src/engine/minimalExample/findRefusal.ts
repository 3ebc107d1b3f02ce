import type { Replayer } from '../replay/createReplayer';
import type { PayloadReplay, Verdict } from '../replay/types';
import { SIDES } from '../schema/comparison/sides';
import type { ExampleRefusal } from './types';

const FAILING_VERDICTS: Verdict[] = ['regression', 'still_failing', 'recovered'];

/** Returns null for a result that a minimal example can reproduce. */
export function findRefusal(
  unsupported: Replayer['unsupported'],
  { verdict, route }: Pick<PayloadReplay, 'verdict' | 'route'>,
): ExampleRefusal | null {
  if (route?.failsClosed || SIDES.some(side => unsupported[side].length > 0)) {
    return 'failsClosed';
  }
  return FAILING_VERDICTS.includes(verdict) ? null : 'notFailing';
}
