import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PAGE_CONTENT_STYLE } from '../../Components/PageScrollView';
import type { Project } from '../../models/project';
import { spacing } from '../../theme/metrics';
import { ProjectCard } from './ProjectCard';

const MIN_COLUMN_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;

type ProjectGridProps = {
  projects: Project[];
  onOpen(project: Project): void;
  onOpenMenu(project: Project): void;
};

/** Every row has `columnCount` cells. Those after the last project are undefined. */
function arrangeInRows(projects: Project[], columnCount: number): (Project | undefined)[][] {
  return Array.from({ length: Math.ceil(projects.length / columnCount) }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => projects[rowIndex * columnCount + index]),
  );
}

export function ProjectGrid({ projects, onOpen, onOpenMenu }: ProjectGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  // Rows are list items, because `numColumns` keeps a stale row height when the cards change.
  return (
    <FlashList
      data={arrangeInRows(projects, columnCount)}
      // A new project is inserted at the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={PAGE_CONTENT_STYLE}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((project, index) => (
            <View key={index} style={styles.cell}>
              {project && (
                <ProjectCard
                  project={project}
                  onOpen={() => onOpen(project)}
                  onOpenMenu={() => onOpenMenu(project)}
                />
              )}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
