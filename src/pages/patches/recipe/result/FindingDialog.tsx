import { useState, type ReactElement } from 'react';
import { Button } from '../../../../Components/controls/Button';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { ListRow } from '../../../../Components/layout/ListRow';
import { Tag } from '../../../../Components/primitives/Tag';
import { formatCount, formatQuantity } from '../../../../models/formatCount';
import { useAppDispatch } from '../../../../store/hooks';
import { showDetail } from '../../../../store/state/navigationSlice';
import { usePayloads } from '../../../shared/queries/workspaceHooks';
import { FileSearchList } from '../../common/FileSearchList';
import type { Finding, ReasonGroup } from './listFindings';

type FindingDialogProps = { finding: Finding; onClose(): void };

/** The reasons of a finding, and then the payloads of one. A single reason is opened at once. */
export function FindingDialog({ finding, onClose }: FindingDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const payloads = usePayloads();
  const { title, groups } = finding;
  const hasOneGroup = groups.length === 1;
  const [openGroup, setOpenGroup] = useState<ReasonGroup | null>(hasOneGroup ? groups[0] : null);
  const doneButton = <Button variant="secondary" label="Done" onPress={onClose} />;

  function showPayload(payloadId: string): void {
    onClose();
    dispatch(showDetail({ kind: 'payloadEditor', payloadId }));
  }

  if (openGroup === null) {
    return (
      <Dialog title={title} contentLayout="rows" onClose={onClose} footer={doneButton}>
        {groups.map((group, index) => (
          <ListRow
            key={index}
            title={group.reason}
            titleVariant="body"
            accessibilityLabel={`${group.reason}: ${formatQuantity(group.payloadIds.length, 'payload')}`}
            trailing={<Tag label={formatCount(group.payloadIds.length)} />}
            hasChevron
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </Dialog>
    );
  }
  const payloadIds = new Set(openGroup.payloadIds);
  return (
    <Dialog
      title={hasOneGroup ? title : formatQuantity(payloadIds.size, 'payload')}
      message={openGroup.reason}
      contentLayout="list"
      onClose={onClose}
      footer={
        hasOneGroup ? (
          doneButton
        ) : (
          <Button variant="secondary" label="All reasons" onPress={() => setOpenGroup(null)} />
        )
      }
    >
      <FileSearchList
        items={payloads.filter(payload => payloadIds.has(payload.id))}
        getKey={payload => payload.id}
        renderRow={payload => (
          <ListRow
            title={payload.fileName}
            truncate="middle"
            hasChevron
            onPress={() => showPayload(payload.id)}
          />
        )}
      />
    </Dialog>
  );
}
