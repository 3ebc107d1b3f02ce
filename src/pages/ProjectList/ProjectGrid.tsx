import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Project } from '../../models/project';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { ProjectCard } from './ProjectCard';

const MIN_COLUMN_WIDTH = 350;
const MAX_COLUMN_COUNT = 3;
const CELL_PADDING = spacing.md / 2;

type ProjectGridProps = {
  projects: Project[];
  onOpen(project: Project): void;
  onOpenMenu(project: Project): void;
};

export function ProjectGrid({ projects, onOpen, onOpenMenu }: ProjectGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)));
  return (
    <FlashList
      data={projects}
      numColumns={Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount))}
      keyExtractor={project => project.id}
      // A new project is inserted at the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: project }) => (
        <View style={styles.cell}>
          <ProjectCard
            project={project}
            onOpen={() => onOpen(project)}
            onOpenMenu={() => onOpenMenu(project)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING - CELL_PADDING, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
