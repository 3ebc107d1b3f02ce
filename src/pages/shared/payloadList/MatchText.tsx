import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../Components/primitives/Text';
import type { ContentMatch } from '../../../engine/search/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';

/** For screen readers. */
export function describeMatch({ field, before, matched, after }: ContentMatch): string {
  return `Matches ${field === '' ? '' : `${field}: `}${before}${matched}${after}`;
}

/** One line: the field, and its value with the matching part marked. */
export function MatchText({ match }: { match: ContentMatch }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {match.field !== '' && (
        <Text variant="caption" color="textSecondary" truncate="middle" style={styles.field}>
          {`${match.field}:`}
        </Text>
      )}
      <Text variant="caption" truncate="tail">
        {match.before}
        <Text variant="captionStrong" color="accent" style={styles.matched}>
          {match.matched}
        </Text>
        {match.after}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  field: { flexShrink: 0, maxWidth: '50%' },
  matched: { backgroundColor: colors.accentSurface },
}));
