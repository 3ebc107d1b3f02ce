import type { ReactElement } from 'react';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';
import { formatQuantity } from '../../../models/formatCount';
import { SectionFrame } from '../../shared/frames/SectionFrame';
import { useExportPayloads } from '../../shared/payloadList/useExportPayloads';
import { usePayloads } from '../../shared/queries/workspaceHooks';
import { CorpusAside } from './CorpusAside';
import { EmptyCorpus } from './EmptyCorpus';
import { PayloadBrowser } from './PayloadBrowser';
import { useAddMenu } from './useAddMenu';
import { useSetupSteps } from './useSetupSteps';

export function CorpusPage(): ReactElement {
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
  return (
    <SectionFrame
      title="Corpus"
      subtitle={isEmpty ? undefined : formatQuantity(payloads.length, 'payload')}
      menuItems={isEmpty ? [] : [exportItem]}
      aside={isEmpty ? undefined : <CorpusAside setupSteps={setupSteps} />}
      asideWidth="wide"
    >
      {isEmpty ? (
        <EmptyCorpus setupSteps={setupSteps} onAdd={addMenu.start} />
      ) : (
        <PayloadBrowser setupSteps={setupSteps} onAdd={addMenu.start} />
      )}
      {addMenu.dialog}
      {exporter.dialog}
    </SectionFrame>
  );
}
