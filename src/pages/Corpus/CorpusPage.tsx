import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function CorpusPage(): ReactElement {
  return <SectionFrame title="Corpus" />;
}
