import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../../Components/controls/FilterChips';
import { MenuButton } from '../../../Components/dialogs/MenuButton';
import { Banner } from '../../../Components/feedback/Banner';
import { formatDateTime } from '../../../Components/formatters/formatTime';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { DeferredMount } from '../../../Components/layout/DeferredMount';
import { PAGE_CONTENT_STYLE } from '../../../Components/layout/PageScrollView';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import { VirtualList } from '../../../Components/list/VirtualList';
import { formatQuantity } from '../../../models/formatCount';
import type {
  ChangedPatchTarget,
  ClassifiedTarget,
  PatchRun,
  TargetState,
} from '../../../models/patchRun';
import { spacing } from '../../../theme/metrics';
import { DetailFrame } from '../../shared/frames/DetailFrame';
import { StaleBanner } from '../../shared/replay/StaleBanner';
import { getRunKind } from '../common/describeSource';
import { PatchStatusCard } from '../common/PatchStatusCard';
import { TARGET_APPEARANCE, TARGET_STATES } from '../common/targetAppearance';
import { describeRunStatus } from './describeRunStatus';
import { InverseBar } from './InverseBar';
import { RunSourceCard } from './RunSourceCard';
import { TargetDialog } from './TargetDialog';
import { TargetRow } from './TargetRow';
import { usePatchRunMenu } from './usePatchRunMenu';

type PatchRunDetailProps = { run: PatchRun; entries: ClassifiedTarget[] };

export function PatchRunDetail({ run, entries }: PatchRunDetailProps): ReactElement {
  const menu = usePatchRunMenu(run, entries);
  const [filter, setFilter] = useState<TargetState | 'all'>('all');
  const [openTarget, setOpenTarget] = useState<ChangedPatchTarget | null>(null);

  const groups = TARGET_STATES.map(state => ({
    state,
    entries: entries.filter(entry => entry.state === state),
  })).filter(group => group.entries.length > 0);
  const selectedGroup = groups.find(group => group.state === filter);
  const visibleEntries = selectedGroup?.entries ?? groups.flatMap(group => group.entries);
  const { applied: appliedCount, conflict: conflictCount } = run.targetCounts;
  const appliedPayloadIds = entries
    .filter(({ state }) => state === 'applied')
    .map(({ target }) => target.payloadId);
  const kind = getRunKind(run);
  const time = formatDateTime(run.appliedAt);

  const header = (
    <>
      <View style={styles.block}>
        <PatchStatusCard {...describeRunStatus(run, entries)} />
      </View>
      {appliedCount > 0 && <StaleBanner />}
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon="alert"
          title={`${formatQuantity(conflictCount, 'conflict')}.`}
          message="The inverse skips a payload that changed after this run. Undo that change to revert it too."
          style={styles.block}
        />
      )}
      <RunSourceCard run={run} />
      <SectionHeading title="Targets" />
      {groups.length > 1 && (
        <FilterChips<TargetState | 'all'>
          label="Targets"
          selectedValue={selectedGroup?.state ?? 'all'}
          onSelect={setFilter}
          chips={[
            { value: 'all', label: 'All', count: entries.length },
            ...groups.map(group => ({
              ...TARGET_APPEARANCE[group.state],
              value: group.state,
              count: group.entries.length,
            })),
          ]}
        />
      )}
    </>
  );

  return (
    <DetailFrame
      title={run.recipeName ?? 'Patch run'}
      subtitle={time}
      iconButtons={
        <MenuButton label="Run actions" title={run.recipeName ?? 'Patch run'} items={menu.items} />
      }
    >
      <View style={styles.list}>
        <DeferredMount>
          <VirtualList
            data={visibleEntries}
            keyExtractor={entry => entry.target.payloadId}
            contentContainerStyle={PAGE_CONTENT_STYLE}
            ListHeaderComponent={
              <View style={groups.length > 1 && styles.filteredHeader}>{header}</View>
            }
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === visibleEntries.length - 1}>
                <TargetRow kind={kind} entry={item} onOpen={setOpenTarget} />
              </CardSegment>
            )}
          />
        </DeferredMount>
      </View>
      {appliedCount + conflictCount > 0 && (
        <InverseBar
          run={run}
          revertiblePayloadIds={appliedPayloadIds}
          conflictCount={conflictCount}
        />
      )}
      {openTarget && (
        <TargetDialog kind={kind} target={openTarget} onClose={() => setOpenTarget(null)} />
      )}
      {menu.dialogs}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  block: { marginBottom: spacing.sm },
  filteredHeader: { paddingBottom: spacing.xs },
});
