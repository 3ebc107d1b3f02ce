import { useState, type ReactElement } from 'react';
import { Button } from '../../../../Components/controls/Button';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { ListRow } from '../../../../Components/layout/ListRow';
import { formatQuantity } from '../../../../models/formatCount';
import type { DiscardSummary } from '../../../../models/recipePreview';
import { DiscardedValueList } from '../../common/DiscardedValueList';

export function DiscardRow({ summary }: { summary: DiscardSummary }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        iconColor="stillFailing"
        title={`${formatQuantity(summary.count, 'value')} would be discarded`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Discarded values"
          onClose={closeDialog}
          footer={<Button variant="secondary" label="Done" onPress={closeDialog} />}
        >
          <DiscardedValueList summary={summary} />
        </Dialog>
      )}
    </>
  );
}
