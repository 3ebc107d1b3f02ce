import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function EvidencePage({ payloadId }: DetailParams['evidence']): ReactElement {
  return <DetailFrame title="Evidence" subtitle={payloadId} />;
}
