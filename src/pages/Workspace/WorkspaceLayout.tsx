import type { ReactElement } from 'react';
import type { MenuItem } from '../../Components/dialogs/ActionMenu';
import { Screen } from '../../Components/layout/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectDetailEntries, selectSection } from '../../store/navigation/navigationSlice';
import type { Section } from '../../store/navigation/types';
import { useLayout } from '../../theme/useLayout';
import { CorpusPage } from '../Corpus/CorpusPage';
import { DiffPage } from '../Diff/DiffPage';
import { DraftBanner } from '../Drafts/DraftBanner';
import { SectionContext } from '../frames/SectionContext';
import { useSavePackage } from '../Package/useSavePackage';
import { PatchEditorPage } from '../PatchEditor/PatchEditorPage';
import { ReplayPage } from '../Replay/ReplayPage';
import { ReportPage } from '../Report/ReportPage';
import { useExportReport } from '../Report/useExportReport';
import { SchemaEditorPage } from '../SchemaEditor/SchemaEditorPage';
import { SnapshotListPage } from '../SnapshotList/SnapshotListPage';
import { useCreateSnapshot } from '../SnapshotList/useCreateSnapshot';
import { DetailPane } from './DetailPane';
import { MorePage } from './MorePage';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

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
  const paneEntries = useAppSelector(state => (isSplit ? selectDetailEntries(state) : null));
  const createSnapshot = useCreateSnapshot();
  const savePackage = useSavePackage();
  const exportReport = useExportReport();

  // The sidebar has no More, so it shows the first section behind it.
  const section = storedSection === 'more' && !isCompact ? 'patch' : storedSection;
  const toolbarItems: MenuItem[] = [
    { label: 'Snapshot', icon: 'camera-outline', onPress: createSnapshot.start },
    { label: 'Save package', icon: 'package-variant-closed', onPress: savePackage.start },
    { label: 'Export report', icon: 'export-variant', onPress: exportReport.start },
  ];
  const banner = <DraftBanner section={section} />;
  const detailPane = paneEntries?.length ? <DetailPane entries={paneEntries} /> : null;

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
