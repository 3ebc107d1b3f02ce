import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { VerdictTag } from '../../../Components/verdicts/VerdictTag';
import type { DryRunTarget } from '../../../store/state/patchTypes';
import { describeFailedIndex } from '../common/targetAppearance';
import { FileSearchList } from '../editor/FileSearchList';

type TargetListDialogProps = {
  title: string;
  targets: DryRunTarget[];
  onSelect(target: DryRunTarget): void;
  onClose(): void;
};

function OutcomeTag({ target: { outcome, verdicts } }: { target: DryRunTarget }): ReactElement {
  switch (outcome.status) {
    case 'failed':
      return <Tag tone="danger" label={describeFailedIndex('Fails', outcome.failedIndex)} />;
    case 'unproven':
      return <Tag tone="danger" label="Proof failed" />;
    case 'unchanged':
      return <Tag label="No change" />;
    case 'changed':
      return verdicts ? <VerdictTag verdict={verdicts.after} /> : <Tag label="Changes" />;
  }
}

export function TargetListDialog(props: TargetListDialogProps): ReactElement {
  const { title, targets, onSelect, onClose } = props;
  return (
    <Dialog
      title={title}
      contentLayout="list"
      onClose={onClose}
      footer={<Button variant="secondary" label="Cancel" onPress={onClose} />}
    >
      <FileSearchList
        items={targets}
        getKey={target => target.payloadId}
        renderRow={target => (
          <ListRow
            title={target.fileName}
            truncate="middle"
            trailing={<OutcomeTag target={target} />}
            onPress={() => {
              onClose();
              onSelect(target);
            }}
          />
        )}
      />
    </Dialog>
  );
}
