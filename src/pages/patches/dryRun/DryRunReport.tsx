import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../Components/feedback/Banner';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { PageScrollView } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { Tag } from '../../../Components/primitives/Tag';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTargetIndex, setTargetIndex } from '../../../store/state/patchesSlice';
import type { DryRun, DryRunTarget } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';
import { describeFailedIndex } from '../common/targetAppearance';
import { useUnsavedPayloadIds } from '../editor/useUnsavedPayloadIds';
import { DryRunSummary } from './DryRunSummary';
import { groupFailures } from './summarizeDryRun';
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
  const failureGroups = targets.length > 1 ? groupFailures(targets) : [];

  return (
    <PageScrollView>
      {unsavedCount > 0 && (
        <Banner
          tone="warning"
          icon="pencil-outline"
          title={`Unsaved edits in ${formatQuantity(unsavedCount, 'target')}.`}
          message="The patch uses the saved text. Saving those edits later overwrites its result."
          style={styles.banner}
        />
      )}
      <DryRunSummary dryRun={dryRun} />
      {failureGroups.length > 0 && (
        <>
          <SectionHeading title="Failures" />
          <Card>
            {failureGroups.map(group => {
              const title = describeFailedIndex('Fails', group.failedIndex);
              return (
                <ListRow
                  key={title}
                  hasChevron
                  title={title}
                  subtitle={
                    group.targets.length > 1 ? `First payload · ${group.message}` : group.message
                  }
                  trailing={<Tag tone="danger" label={formatCount(group.targets.length)} />}
                  onPress={() => setOpenList({ title, targets: group.targets })}
                />
              );
            })}
          </Card>
        </>
      )}
      <TargetStepper
        fileName={target.fileName}
        index={targetIndex}
        count={targets.length}
        onSelect={index => dispatch(setTargetIndex(index))}
        onOpenList={() => setOpenList({ title: 'After this patch', targets })}
      />
      <TargetPreview dryRunId={dryRun.id} target={target} />
      {openList && (
        <TargetListDialog
          {...openList}
          onSelect={selected => dispatch(setTargetIndex(targets.indexOf(selected)))}
          onClose={() => setOpenList(null)}
        />
      )}
    </PageScrollView>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
