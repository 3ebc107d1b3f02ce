import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCorpusTab, showCorpusTab } from '../../../store/state/navigationSlice';
import { PAGE_PADDING } from '../../../theme/metrics';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { useExportPayloads } from '../../shared/payloadList/useExportPayloads';
import { usePayloads } from '../../shared/queries/workspaceHooks';
import { FieldBrowser } from '../fields/list/FieldBrowser';
import { EmptyCorpus } from './EmptyCorpus';
import { PayloadBrowser } from './PayloadBrowser';
import { useAddMenu } from './useAddMenu';
import { useSetupSteps } from './useSetupSteps';

const TABS = [
  { value: 'payloads', label: 'Payloads' },
  { value: 'fields', label: 'Fields' },
] as const;

export function CorpusPage(): ReactElement {
  const dispatch = useAppDispatch();
  const tab = useAppSelector(selectCorpusTab);
  const payloads = usePayloads();
  const exporter = useExportPayloads();
  const addMenu = useAddMenu();
  const setupSteps = useSetupSteps(addMenu.start);
  const isEmpty = payloads.length === 0;
  const exportItem: MenuItem = {
    label: 'Export payloads',
    description: 'As JSON Lines or a zip archive',
    icon: 'file-export-outline',
    onPress: () => exporter.openMenu(payloads),
  };

  function renderTab(): ReactElement {
    if (tab === 'fields') {
      return <FieldBrowser onAdd={addMenu.start} />;
    }
    return isEmpty ? (
      <EmptyCorpus setupSteps={setupSteps} onAdd={addMenu.start} />
    ) : (
      <PayloadBrowser setupSteps={setupSteps} onAdd={addMenu.start} />
    );
  }

  return (
    <SectionFrame
      title="Corpus"
      subtitle={isEmpty ? undefined : formatQuantity(payloads.length, 'payload')}
      menuItems={isEmpty ? [] : [exportItem]}
      keepsSecondPane={!isEmpty}
      asideWidth="wide"
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label="View"
          segments={TABS}
          selectedValue={tab}
          onSelect={value => dispatch(showCorpusTab(value))}
        />
      </View>
      {renderTab()}
      {addMenu.dialog}
      {exporter.dialog}
    </SectionFrame>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: PAGE_PADDING } });
