import type { ReactElement } from 'react';
import type { Severity } from '../../engine/diff/types';
import { Tag } from '../primitives/Tag';
import { SEVERITY_APPEARANCE } from '../verdicts/outcomeAppearance';

export function SeverityTag({ severity }: { severity: Severity }): ReactElement {
  return <Tag {...SEVERITY_APPEARANCE[severity]} />;
}
