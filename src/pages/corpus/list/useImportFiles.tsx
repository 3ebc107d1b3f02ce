import { useState, type ReactNode } from 'react';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { showToast } from '../../../Components/feedback/Toast';
import { FILE_IMPORT_OPTIONS } from '../../../formats/capture/defaultCaptureOptions';
import { countSkippedItems } from '../../../models/skippedItems';
import { formatQuantity } from '../../../models/formatCount';
import { useAppDispatch } from '../../../store/hooks';
import { importFiles } from '../../../store/imports/importFiles';
import type { FileSelection, ImportSummary } from '../../../store/imports/types';
import { showDetail } from '../../../store/state/navigationSlice';
import { useRunAction } from '../../shared/actions/useRunAction';
import { SkipGroupList } from '../../shared/capture/SkipGroupList';
import {
  describeAddedPayloads,
  describeDuplicates,
  describeImport,
} from '../import/describeImport';

type FileImport = { startImport(selection: FileSelection): Promise<void>; dialog: ReactNode };

function describeDetails(summary: ImportSummary): string {
  const skippedCount = countSkippedItems(summary.skipGroups);
  const skippedText = `${formatQuantity(skippedCount, 'file was', 'files were')} skipped.`;
  return summary.duplicateCount === 0
    ? skippedText
    : `${describeDuplicates(summary)} ${skippedText}`;
}

/** Imports files into the open project, or previews them when one is a capture. */
export function useImportFiles(): FileImport {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const closeSummary = (): void => setSummary(null);

  async function startImport({ projectId, files }: FileSelection): Promise<void> {
    const result = await runAction(importFiles({ projectId, files }));
    if (!result.ok) {
      return;
    }
    if (result.value.status === 'needsPreview') {
      dispatch(showDetail({ kind: 'captureImport', files, options: FILE_IMPORT_OPTIONS }));
    } else if (result.value.skipGroups.length === 0) {
      showToast(describeImport(result.value));
    } else {
      setSummary(result.value);
    }
  }

  return {
    startImport,
    dialog: summary && (
      <Dialog
        title={describeAddedPayloads(summary)}
        message={describeDetails(summary)}
        onClose={closeSummary}
        footer={<Button label="Done" onPress={closeSummary} />}
      >
        <SkipGroupList purpose="import" groups={summary.skipGroups} />
      </Dialog>
    ),
  };
}
