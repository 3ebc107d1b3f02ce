import { type ReactNode, useState } from 'react';
import { ActionMenu } from '../../../Components/dialogs/ActionMenu';
import { showToast } from '../../../Components/feedback/Toast';
import { quoteName } from '../../../Components/formatters/quoteName';
import { formatQuantity } from '../../../models/formatCount';
import { isValidJson, type Payload } from '../../../models/payload';
import { exportPayloads, type PayloadExportFormat } from '../../../store/payloads/exportPayloads';
import { useRunAction } from '../actions/useRunAction';
import { useDraftPrompt } from '../drafts/useDraftPrompt';
import { usePayloads, useProjectId } from '../queries/workspaceHooks';

type PayloadExporter = { openMenu(payloads: Payload[]): void; dialog: ReactNode };

function describeUnparsed(count: number): string {
  return `${formatQuantity(count, 'payload')} that ${count === 1 ? 'does' : 'do'} not parse`;
}

/** Asks for a format, and saves the payloads in it. */
export function useExportPayloads(): PayloadExporter {
  const runAction = useRunAction();
  const askAboutDrafts = useDraftPrompt();
  const projectId = useProjectId();
  const payloads = usePayloads();
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);

  function openMenu(selectedPayloads: Payload[]): void {
    const ids = new Set(selectedPayloads.map(payload => payload.id));
    askAboutDrafts({
      actionName: 'An export',
      readsDocument: document => document.kind === 'payload' && ids.has(document.payloadId ?? ''),
      runAction: () => setSelectedIds(ids),
    });
  }

  if (selectedIds === null) {
    return { openMenu, dialog: null };
  }
  const selectedPayloads = payloads.filter(payload => selectedIds.has(payload.id));
  const unparsedCount = selectedPayloads.filter(payload => !isValidJson(payload)).length;

  async function saveFile(format: PayloadExportFormat): Promise<void> {
    const payloadIds = selectedPayloads.map(payload => payload.id);
    const result = await runAction(exportPayloads({ projectId, format, payloadIds }));
    if (result.ok) {
      const { fileName, skippedCount } = result.value;
      const note = skippedCount > 0 ? ` without ${describeUnparsed(skippedCount)}` : '';
      showToast(`Saved ${quoteName(fileName)}${note}`);
    }
  }

  const dialog = (
    <ActionMenu
      title={`Export ${formatQuantity(selectedPayloads.length, 'payload')}`}
      onClose={() => setSelectedIds(null)}
      items={[
        {
          label: 'JSON Lines',
          description: `One payload per line${unparsedCount > 0 ? `. Leaves out ${describeUnparsed(unparsedCount)}` : ''}`,
          icon: 'format-list-numbered',
          isDisabled: unparsedCount === selectedPayloads.length,
          onPress: () => saveFile('jsonl'),
        },
        {
          label: 'Zip archive',
          description: 'One file per payload, byte for byte',
          icon: 'folder-zip-outline',
          onPress: () => saveFile('zip'),
        },
      ]}
    />
  );
  return { openMenu, dialog };
}
