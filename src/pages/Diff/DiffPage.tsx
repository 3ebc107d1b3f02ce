import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function DiffPage(): ReactElement {
  return <SectionFrame title="Diff" />;
}
