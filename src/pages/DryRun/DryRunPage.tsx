import type { ReactElement } from 'react';
import { DetailFrame } from '../frames/DetailFrame';

export function DryRunPage(): ReactElement {
  return <DetailFrame title="Dry run" subtitle="Patch Lab" />;
}
