import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function PatchEditorPage(): ReactElement {
  return <SectionFrame title="Patch Lab" />;
}
