import type { ReactElement } from 'react';
import { formatQuantity } from '../../../models/formatCount';
import { useAppSelector } from '../../../store/hooks';
import {
  type PreviewedReport,
  reportPreviewQuery,
} from '../../../store/reports/reportPreviewQuery';
import { selectStoredScan } from '../../../store/scanResults/scanSelectors';
import { TextEditor } from '../../shared/editor/TextEditor';
import { QueryErrorState } from '../../shared/queries/QueryErrorState';
import { useQuery } from '../../shared/queries/useQuery';
import { useLatestReplay, useProject } from '../../shared/queries/workspaceHooks';
import { useReportRequest } from '../useReportRequest';
import { MarkdownPreview } from './MarkdownPreview';

function describePreview({ resultCount, isTruncated }: PreviewedReport): string {
  const count = formatQuantity(resultCount, 'payload');
  return isTruncated ? `Start of the report · lists ${count}` : `Whole report · lists ${count}`;
}

export function ReportPreview(): ReactElement {
  const project = useProject();
  const replay = useLatestReplay();
  const request = useReportRequest();
  const scan = useAppSelector(selectStoredScan);
  const revision = `${replay?.run.id} ${project.replayStale} ${scan?.summary.id}`;
  const query = useQuery(reportPreviewQuery, { ...request, revision });

  if (query.status === 'error') {
    return <QueryErrorState title="The preview could not be created" query={query} />;
  }
  const preview = query.status === 'ready' ? query.value : null;
  const status = preview ? describePreview(preview) : 'Preparing the preview…';
  if (request.format === 'markdown') {
    return <MarkdownPreview blocks={preview?.blocks ?? null} status={status} />;
  }
  // The editor stays mounted while a preview loads, because starting its WebView takes longer.
  return (
    <TextEditor
      accessibilityLabel="Report preview"
      text={preview?.text ?? ''}
      // The editor would mark the end of truncated JSON as a syntax error.
      syntax={preview?.isTruncated === false ? 'json' : 'plain'}
      statusContent={status}
    />
  );
}
