import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../Components/controls/IconButton';
import { formatRelativeTime } from '../../Components/formatters/formatTime';
import { Card } from '../../Components/layout/Card';
import { Text } from '../../Components/primitives/Text';
import { Touchable } from '../../Components/primitives/Touchable';
import { formatVerdictCounts } from '../../Components/verdicts/formatVerdictCounts';
import { VerdictBar } from '../../Components/verdicts/VerdictBar';
import { VerdictCountTags } from '../../Components/verdicts/VerdictCountTags';
import { formatQuantity } from '../../models/formatCount';
import { formatOutcomeSentence, isScanCounted } from '../../models/outcome';
import type { Project } from '../../models/project';
import { spacing } from '../../theme/metrics';
import { NO_OUTCOME_TEXT, ProjectOutcome } from './ProjectOutcome';

type ProjectCardProps = { project: Project; onOpen(): void; onOpenMenu(): void };

function describeProject({ payloadCount, lastReplayAt, replayStale }: Project): string {
  const parts = [formatQuantity(payloadCount, 'payload')];
  if (lastReplayAt !== null) {
    parts.push(`Replayed ${formatRelativeTime(lastReplayAt)}`);
    if (replayStale) {
      parts.push('Stale');
    }
  }
  return parts.join(' · ');
}

export function ProjectCard({ project, onOpen, onOpenMenu }: ProjectCardProps): ReactElement {
  const { name, outcome } = project;
  const description = describeProject(project);
  const hidesCounts =
    outcome !== null && (outcome.kind === 'not_checked' || isScanCounted(outcome));
  const verdictCounts = hidesCounts ? null : project.verdictCounts;
  const countText = verdictCounts && formatVerdictCounts(verdictCounts);
  const outcomeText = outcome === null ? NO_OUTCOME_TEXT : formatOutcomeSentence(outcome);
  return (
    <Card style={styles.card}>
      <View style={styles.card}>
        <Touchable
          feedback="highlight"
          aria-label={`${name}, ${description}, ${outcomeText} ${countText ?? ''}`.trimEnd()}
          onPress={onOpen}
          onLongPress={onOpenMenu}
          style={styles.content}
        >
          <View style={styles.titles}>
            <Text variant="headline">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
          <ProjectOutcome project={project} />
          {verdictCounts && countText !== '' && (
            <>
              {/* On Android, an accessible view inside a button is a second stop. */}
              <View aria-hidden>
                <VerdictBar counts={verdictCounts} />
              </View>
              <VerdictCountTags counts={verdictCounts} />
            </>
          )}
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          size={20}
          label={`Actions for ${name}`}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  titles: { paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
