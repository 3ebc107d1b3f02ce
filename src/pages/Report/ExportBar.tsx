import type { ReactElement } from 'react';
import { BottomActionBar } from '../../Components/BottomActionBar';
import { Button } from '../../Components/Button';
import { showToast } from '../../Components/Toast';
import { saveReport } from '../../store/reports/exportReport';
import { useRunAction } from '../hooks/useRunAction';
import { useExportReport } from './useExportReport';
import { useReportRequest } from './useReportRequest';

export function ExportBar(): ReactElement {
  const runAction = useRunAction();
  const request = useReportRequest();
  const exportReport = useExportReport();

  async function saveToFiles(): Promise<void> {
    const result = await runAction(saveReport(request));
    if (result.ok) {
      showToast(`Saved “${result.value.fileName}”`);
    }
  }

  return (
    <BottomActionBar>
      <Button
        variant="secondary"
        label="Save to files"
        icon="folder-arrow-down-outline"
        onPress={saveToFiles}
      />
      <Button label="Export" icon="export-variant" onPress={exportReport.start} />
    </BottomActionBar>
  );
}
