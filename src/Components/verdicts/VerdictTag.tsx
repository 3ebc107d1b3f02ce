import type { ReactElement } from 'react';
import type { Verdict } from '../../engine/replay/types';
import { Tag } from '../primitives/Tag';
import { VERDICT_APPEARANCE } from './verdictAppearance';

export function VerdictTag({ verdict }: { verdict: Verdict }): ReactElement {
  const { label, tone, icon } = VERDICT_APPEARANCE[verdict];
  return <Tag label={label} tone={tone} icon={icon} />;
}
