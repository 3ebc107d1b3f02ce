import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function DocumentPage({ title, subtitle }: DetailParams['document']): ReactElement {
  return <DetailFrame title={title} subtitle={subtitle} />;
}
