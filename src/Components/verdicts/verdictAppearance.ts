import type { Verdict } from '../../engine/replay/types';
import { formatQuantity } from '../../models/formatCount';
import { VERDICT_LABELS } from '../../models/labels';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../primitives/Icon';

export type VerdictAppearance = {
  label: string;
  description: string;
  tone: Tone;
  icon: IconName;
  singular: string;
  plural: string;
};

export const VERDICT_APPEARANCE: Record<Verdict, VerdictAppearance> = {
  regression: {
    label: VERDICT_LABELS.regression,
    description: 'Passes baseline, fails candidate',
    tone: 'danger',
    icon: 'arrow-down-bold-circle',
    singular: 'regression',
    plural: 'regressions',
  },
  still_failing: {
    label: VERDICT_LABELS.still_failing,
    description: 'Fails baseline and candidate',
    tone: 'warning',
    icon: 'minus-circle',
    singular: 'still failing',
    plural: 'still failing',
  },
  recovered: {
    label: VERDICT_LABELS.recovered,
    description: 'Fails baseline, passes candidate',
    tone: 'info',
    icon: 'arrow-up-bold-circle',
    singular: 'recovered',
    plural: 'recovered',
  },
  stable: {
    label: VERDICT_LABELS.stable,
    description: 'Passes baseline and candidate',
    tone: 'success',
    icon: 'check-circle',
    singular: 'stable',
    plural: 'stable',
  },
  parse_error: {
    label: VERDICT_LABELS.parse_error,
    description: 'Not valid JSON, so it was not validated',
    tone: 'neutral',
    icon: 'alert-circle',
    singular: 'parse error',
    plural: 'parse errors',
  },
  unmatched: {
    label: VERDICT_LABELS.unmatched,
    description: 'Matches no operation, so it was not validated',
    tone: 'neutral',
    icon: 'help-circle-outline',
    singular: 'unmatched',
    plural: 'unmatched',
  },
};

/** For example "1 regression" or "1,179 stable". */
export function formatVerdictCount(verdict: Verdict, count: number): string {
  const { singular, plural } = VERDICT_APPEARANCE[verdict];
  return formatQuantity(count, singular, plural);
}
