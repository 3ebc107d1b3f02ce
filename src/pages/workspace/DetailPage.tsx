import { useMemo, type ReactElement } from 'react';
import type { Detail, DetailEntry } from '../../store/state/navigationTypes';
import { PayloadEditorPage } from '../corpus/editor/PayloadEditorPage';
import { FieldPage } from '../corpus/fields/detail/FieldPage';
import { FieldPayloadsPage } from '../corpus/fields/detail/FieldPayloadsPage';
import { CaptureImportPage } from '../corpus/import/CaptureImportPage';
import { ChangeOperationsPage } from '../diff/change/ChangeOperationsPage';
import { ChangePage } from '../diff/change/ChangePage';
import { ExamplePage } from '../diff/example/ExamplePage';
import { OperationChangesPage } from '../diff/operations/OperationChangesPage';
import { SnapshotComparisonPage } from '../diff/snapshot/SnapshotComparisonPage';
import { DocumentPage } from '../document/DocumentPage';
import { DryRunPage } from '../patches/dryRun/DryRunPage';
import { MigrationPage } from '../patches/file/MigrationPage';
import { MigrationSetupPage } from '../patches/file/MigrationSetupPage';
import { PatchRunPage } from '../patches/run/PatchRunPage';
import { StepPage } from '../patches/step/StepPage';
import { EvidencePage } from '../replay/evidence/EvidencePage';
import { ReplayedPayloadPage } from '../replay/evidence/ReplayedPayloadPage';
import { RunHistoryPage } from '../replay/history/RunHistoryPage';
import { RunPage } from '../replay/history/RunPage';
import { ReplayOperationsPage } from '../replay/operations/ReplayOperationsPage';
import { UnmatchedPayloadsPage } from '../replay/unmatched/UnmatchedPayloadsPage';
import { ScanPage } from '../scans/result/ScanPage';
import { ScanSetupPage } from '../scans/setup/ScanSetupPage';
import { SchemaImportPage } from '../schemas/import/SchemaImportPage';
import { DetailContext } from '../shared/frames/DetailContext';
import { ShareCopyPage } from '../sharing/copy/ShareCopyPage';
import { MinimalExamplePage } from '../sharing/example/MinimalExamplePage';

function renderDetail(detail: Detail): ReactElement {
  switch (detail.kind) {
    case 'payloadEditor':
      return <PayloadEditorPage {...detail} />;
    case 'evidence':
      return <EvidencePage {...detail} />;
    case 'field':
      return <FieldPage {...detail} />;
    case 'fieldPayloads':
      return <FieldPayloadsPage {...detail} />;
    case 'minimalExample':
      return <MinimalExamplePage {...detail} />;
    case 'shareCopy':
      return <ShareCopyPage />;
    case 'replayedPayload':
      return <ReplayedPayloadPage {...detail} />;
    case 'replayOperations':
      return <ReplayOperationsPage {...detail} />;
    case 'unmatchedPayloads':
      return <UnmatchedPayloadsPage />;
    case 'runHistory':
      return <RunHistoryPage />;
    case 'run':
      return <RunPage {...detail} />;
    case 'recipeStep':
      return <StepPage {...detail} />;
    case 'dryRun':
      return <DryRunPage />;
    case 'patchRun':
      return <PatchRunPage {...detail} />;
    case 'change':
      return <ChangePage {...detail} />;
    case 'changeOperations':
      return <ChangeOperationsPage {...detail} />;
    case 'example':
      return <ExamplePage {...detail} />;
    case 'operationChanges':
      return <OperationChangesPage {...detail} />;
    case 'snapshotComparison':
      return <SnapshotComparisonPage {...detail} />;
    case 'document':
      return <DocumentPage {...detail} />;
    case 'captureImport':
      return <CaptureImportPage {...detail} />;
    case 'scanSetup':
      return <ScanSetupPage {...detail} />;
    case 'scan':
      return <ScanPage />;
    case 'migrationSetup':
      return <MigrationSetupPage {...detail} />;
    case 'migration':
      return <MigrationPage />;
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
