import type { ReactElement } from 'react';
import { Button } from '../../Components/controls/Button';
import { Dialog } from '../../Components/dialogs/Dialog';
import { DialogButtons } from '../../Components/dialogs/DialogButtons';
import { Card } from '../../Components/layout/Card';
import { OperationRow } from '../../Components/operations/OperationRow';
import { Text } from '../../Components/primitives/Text';
import { formatCount } from '../../models/formatCount';
import type { ApiSummary } from '../../store/state/schemaImportTypes';
import { describeFaults } from '../schemas/import/describeApi';

type FaultsDialogProps = { summary: ApiSummary; onAddFiles(): void; onClose(): void };

export function FaultsDialog({ summary, onAddFiles, onClose }: FaultsDialogProps): ReactElement {
  const { faults, faultCount, lacksFiles } = summary;
  return (
    <Dialog
      title={describeFaults(summary).title}
      message="Nothing is checked for these, and the outcome says so. Any other operation is compared as usual."
      onClose={onClose}
      footer={
        lacksFiles ? (
          <DialogButtons
            cancelLabel="Close"
            onCancel={onClose}
            confirm={{ label: 'Add files', onPress: onAddFiles }}
          />
        ) : (
          <Button variant="secondary" label="Close" onPress={onClose} />
        )
      }
    >
      <Card>
        {faults.map(({ operation, message }) => (
          <OperationRow key={operation.key} operation={operation} subtitle={message} />
        ))}
      </Card>
      {faultCount > faults.length && (
        <Text variant="caption" color="textSecondary">
          {`And ${formatCount(faultCount - faults.length)} more.`}
        </Text>
      )}
    </Dialog>
  );
}
