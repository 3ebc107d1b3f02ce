import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { updatePatchSetup } from '../../../store/state/patchesSlice';
import type { TargetSelection } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';
import { PayloadChoices } from './PayloadChoices';
import { ReplayChoices } from './ReplayChoices';
import { usePatchInput } from './usePatchInput';

const TABS = [
  { value: 'payload', label: 'Payloads' },
  { value: 'verdict', label: 'By verdict' },
  { value: 'cause', label: 'By cause' },
] as const;

export function TargetPicker({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { setup, targets } = usePatchInput();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('payload');

  function selectTargets(selection: TargetSelection): void {
    dispatch(updatePatchSetup({ selection }));
  }

  return (
    <Dialog
      title="Choose targets"
      message={`${formatQuantity(targets.length, 'payload')} chosen`}
      contentLayout="list"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label="Choose"
          segments={TABS}
          selectedValue={tab}
          onSelect={value => setTab(value)}
        />
      </View>
      {tab === 'payload' ? (
        <PayloadChoices targets={targets} onSelect={selectTargets} />
      ) : (
        <ReplayChoices grouping={tab} selection={setup.selection} onSelect={selectTargets} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg } });
