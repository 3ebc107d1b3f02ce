import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { ListRow } from '../../../Components/layout/ListRow';
import { discardScan } from '../../../store/scanResults/discardScan';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

/** Offers to discard the record of a scan that a package left out, which has no page of its own. */
export function OmittedScanRow(): ReactElement {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="delete-outline"
        title="Discard the scan that was left out"
        titleVariant="captionMedium"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title="Discard this scan?"
          message="The outcome will no longer mention it, and will rest on the corpus and the schema changes alone."
          confirmLabel="Discard"
          onConfirm={() => runAction(discardScan({ projectId }))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
