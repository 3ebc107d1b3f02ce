import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../Components/feedback/ProgressBar';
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
import { showComparisonStep } from '../../store/state/navigationSlice';
import { spacing } from '../../theme/metrics';
import { findPointerError } from '../corpus/import/findPointerError';
import type { CapturePreview } from '../corpus/import/useCapturePreview';
import { describeFailure } from '../shared/actions/describeFailure';
import { useRunAction } from '../shared/actions/useRunAction';
import { AddRow, ProblemRow, RowLink } from './CardRows';
import { describePayloadProblem, describePayloads } from './describePayloads';

/** Progress, a problem, or the way to the options. */
function PreviewRow({ preview }: { preview: CapturePreview }): ReactElement {
  const dispatch = useAppDispatch();
  const pointerError = useAppSelector(state =>
    findPointerError(selectComparedCaptureOptions(state)),
  );
  const { currentOutcome: outcome, failure, progress } = preview;
  const showOptions = (): void => void dispatch(showComparisonStep('payloads'));
  if (pointerError !== null) {
    return (
      <ProblemRow
        title="The envelope pointer is not valid"
        message={pointerError}
        onPress={showOptions}
      />
    );
  }
  if (failure !== null) {
    return <ProblemRow title="Could not be read" message={describeFailure(failure)} />;
  }
  if (outcome === null) {
    return (
      <View style={styles.progress}>
        <ProgressBar label="Reading the payloads" progress={progress} />
      </View>
    );
  }
  const problem = describePayloadProblem(outcome);
  return problem === null ? (
    <ListRow icon="tune-variant" title="Preview and options" hasChevron onPress={showOptions} />
  ) : (
    <ProblemRow {...problem} onPress={showOptions} />
  );
}

export function PayloadsCard({ preview }: { preview: CapturePreview }): ReactElement {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { payloadFiles: files } = useAppSelector(selectComparison);
  const captureOptions = useAppSelector(selectComparedCaptureOptions);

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
  const outcome = preview.currentOutcome;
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
