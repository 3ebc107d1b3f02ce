import type { Severity } from '../../engine/diff/types';
import { SEVERITY_LABELS } from '../../models/labels';
import {
  DECIDED_LABEL,
  getOutcomeLabel,
  type Outcome,
  type OutcomeKind,
} from '../../models/outcome';
import type { Project } from '../../models/project';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../primitives/Icon';

type Appearance = { label: string; tone: Tone; icon: IconName };

export const SEVERITY_APPEARANCE: Record<Severity, Appearance> = {
  breaking: { label: SEVERITY_LABELS.breaking, tone: 'danger', icon: 'alert-octagon' },
  review: { label: SEVERITY_LABELS.review, tone: 'warning', icon: 'help-circle' },
  safe: { label: SEVERITY_LABELS.safe, tone: 'success', icon: 'check-circle' },
};

export const ACCEPTED_APPEARANCE: Appearance = {
  label: 'Accepted',
  tone: 'neutral',
  icon: 'check',
};

const OUTCOME_STYLES: Record<OutcomeKind, Omit<Appearance, 'label'>> = {
  not_checked: { tone: 'neutral', icon: 'shield-alert-outline' },
  breaking: SEVERITY_APPEARANCE.breaking,
  needs_review: SEVERITY_APPEARANCE.review,
  compatible: SEVERITY_APPEARANCE.safe,
};

export function getOutcomeTag(outcome: Pick<Outcome, 'kind' | 'hasAcceptances'>): Appearance {
  return { ...OUTCOME_STYLES[outcome.kind], label: getOutcomeLabel(outcome) };
}

export const STALE_APPEARANCE: Appearance = {
  label: 'Stale',
  tone: 'neutral',
  icon: 'clock-alert-outline',
};

/** A stale outcome describes other inputs, so it loses its color. Undefined before the first run. */
export function getOutcomeAppearance({
  outcome,
  replayStale,
}: Pick<Project, 'outcome' | 'replayStale'>): Appearance | undefined {
  if (outcome === null) {
    return undefined;
  }
  return replayStale ? STALE_APPEARANCE : getOutcomeTag(outcome);
}

/** For the sidebar, which has room for two short words. */
export function getShortOutcomeAppearance(project: Project): Appearance | undefined {
  const appearance = getOutcomeAppearance(project);
  return appearance?.label === DECIDED_LABEL ? { ...appearance, label: 'Decided' } : appearance;
}
