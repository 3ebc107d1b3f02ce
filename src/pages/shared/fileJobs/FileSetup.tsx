import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Banner } from '../../../Components/feedback/Banner';
import { ErrorState } from '../../../Components/feedback/ErrorState';
import { LoadingState } from '../../../Components/feedback/LoadingState';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { Card } from '../../../Components/layout/Card';
import { Note } from '../../../Components/layout/Note';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { Tag } from '../../../Components/primitives/Tag';
import { Text } from '../../../Components/primitives/Text';
import type { CaptureOptions } from '../../../formats/capture/types';
import { spacing } from '../../../theme/metrics';
import { describeFailure } from '../actions/describeFailure';
import { CaptureDetails } from '../capture/CaptureDetails';
import { CaptureOptionsForm } from '../capture/CaptureOptionsForm';
import { FORMAT_LABELS } from '../capture/formatLabels';
import { useGoBack } from '../frames/useGoBack';
import type { FilePreviewState } from './useFilePreview';

type FileSetupProps = {
  /** What will be done with the file, such as "Check every payload". */
  title: string;
  message: string;
  previewState: FilePreviewState;
  options: CaptureOptions;
  startLabel: string;
  /** For the caller's own conditions. The file must be usable too. */
  canStart: boolean;
  /** Banners and further options, below the first card. */
  children?: ReactNode;
  onChange(options: CaptureOptions): void;
  onStart(): void;
  onPickFile(): void;
};

const HEAD_COUNTS_NOTE = 'The counts are of the start of the file. The options apply to all of it.';

function Warning(props: { title: string; message: string }): ReactElement {
  return <Banner {...props} tone="warning" icon="alert-outline" style={styles.banner} />;
}

/** The body of a page that prepares work on a whole file: its format, options and first payload. */
export function FileSetup(props: FileSetupProps): ReactElement {
  const { preview, isUsable, failure, retry } = props.previewState;
  const closePage = useGoBack();
  const cancelButton = <Button variant="secondary" label="Cancel" onPress={closePage} />;

  if (failure !== null) {
    const canRetry = failure.code !== 'invalidFile';
    return (
      <>
        <ErrorState
          title="This file could not be read"
          message={describeFailure(failure)}
          onRetry={canRetry ? retry : undefined}
        />
        <BottomActionBar>
          {cancelButton}
          <Button
            variant={canRetry ? 'secondary' : 'primary'}
            label="Choose another file"
            onPress={props.onPickFile}
          />
        </BottomActionBar>
      </>
    );
  }
  if (preview === null) {
    return <LoadingState label="Reading the start of the file" />;
  }
  const { format, isGzipped, isWholeFile, recordCount, samples, skipGroups, methods, problem } =
    preview;
  const isEmpty = isWholeFile && recordCount === 0;
  const sample = samples.length === 0 ? null : { name: samples[0].name, text: samples[0].excerpt };
  return (
    <>
      <PageScrollView>
        <Card isPadded>
          <Text role="heading" variant="title">
            {props.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {props.message}
          </Text>
          <View style={styles.tags}>
            <Tag label={format === 'document' ? 'JSON document' : FORMAT_LABELS[format]} />
            {isGzipped && <Tag label="gzip" />}
          </View>
        </Card>
        {problem !== null && <Warning title="Choose what one payload is." message={problem} />}
        {props.children}
        {!isWholeFile && methods.length > 0 && <Note text={HEAD_COUNTS_NOTE} />}
        <CaptureOptionsForm
          purpose="read"
          outcome={preview}
          options={props.options}
          onChange={props.onChange}
        />
        {/* Whatever depends on the pointer is below its field, which must not move while the user types. */}
        {problem === null && recordCount === 0 && (
          <Warning
            title={`${isWholeFile ? 'The file' : 'The start of the file'} gives no payload.`}
            message="Check the options above."
          />
        )}
        <CaptureDetails purpose="read" outcome={{ sample, skipGroups }} />
        {!isWholeFile && skipGroups.length > 0 && <Note text={HEAD_COUNTS_NOTE} />}
      </PageScrollView>
      <BottomActionBar>
        {cancelButton}
        <Button
          label={props.startLabel}
          isDisabled={!props.canStart || !isUsable || isEmpty}
          onPress={props.onStart}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  banner: { marginTop: spacing.md },
});
