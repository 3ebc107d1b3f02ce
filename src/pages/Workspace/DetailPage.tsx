import { useMemo, type ReactElement } from 'react';
import type { Detail, DetailEntry } from '../../store/navigation/types';
import { CaptureImportPage } from '../CaptureImport/CaptureImportPage';
import { CounterexamplePage } from '../Counterexample/CounterexamplePage';
import { DocumentPage } from '../Document/DocumentPage';
import { DryRunPage } from '../DryRun/DryRunPage';
import { EvidencePage } from '../Evidence/EvidencePage';
import { DetailContext } from '../frames/DetailContext';
import { PatchRunPage } from '../PatchRun/PatchRunPage';
import { PayloadEditorPage } from '../PayloadEditor/PayloadEditorPage';
import { SchemaImportPage } from '../SchemaImport/SchemaImportPage';

function renderDetail(detail: Detail): ReactElement {
  switch (detail.kind) {
    case 'payloadEditor':
      return <PayloadEditorPage {...detail} />;
    case 'evidence':
      return <EvidencePage {...detail} />;
    case 'dryRun':
      return <DryRunPage />;
    case 'patchRun':
      return <PatchRunPage {...detail} />;
    case 'counterexample':
      return <CounterexamplePage {...detail} />;
    case 'document':
      return <DocumentPage {...detail} />;
    case 'captureImport':
      return <CaptureImportPage {...detail} />;
    case 'schemaImport':
      return <SchemaImportPage {...detail} />;
  }
}

type DetailPageProps = { entry: DetailEntry; isFirstInPane?: boolean };

export function DetailPage({ entry, isFirstInPane = false }: DetailPageProps): ReactElement {
  const placement = useMemo(
    () => ({ pageKey: entry.key, isFirstInPane }),
    [entry.key, isFirstInPane],
  );
  return <DetailContext value={placement}>{renderDetail(entry.detail)}</DetailContext>;
}
