import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../../Components/dialogs/ConfirmDialog';
import { Banner } from '../../../Components/feedback/Banner';
import { showToast } from '../../../Components/feedback/Toast';
import type { Repair } from '../../../engine/json/repair/repairs';
import { formatQuantity } from '../../../models/formatCount';
import { findPayloadRepair, isValidJson, type Payload } from '../../../models/payload';
import {
  previewRepairs,
  repairPayloads,
  type RepairPreview,
} from '../../../store/payloads/repairPayloads';
import { PAGE_PADDING } from '../../../theme/metrics';
import { spacing } from '../../../theme/metrics';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useProjectId } from '../../shared/queries/workspaceHooks';

type RepairOfferProps = { selectedPayloads: Payload[]; onRepaired(): void };

/** For example "BOM, comments and trailing commas". */
function describeCauses(repairs: Repair[]): string {
  const causes = [
    repairs.includes('removeBom') && 'BOM',
    repairs.includes('removeCommentsAndTrailingCommas') && 'comments and trailing commas',
  ];
  return causes.filter(Boolean).join(', ');
}

function describeOverwrite({ payloadIds, repairs }: RepairPreview, errorCount: number): string {
  const remainingCount = errorCount - payloadIds.length;
  const sentences = [
    `This removes the ${describeCauses(repairs)} and keeps everything else.`,
    remainingCount > 0 &&
      `${formatQuantity(remainingCount, 'payload has other errors and stays', 'payloads have other errors and stay')} unchanged.`,
    'The saved text is overwritten, which cannot be undone. Snapshots keep their own copies.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Offers to remove BOMs, comments and trailing commas while a selected payload has such an error. */
export function RepairOffer({ selectedPayloads, onRepaired }: RepairOfferProps): ReactElement {
  const runAction = useRunAction();
  const projectId = useProjectId();
  const [preview, setPreview] = useState<RepairPreview | null>(null);
  const invalidPayloads = selectedPayloads.filter(payload => !isValidJson(payload));
  const repairs = invalidPayloads.map(findPayloadRepair).filter(repair => repair !== null);

  async function requestRepair(): Promise<void> {
    const payloadIds = invalidPayloads.map(payload => payload.id);
    const result = await runAction(previewRepairs({ projectId, payloadIds }));
    if (!result.ok) {
      return;
    }
    if (result.value.payloadIds.length === 0) {
      showToast('That would leave other errors. Open a payload to fix it.', 'danger');
    } else {
      setPreview(result.value);
    }
  }

  async function repairAndReport({ payloadIds }: RepairPreview): Promise<void> {
    const result = await runAction(repairPayloads({ projectId, payloadIds }));
    if (result.ok) {
      showToast(`Fixed ${formatQuantity(result.value, 'payload')}`);
      onRepaired();
    }
  }

  return (
    <>
      {repairs.length > 0 && (
        <Banner
          tone="accent"
          icon="auto-fix"
          title={`${formatQuantity(invalidPayloads.length, 'selected payload does', 'selected payloads do')} not parse.`}
          action={{ label: `Remove ${describeCauses(repairs)}`, onPress: requestRepair }}
          style={styles.banner}
        />
      )}
      {preview !== null && (
        <ConfirmDialog
          title={`Fix ${formatQuantity(preview.payloadIds.length, 'payload')}?`}
          message={describeOverwrite(preview, invalidPayloads.length)}
          confirmLabel="Fix"
          onConfirm={() => repairAndReport(preview)}
          onClose={() => setPreview(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_PADDING, marginTop: spacing.sm },
});
