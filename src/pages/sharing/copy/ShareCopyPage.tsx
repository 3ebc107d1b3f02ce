import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow, MIN_TEXT_BUTTON_WIDTH } from '../../../Components/controls/ButtonRow';
import { Banner } from '../../../Components/feedback/Banner';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { inputRevisionQuery } from '../../../store/recipes/recipePreviewQuery';
import { copyExamplesQuery } from '../../../store/sharing/copyExamplesQuery';
import { exportCopy } from '../../../store/sharing/exportCopy';
import { spacing } from '../../../theme/metrics';
import { useExportAction } from '../../shared/actions/useExportAction';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { PendingQueryState, type PendingTexts } from '../../shared/queries/PendingQueryState';
import { useQuery } from '../../shared/queries/useQuery';
import { useTrackedQuery } from '../../shared/queries/useTrackedQuery';
import { useProject } from '../../shared/queries/workspaceHooks';
import { CopyChoices, DEFAULT_COPY_OPTIONS } from './CopyChoices';
import { CopyContents } from './CopyContents';
import { CopyExampleList } from './CopyExampleList';

const PENDING_TEXTS: PendingTexts = {
  loading: 'Making the examples',
  cancelledTitle: 'No examples were made',
  restart: 'Start again',
  errorTitle: 'The examples could not be made',
};

export function ShareCopyPage(): ReactElement {
  const runExport = useExportAction();
  const { id: projectId, name } = useProject();
  const [options, setOptions] = useState(DEFAULT_COPY_OPTIONS);
  const { hasOnlyExamples, includesRecipes, includesReviewTexts } = options;
  const revision = useQuery(inputRevisionQuery, projectId);
  const query = useTrackedQuery(
    copyExamplesQuery,
    hasOnlyExamples && revision.status === 'ready'
      ? { projectId, inputRevision: revision.value }
      : null,
  );
  const isReady = !hasOnlyExamples || query.status === 'ready';

  function startExport(kind: 'save' | 'share'): void {
    const examples = query.status === 'ready' ? query.value.examples : [];
    const payloads = hasOnlyExamples ? examples : 'all';
    runExport(exportCopy({ projectId, kind, payloads, includesRecipes, includesReviewTexts }));
  }

  function renderPayloads(): ReactElement {
    if (!hasOnlyExamples) {
      return (
        <Banner
          tone="warning"
          icon="alert"
          title="The copy holds the payloads’ data."
          message="It also has the file names, and the host, path and query names of each call."
          style={styles.banner}
        />
      );
    }
    return query.status === 'ready' ? (
      <CopyExampleList {...query.value} />
    ) : (
      <View style={styles.pending}>
        <PendingQueryState query={query} texts={PENDING_TEXTS} />
      </View>
    );
  }

  return (
    <DetailFrame title="Share a copy" subtitle={name}>
      <PageScrollView>
        <CopyChoices options={options} onChange={setOptions}>
          {renderPayloads()}
        </CopyChoices>
        <CopyContents hasOnlyExamples={hasOnlyExamples} />
      </PageScrollView>
      <BottomActionBar>
        <ButtonRow minButtonWidth={MIN_TEXT_BUTTON_WIDTH}>
          <Button
            variant="secondary"
            label="Save to files"
            isDisabled={!isReady}
            onPress={() => startExport('save')}
          />
          <Button
            label="Share"
            icon="export-variant"
            isDisabled={!isReady}
            onPress={() => startExport('share')}
          />
        </ButtonRow>
      </BottomActionBar>
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
  // The states fill their parent, which a scrolling page does not size.
  pending: { minHeight: 280 },
});
