import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/primitives/Icon';
import { Tag } from '../../Components/primitives/Tag';
import { Text } from '../../Components/primitives/Text';
import { getOutcomeAppearance } from '../../Components/verdicts/outcomeAppearance';
import { formatOutcomeDetails } from '../../models/outcome';
import type { Project } from '../../models/project';
import { spacing } from '../../theme/metrics';
import { TONES } from '../../theme/tones';

export const NO_OUTCOME_TEXT = 'Not replayed yet';

export function ProjectOutcome({ project }: { project: Project }): ReactElement {
  const { outcome, replayStale } = project;
  const appearance = getOutcomeAppearance(project);
  if (outcome === null || appearance === undefined) {
    return <Tag label={NO_OUTCOME_TEXT} />;
  }
  return (
    <View style={styles.row}>
      <Icon name={appearance.icon} size={20} color={TONES[appearance.tone].foreground} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={replayStale ? 'textSecondary' : 'text'}>
          {outcome.headline}
        </Text>
        {outcome.details.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatOutcomeDetails(outcome.details)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
});
