import type { Verdict } from './types';

export function getVerdict(baselineValid: boolean, candidateValid: boolean): Verdict {
  if (baselineValid) {
    return candidateValid ? 'stable' : 'regression';
  }
  return candidateValid ? 'recovered' : 'still_failing';
}
