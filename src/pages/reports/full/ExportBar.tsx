import type { ReactElement } from 'react';
import { Button } from '../../../Components/controls/Button';
import { ButtonRow, MIN_TEXT_BUTTON_WIDTH } from '../../../Components/controls/ButtonRow';
import { BottomActionBar } from '../../../Components/layout/BottomActionBar';
import { saveReport } from '../../../store/reports/exportReport';
import { useExportAction } from '../../shared/actions/useExportAction';
import { useExportReport } from '../useExportReport';
import { useReportRequest } from '../useReportRequest';

export function ExportBar(): ReactElement {
  const runExport = useExportAction();
  const request = useReportRequest();
  const exportReport = useExportReport();

  return (
    <BottomActionBar>
      {/* The narrower minimum keeps both buttons in one row beside the preview in landscape. */}
      <ButtonRow minButtonWidth={MIN_TEXT_BUTTON_WIDTH}>
        <Button
          variant="secondary"
          label="Save to files"
          onPress={() => runExport(saveReport(request))}
        />
        <Button label="Export" icon="export-variant" onPress={exportReport.start} />
      </ButtonRow>
    </BottomActionBar>
  );
}
