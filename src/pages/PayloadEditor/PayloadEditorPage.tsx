import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function PayloadEditorPage({ payloadId }: DetailParams['payloadEditor']): ReactElement {
  return (
    <DetailFrame
      title="Payload"
      draftKeys={[payloadId === null ? 'newPayload' : `payload:${payloadId}`]}
    />
  );
}
