import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '../../../Components/accessibility/useAnnouncement';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { BuildFailure } from '../../../store/state/schemaImportTypes';
import { createStylesHook } from '../../../theme/createStylesHook';
import { PAGE_PADDING, radii, spacing } from '../../../theme/metrics';

type BuildProblemsProps = { failure: BuildFailure; onImportRoot?(text: string): void };

export function BuildProblems({ failure, onImportRoot }: BuildProblemsProps): ReactElement {
  const styles = useStyles();
  const { problems, omittedProblemCount, rootText } = failure;
  const title = `${formatQuantity(problems.length + omittedProblemCount, 'problem')} to fix first`;
  useAnnouncement(title);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Icon name="link-variant-off" color="stillFailing" />
      <View style={styles.texts}>
        <Text role="heading" variant="captionStrong" color="stillFailing">
          {title}
        </Text>
        {problems.map((problem, index) => (
          <Text key={index} variant="caption" selectable>
            {problem}
          </Text>
        ))}
        {omittedProblemCount > 0 && (
          <Text variant="caption">{`And ${formatCount(omittedProblemCount)} more.`}</Text>
        )}
        {rootText === null || onImportRoot === undefined ? (
          <Text variant="caption">Choose another schema, or fix the file and import it again.</Text>
        ) : (
          <LinkButton
            label="Import the root alone"
            color="stillFailing"
            onPress={() => onImportRoot(rootText)}
            style={styles.link}
          />
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '38%',
    marginHorizontal: PAGE_PADDING,
    marginTop: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.stillFailingSurface,
  },
  content: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm, paddingTop: 1 },
  link: { marginVertical: -spacing.sm },
}));
