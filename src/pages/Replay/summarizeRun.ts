import { formatQuantity } from '../../models/formatCount';
import type { ReplayRun } from '../../models/replay';
import type { EmptySides } from '../../store/replay/readEmptySides';

export type RunSummary = {
  headline: string;
  /** What the headline does not prove, and where to follow that up. */
  caveat?: { message: string; link: 'baseline' | 'candidate' | 'diff' | null };
};

/** Reads "No regressions" only when the run could have found one. `emptySides` is null until known. */
export function summarizeRun(run: ReplayRun, emptySides: EmptySides | null): RunSummary {
  const { counts, unsupported, baselineSha, candidateSha } = run;
  if (unsupported.baseline.length > 0) {
    return { headline: 'Regressions cannot be detected' };
  }
  if (unsupported.candidate.length > 0) {
    return { headline: 'Candidate not checked' };
  }
  if (counts.regression > 0) {
    return { headline: `${formatQuantity(counts.regression, 'payload')} would break` };
  }
  if (counts.stable + counts.recovered + counts.stillFailing === 0) {
    return {
      headline: 'Nothing could be checked',
      caveat: { message: 'No payload is valid JSON. Open one to see why.', link: null },
    };
  }
  if (emptySides === null) {
    return { headline: 'Replay finished' };
  }
  if (emptySides.candidate) {
    return {
      headline: emptySides.baseline ? 'Both schemas are empty' : 'The candidate is empty',
      caveat: {
        message: 'An empty schema accepts any JSON, so nothing can break.',
        link: emptySides.baseline ? 'baseline' : 'candidate',
      },
    };
  }
  if (counts.stable === 0) {
    return {
      headline: 'No payload passes the baseline',
      caveat: {
        message: 'Only a payload that passes the baseline can show a regression.',
        link: 'baseline',
      },
    };
  }
  if (baselineSha === candidateSha) {
    return {
      headline: 'Both schemas are the same',
      caveat: { message: 'Change the candidate to see what would break.', link: 'candidate' },
    };
  }
  return {
    headline: 'No regressions',
    caveat: { message: 'This covers only these payloads. Others could still break.', link: 'diff' },
  };
}
