import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow, MIN_TEXT_BUTTON_WIDTH } from '../../../Components/controls/ButtonRow';
import { showToast } from '../../../Components/feedback/Toast';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { saveReport } from '../../../store/reports/exportReport';
import { useRunAction } from '../../shared/actions/useRunAction';
import { useExportReport } from '../useExportReport';
import { useReportRequest } from '../useReportRequest';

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
      {/* The narrower minimum keeps both buttons in one row beside the preview in landscape. */}
      <ButtonRow minButtonWidth={MIN_TEXT_BUTTON_WIDTH}>
        <Button variant="secondary" label="Save to files" onPress={saveToFiles} />
        <Button label="Export" icon="export-variant" onPress={exportReport.start} />
      </ButtonRow>
    </BottomActionBar>
  );
}
