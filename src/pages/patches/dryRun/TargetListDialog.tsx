import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { ListRow } from '../../../Components/layout/ListRow';
import { Tag } from '../../../Components/primitives/Tag';
import { VerdictTag } from '../../../Components/verdicts/VerdictTag';
import type { DryRunTarget } from '../../../store/state/patchTypes';
import {
  describeFailedIndex,
  describeUndecidedValue,
  type SourceKind,
} from '../common/describeSource';
import { FileSearchList } from '../common/FileSearchList';

type TargetListDialogProps = {
  title: string;
  kind: SourceKind;
  targets: DryRunTarget[];
  onSelect(target: DryRunTarget): void;
  onClose(): void;
};

function OutcomeTag({ kind, target }: { kind: SourceKind; target: DryRunTarget }): ReactElement {
  const { outcome, verdicts } = target;
  switch (outcome.status) {
    case 'failed':
      return <Tag tone="danger" label={describeFailedIndex('Fails', kind, outcome.failedIndex)} />;
    case 'undecided':
      return <Tag tone="warning" label="Undecided" />;
    case 'unproven':
      return <Tag tone="danger" label="Proof failed" />;
    case 'unchanged':
      return <Tag label="No change" />;
    case 'changed':
      return verdicts ? <VerdictTag verdict={verdicts.after} /> : <Tag label="Changes" />;
  }
}

export function TargetListDialog(props: TargetListDialogProps): ReactElement {
  const { title, kind, targets, onSelect, onClose } = props;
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
            subtitle={
              target.outcome.status === 'undecided'
                ? describeUndecidedValue(target.outcome)
                : undefined
            }
            trailing={<OutcomeTag kind={kind} target={target} />}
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
