import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTargetIndex, setTargetIndex } from '../../../store/state/patchesSlice';
import type { DryRun, DryRunTarget } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';
import { getSourceKind } from '../common/describeSource';
import { DiscardedValueList } from '../common/DiscardedValueList';
import { useUnsavedPayloadIds } from '../editor/useUnsavedPayloadIds';
import { BlockedTargetGroups } from './BlockedTargetGroups';
import { DryRunSummary } from './DryRunSummary';
import { groupBlockedTargets } from './summarizeDryRun';
import { TargetListDialog } from './TargetListDialog';
import { TargetPreview } from './TargetPreview';
import { TargetStepper } from './TargetStepper';

export function DryRunReport({ dryRun }: { dryRun: DryRun }): ReactElement {
  const dispatch = useAppDispatch();
  const targetIndex = useAppSelector(selectTargetIndex);
  const unsavedIds = useUnsavedPayloadIds();
  const [openList, setOpenList] = useState<{ title: string; targets: DryRunTarget[] } | null>(null);
  const { targets } = dryRun;
  const target = targets[targetIndex];
  const unsavedCount = targets.filter(({ payloadId }) => unsavedIds.has(payloadId)).length;
  const kind = getSourceKind(dryRun.request);

  return (
    <PageScrollView>
      {unsavedCount > 0 && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          title={`Unsaved edits in ${formatQuantity(unsavedCount, 'target')}.`}
          message={`The ${kind} uses the saved text. Saving those edits later overwrites its result.`}
          style={styles.banner}
        />
      )}
      <DryRunSummary dryRun={dryRun} />
      {dryRun.discarded.count > 0 && (
        <View style={styles.discarded}>
          <DiscardedValueList summary={dryRun.discarded} />
        </View>
      )}
      {targets.length > 1 && (
        <>
          <BlockedTargetGroups
            title="Failures"
            tone="danger"
            groups={groupBlockedTargets(dryRun, 'failed')}
            onOpen={setOpenList}
          />
          <BlockedTargetGroups
            title="Undecided"
            tone="warning"
            groups={groupBlockedTargets(dryRun, 'undecided')}
            onOpen={setOpenList}
          />
        </>
      )}
      <TargetStepper
        fileName={target.fileName}
        index={targetIndex}
        count={targets.length}
        onSelect={index => dispatch(setTargetIndex(index))}
        onOpenList={() => setOpenList({ title: `After this ${kind}`, targets })}
      />
      <TargetPreview dryRunId={dryRun.id} kind={kind} target={target} />
      {openList && (
        <TargetListDialog
          title={openList.title}
          targets={openList.targets}
          kind={kind}
          onSelect={selected => dispatch(setTargetIndex(targets.indexOf(selected)))}
          onClose={() => setOpenList(null)}
        />
      )}
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  discarded: { marginTop: spacing.sm },
});
