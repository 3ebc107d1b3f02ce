import type { ReactElement } from 'react';
import { Text } from '../../../Components/primitives/Text';
import type { ContentMatch } from '../../../engine/search/types';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLayout } from '../../../theme/useLayout';

/** For screen readers. */
export function describeMatch({ field, before, matched, after }: ContentMatch): string {
  return `Matches ${field === '' ? '' : `${field}: `}${before}${matched}${after}`;
}

/** The field, and its value with the matching part marked. It wraps, so that this part shows. */
export function MatchText({ match }: { match: ContentMatch }): ReactElement {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useLayout();
  return (
    <Text variant="caption" numberOfLines={isNarrow || hasLargeText ? 3 : 2}>
      {match.field !== '' && (
        <Text variant="caption" color="textSecondary">
          {`${match.field}: `}
        </Text>
      )}
      {match.before}
      <Text variant="captionStrong" color="accent" style={styles.matched}>
        {match.matched}
      </Text>
      {match.after}
    </Text>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  matched: { backgroundColor: colors.accentSurface },
}));
