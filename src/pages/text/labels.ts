import type { KeywordProfile, SchemaSide } from '../../engine/schema/types';

export const SIDE_LABELS: Record<SchemaSide, string> = {
  baseline: 'Baseline',
  candidate: 'Candidate',
};

export const PROFILE_LABELS: Record<KeywordProfile, string> = {
  subset: 'Strict subset',
  full: 'Full JSON Schema',
};
