import type { ReactElement } from 'react';
import { Card } from '../../../Components/layout/Card';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { FingerprintRow } from '../../../Components/source/FingerprintRow';
import { SIDE_LABELS } from '../../../models/labels';
import { useCopyText } from '../../shared/actions/useCopyText';
import type { ReplayedPayload } from './useReplayedPayload';

export function FingerprintSection({ payload }: { payload: ReplayedPayload }): ReactElement {
  const copyFingerprint = useCopyText('Fingerprint');
  const { payloadSha, baselineSha, candidateSha } = payload.reference;
  return (
    <>
      <SectionHeading title="Fingerprints (SHA-256)" />
      <Card>
        <FingerprintRow label="Payload" sha256={payloadSha} onCopy={copyFingerprint} />
        <FingerprintRow
          label={SIDE_LABELS.baseline}
          sha256={baselineSha}
          onCopy={copyFingerprint}
        />
        <FingerprintRow
          label={SIDE_LABELS.candidate}
          sha256={candidateSha}
          onCopy={copyFingerprint}
        />
      </Card>
    </>
  );
}
