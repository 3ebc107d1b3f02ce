import type { ReactElement } from 'react';
import { AddRow } from '../../Components/layout/AddRow';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { formatQuantity } from '../../models/formatCount';
import { selectComparedCaptureOptions } from '../../store/comparison/comparisonSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pickImportFiles } from '../../store/imports/pickImportFiles';
import {
  addComparedPayloadFiles,
  removeComparedPayloadFiles,
  selectComparison,
} from '../../store/state/comparisonSlice';
import { useRunAction } from '../shared/actions/useRunAction';
import { RowLink } from './CardRows';
import { describePayloads, describeScannedFile } from './describePayloads';
import type { PayloadPreview } from './usePayloadPreview';
import { usePreviewRows } from './usePreviewRows';

export function PayloadsCard({ preview }: { preview: PayloadPreview }): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { payloadFiles: files } = useAppSelector(selectComparison);
  const captureOptions = useAppSelector(selectComparedCaptureOptions);
  const previewRows = usePreviewRows(preview);

  async function addFiles(): Promise<void> {
    const result = await runAction(pickImportFiles());
    if (result.ok) {
      dispatch(addComparedPayloadFiles(result.value));
    }
  }

  if (files.length === 0) {
    return (
      <Card>
        <AddRow
          title={captureOptions.isForApi ? 'Add traffic' : 'Add payloads'}
          subtitle={
            captureOptions.isForApi
              ? 'HAR files, with requests and responses'
              : 'JSON, YAML, JSON Lines, a HAR or a zip'
          }
          onPress={addFiles}
        />
      </Card>
    );
  }
  const outcome = preview.currentOutcome;
  const hasPayloads = preview.isScanned || (outcome !== null && outcome.payloadCount > 0);
  const describeFiles = preview.isScanned ? describeScannedFile : describePayloads;
  return (
    <Card>
      <ListRow
        icon={hasPayloads ? 'check-circle' : 'file-outline'}
        iconColor={hasPayloads ? 'stable' : 'textSecondary'}
        title={files.length === 1 ? files[0].name : formatQuantity(files.length, 'file')}
        truncate="middle"
        subtitle={outcome === null ? undefined : describeFiles(outcome, captureOptions)}
        accessory={
          <RowLink
            label="Remove"
            accessibilityLabel="Remove the payloads"
            onPress={() => dispatch(removeComparedPayloadFiles())}
          />
        }
      />
      {previewRows}
      <AddRow title="Add more files" onPress={addFiles} />
    </Card>
  );
}
