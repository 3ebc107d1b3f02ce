import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../Components/feedback/ProgressBar';
import { Card } from '../../Components/layout/Card';
import { ListRow } from '../../Components/layout/ListRow';
import { formatQuantity } from '../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pickImportFiles } from '../../store/imports/pickImportFiles';
import { selectCapturePreviewProgress } from '../../store/state/capturePreviewSlice';
import {
  addComparedPayloadFiles,
  removeComparedPayloadFiles,
  selectComparison,
} from '../../store/state/comparisonSlice';
import { showComparisonStep } from '../../store/state/navigationSlice';
import { spacing } from '../../theme/metrics';
import { describeFailure } from '../shared/actions/describeFailure';
import { useRunAction } from '../shared/actions/useRunAction';
import { AddRow, ProblemRow, RowLink } from './CardRows';
import { describeOmissions, describePayloads } from './describePayloads';
import type { PayloadPreview } from './usePayloadPreview';

/** Progress, a problem, or the way to the options. */
function PreviewRow({ preview }: { preview: PayloadPreview }): ReactElement {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectCapturePreviewProgress);
  const showOptions = (): void => void dispatch(showComparisonStep('payloads'));
  if (preview.status === 'loading') {
    return (
      <View style={styles.progress}>
        <ProgressBar label="Reading the payloads" progress={progress} />
      </View>
    );
  }
  if (preview.status === 'error') {
    return <ProblemRow title="Could not be read" message={describeFailure(preview.failure)} />;
  }
  const problem = describeOmissions(preview.value);
  return problem === null ? (
    <ListRow icon="tune-variant" title="Preview and options" hasChevron onPress={showOptions} />
  ) : (
    <ProblemRow {...problem} onPress={showOptions} />
  );
}

export function PayloadsCard({ preview }: { preview: PayloadPreview }): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { payloadFiles: files, captureOptions } = useAppSelector(selectComparison);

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
          title="Add payloads"
          subtitle="JSON, YAML, JSON Lines, a HAR or a zip"
          onPress={addFiles}
        />
      </Card>
    );
  }
  const outcome = preview.status === 'ready' ? preview.value : null;
  const hasPayloads = outcome !== null && outcome.payloadCount > 0;
  return (
    <Card>
      <ListRow
        icon={hasPayloads ? 'check-circle' : 'file-outline'}
        iconColor={hasPayloads ? 'stable' : 'textSecondary'}
        title={files.length === 1 ? files[0].name : formatQuantity(files.length, 'file')}
        truncate="middle"
        subtitle={outcome === null ? undefined : describePayloads(outcome, captureOptions)}
        accessory={
          <RowLink
            label="Remove"
            accessibilityLabel="Remove the payloads"
            onPress={() => dispatch(removeComparedPayloadFiles())}
          />
        }
      />
      <PreviewRow preview={preview} />
      <AddRow title="Add more files" onPress={addFiles} />
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { padding: spacing.lg } });
