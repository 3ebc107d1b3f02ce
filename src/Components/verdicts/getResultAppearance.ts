import { isChecked, isRejectedByOldReaders, type ReplayResult } from '../../models/replay';
import { ACCEPTED_APPEARANCE, getOutcomeTag } from './outcomeAppearance';
import { VERDICT_APPEARANCE, type VerdictAppearance } from './verdictAppearance';

type ResultAppearance = Pick<VerdictAppearance, 'label' | 'description' | 'tone' | 'icon'>;

/** The appearance of a verdict, as far as the role and the route of its payload allow. */
function getVerdictAppearance(result: ReplayResult): ResultAppearance {
  if (!isChecked(result)) {
    return { ...getOutcomeTag({ kind: 'not_checked' }), description: 'Its operation fails closed' };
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

/** An accepted regression keeps its verdict, and loses its color. */
export function getResultAppearance(result: ReplayResult): ResultAppearance {
  const appearance = getVerdictAppearance(result);
  if (result.verdict !== 'regression' || !result.isAccepted) {
    return appearance;
  }
  const { label, description } = appearance;
  return { ...ACCEPTED_APPEARANCE, label, description: `${description} · accepted` };
}
