import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function CaptureImportPage({ files }: DetailParams['captureImport']): ReactElement {
  return <DetailFrame title="Import capture" subtitle={files[0]?.name} />;
}
