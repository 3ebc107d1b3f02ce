import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { formatLongPointer } from '../../../Components/formatters/formatLongPointer';
import { Card } from '../../../Components/layout/Card';
import { Icon } from '../../../Components/primitives/Icon';
import { Touchable } from '../../../Components/primitives/Touchable';
import { ErrorTitle } from '../../../Components/source/ErrorTitle';
import { SchemaPointerRow } from '../../../Components/source/SchemaPointerRow';
import { SourceExcerpt } from '../../../Components/source/SourceExcerpt';
import type { EvidenceError } from '../../../engine/replay/types';
import type { ErrorDetails } from '../../../store/evidence/evidenceQueries';
import { createStylesHook } from '../../../theme/createStylesHook';
import { spacing } from '../../../theme/metrics';

type ErrorCardProps = {
  error: EvidenceError;
  isMarkedNew: boolean;
  /** Null until the worker has answered. */
  details: ErrorDetails | null;
  isExpanded: boolean;
  onToggleBranches(): void;
  onShowPayload(): void;
  onShowSchema(): void;
  onDraftStep?(): void;
  style?: StyleProp<ViewStyle>;
};

export function ErrorCard({
  error,
  isMarkedNew,
  details,
  isExpanded,
  onToggleBranches,
  onShowPayload,
  onShowSchema,
  onDraftStep,
  style,
}: ErrorCardProps): ReactElement {
  const styles = useStyles();
  const excerpt = details?.excerpt ?? [];
  const hasOtherBranches = details?.hasOtherBranches ?? false;
  return (
    <Card style={style}>
      <Touchable
        feedback="highlight"
        accessibilityHint="Opens the payload at this value"
        onPress={() => onShowPayload()}
      >
        <View style={styles.heading}>
          <ErrorTitle error={error} isMarkedNew={isMarkedNew} />
          <Icon name="chevron-right" />
        </View>
        {excerpt.length > 0 && (
          <View style={styles.excerpt}>
            <SourceExcerpt lines={excerpt} />
          </View>
        )}
      </Touchable>
      <SchemaPointerRow error={error} onPress={onShowSchema} />
      {(onDraftStep || hasOtherBranches) && (
        <View style={styles.actions}>
          {onDraftStep && (
            <LinkButton
              icon="auto-fix"
              label="Draft a step"
              accessibilityLabel={`Draft a step for ${formatLongPointer(error.instancePointer)}`}
              onPress={onDraftStep}
            />
          )}
          {hasOtherBranches && (
            <LinkButton
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={isExpanded ? 'Hide other branches' : 'Show other branches'}
              onPress={onToggleBranches}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  excerpt: { borderTopWidth: 1, borderColor: colors.border },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
