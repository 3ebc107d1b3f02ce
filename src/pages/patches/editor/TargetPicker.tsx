import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import type { TargetSelection } from '../../../store/state/patchTypes';
import { spacing } from '../../../theme/metrics';
import { PayloadChoices } from './PayloadChoices';
import { ReplayChoices } from './ReplayChoices';

const TABS = [
  { value: 'payload', label: 'Payloads' },
  { value: 'verdict', label: 'By verdict' },
  { value: 'cause', label: 'By cause' },
] as const;

type TargetPickerProps = {
  selection: TargetSelection;
  targets: Payload[];
  onSelect(selection: TargetSelection): void;
  onClose(): void;
};

export function TargetPicker({
  selection,
  targets,
  onSelect,
  onClose,
}: TargetPickerProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('payload');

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
        <PayloadChoices targets={targets} onSelect={onSelect} />
      ) : (
        <ReplayChoices grouping={tab} selection={selection} onSelect={onSelect} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg } });
