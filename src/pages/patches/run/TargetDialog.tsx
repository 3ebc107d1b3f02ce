import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { ErrorBanner } from '../../../Components/feedback/ErrorBanner';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { FingerprintRow } from '../../../Components/source/FingerprintRow';
import type { ChangedPatchTarget } from '../../../models/patchRun';
import { useAppDispatch } from '../../../store/hooks';
import { targetOperationsQuery } from '../../../store/patches/patchQueries';
import { pushDetail } from '../../../store/state/navigationSlice';
import { describeFailure } from '../../shared/actions/describeFailure';
import { useCopyText } from '../../shared/actions/useCopyText';
import { useQuery } from '../../shared/queries/useQuery';
import type { SourceKind } from '../common/describeSource';
import { OperationList } from '../common/OperationList';

type TargetDialogProps = { kind: SourceKind; target: ChangedPatchTarget; onClose(): void };

/** What a run recorded for one payload. */
export function TargetDialog({ kind, target, onClose }: TargetDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const copyFingerprint = useCopyText('Fingerprint');
  const query = useQuery(targetOperationsQuery, { operationsSha: target.operationsSha });

  function showDocument(title: string, sha256: string): void {
    onClose();
    dispatch(
      pushDetail({ kind: 'document', title, subtitle: target.fileName, source: { sha256 } }),
    );
  }

  return (
    <Dialog
      title={target.fileName}
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      {query.status === 'loading' && <LoadingState label="Loading operations" />}
      {query.status === 'ready' && <OperationList summary={query.value} kind={kind} />}
      {query.status === 'error' && (
        <ErrorBanner title={describeFailure(query.failure)} onRetry={query.retry} />
      )}
      <Card>
        <FingerprintRow label="Before" sha256={target.beforeSha} onCopy={copyFingerprint} />
        <FingerprintRow label="After" sha256={target.afterSha} onCopy={copyFingerprint} />
      </Card>
      <Card>
        <ListRow
          hasChevron
          title="View patch"
          onPress={() => showDocument('Patch', target.patchSha)}
        />
        <ListRow
          hasChevron
          title="View inverse"
          onPress={() => showDocument('Inverse', target.inverseSha)}
        />
      </Card>
    </Dialog>
  );
}
