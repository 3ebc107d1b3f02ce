import type { ReactElement } from 'react';
import { JsonEditor } from '../../Components/JsonEditor/JsonEditor';
import { formatQuantity } from '../../models/formatCount';
import { useAppSelector } from '../../store/hooks';
import { type PreviewedReport, reportPreviewQuery } from '../../store/reports/reportPreviewQuery';
import { selectEditorFontSize } from '../../store/state/settingsSlice';
import { QueryErrorState } from '../shared/queries/QueryErrorState';
import { useQuery } from '../shared/queries/useQuery';
import { useLatestReplay, useProject } from '../shared/queries/workspaceHooks';
import { useReportRequest } from './useReportRequest';

function describePreview({ resultCount, isTruncated }: PreviewedReport): string {
  const count = formatQuantity(resultCount, 'payload');
  return isTruncated ? `Start of the report · exports ${count}` : `Whole report · ${count}`;
}

export function ReportPreview(): ReactElement {
  const project = useProject();
  const replay = useLatestReplay();
  const request = useReportRequest();
  const fontSize = useAppSelector(selectEditorFontSize);
  const revision = `${replay?.run.id} ${project.replayStale}`;
  const query = useQuery(reportPreviewQuery, { ...request, revision });

  if (query.status === 'error') {
    return <QueryErrorState title="The preview could not be created" query={query} />;
  }
  // The editor stays mounted while a preview loads, because starting its WebView takes longer.
  const preview = query.status === 'ready' ? query.value : null;
  // The editor would mark the end of truncated JSON as a syntax error.
  const isJsonDocument = request.format === 'json' && preview?.isTruncated === false;
  return (
    <JsonEditor
      accessibilityLabel="Report preview"
      text={preview?.text ?? ''}
      syntax={isJsonDocument ? 'json' : 'plain'}
      fontSize={fontSize}
      statusContent={preview ? describePreview(preview) : 'Preparing the preview…'}
    />
  );
}
