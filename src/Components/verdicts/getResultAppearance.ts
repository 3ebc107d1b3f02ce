import { isChecked, isRejectedByOldReaders, type ReplayResult } from '../../models/replay';
import { OUTCOME_APPEARANCE } from './outcomeAppearance';
import { VERDICT_APPEARANCE, type VerdictAppearance } from './verdictAppearance';

type ResultAppearance = Pick<VerdictAppearance, 'label' | 'description' | 'tone' | 'icon'>;

/** The appearance of a verdict, as far as the role and the route of its payload allow. */
export function getResultAppearance(result: ReplayResult): ResultAppearance {
  if (!isChecked(result)) {
    return { ...OUTCOME_APPEARANCE.not_checked, description: 'Its operation fails closed' };
  }
  const appearance = VERDICT_APPEARANCE[result.verdict];
  const missingSide = result.route?.missingSide;
  if (missingSide) {
    return { ...appearance, description: `Not described in the ${missingSide}` };
  }
  return isRejectedByOldReaders(result)
    ? { ...appearance, tone: 'warning', icon: 'alert' }
    : appearance;
}
