import type { ReactElement } from 'react';
import { Screen } from '../../Components/layout/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectPaneEntries, selectSection } from '../../store/state/navigationSlice';
import type { Section } from '../../store/state/navigationTypes';
import { useLayout } from '../../theme/useLayout';
import { CorpusPage } from '../corpus/list/CorpusPage';
import { DiffPage } from '../diff/list/DiffPage';
import { PatchEditorPage } from '../patches/editor/PatchEditorPage';
import { ReplayPage } from '../replay/matrix/ReplayPage';
import { ReportPage } from '../reports/ReportPage';
import { useExportReport } from '../reports/useExportReport';
import { SchemaEditorPage } from '../schemas/editor/SchemaEditorPage';
import { DraftBanner } from '../shared/drafts/DraftBanner';
import { SectionContext, type ToolbarItem } from '../shared/frames/SectionContext';
import { useShareCopy } from '../sharing/copy/useShareCopy';
import { SnapshotListPage } from '../snapshots/SnapshotListPage';
import { useCreateSnapshot } from '../snapshots/useCreateSnapshot';
import { DetailPane } from './DetailPane';
import { MorePage } from './MorePage';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { useSavePackage } from './useSavePackage';

/** React skips a constant element, so a dialog or a detail does not render the section again. */
const SECTION_PAGES: Record<Section, ReactElement> = {
  corpus: <CorpusPage />,
  schemas: <SchemaEditorPage />,
  diff: <DiffPage />,
  replay: <ReplayPage />,
  patch: <PatchEditorPage />,
  snapshots: <SnapshotListPage />,
  reports: <ReportPage />,
  more: <MorePage />,
};

export function WorkspaceLayout(): ReactElement {
  const { isCompact, isSplit } = useLayout();
  const storedSection = useAppSelector(selectSection);
  const hasDetailPane = useAppSelector(state => isSplit && selectPaneEntries(state).length > 0);
  const createSnapshot = useCreateSnapshot();
  const savePackage = useSavePackage();
  const shareCopy = useShareCopy();
  const exportReport = useExportReport();

  // The sidebar has no More, so it shows the first section behind it.
  const section = storedSection === 'more' && !isCompact ? 'patch' : storedSection;
  const toolbarItems: ToolbarItem[] = [
    { label: 'Snapshot', icon: 'camera-outline', onPress: createSnapshot.start },
    { label: 'Save package', icon: 'package-variant-closed', onPress: savePackage.start },
    {
      label: 'Share a copy',
      icon: 'share-variant-outline',
      isMenuOnly: true,
      onPress: shareCopy.start,
    },
    { label: 'Export report', icon: 'export-variant', onPress: exportReport.start },
  ];
  const banner = <DraftBanner section={section} />;
  const detailPane = hasDetailPane ? <DetailPane /> : null;

  return (
    <Screen
      sidebar={!isCompact && <Sidebar section={section} />}
      tabBar={isCompact && <TabBar section={section} />}
    >
      <SectionContext value={{ banner, toolbarItems, detailPane }}>
        {SECTION_PAGES[section]}
      </SectionContext>
      {createSnapshot.dialog}
      {savePackage.dialog}
      {exportReport.dialog}
    </Screen>
  );
}
