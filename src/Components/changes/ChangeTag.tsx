import type { ReactElement } from 'react';
import type { Severity } from '../../engine/diff/types';
import { Tag } from '../primitives/Tag';
import { ACCEPTED_APPEARANCE } from '../verdicts/outcomeAppearance';
import { SeverityTag } from './SeverityTag';

type ChangeTagProps = { severity: Severity; isAccepted: boolean };

/** The one tag of a change in a list. */
export function ChangeTag({ severity, isAccepted }: ChangeTagProps): ReactElement {
  return isAccepted ? <Tag {...ACCEPTED_APPEARANCE} /> : <SeverityTag severity={severity} />;
}
