import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function ReplayPage(): ReactElement {
  return <SectionFrame title="Replay" />;
}
