import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function ReportPage(): ReactElement {
  return <SectionFrame title="Reports" />;
}
