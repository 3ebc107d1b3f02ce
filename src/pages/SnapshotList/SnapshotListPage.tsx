import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function SnapshotListPage(): ReactElement {
  return <SectionFrame title="Snapshots" />;
}
