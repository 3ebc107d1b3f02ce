import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function PatchRunPage({ patchRunId }: DetailParams['patchRun']): ReactElement {
  return <DetailFrame title="Patch run" subtitle={patchRunId} />;
}
