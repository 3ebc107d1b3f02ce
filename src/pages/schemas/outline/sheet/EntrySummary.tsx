import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../../Components/controls/LinkButton';
import { Text } from '../../../../Components/primitives/Text';
import type { EntryDetails } from '../../../../engine/outline/editing/types';
import { clipText } from '../../../../engine/text/clipText';
import { spacing } from '../../../../theme/metrics';
import { FaultNote } from '../../../shared/outline/FaultNote';

const MAX_FIRST_LENGTH = 180;
const MAX_VALUES_LENGTH = 4000;

/** What the schema says today. `listsValues` is for a sheet that has no form to list them. */
export function EntrySummary(props: { details: EntryDetails; listsValues: boolean }): ReactElement {
  const { name, path, typeText, details, description, problem, settings } = props.details;
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = [typeText, ...details].filter(Boolean).join(' · ');
  const isClipped = !isExpanded && (description?.length ?? 0) > MAX_FIRST_LENGTH;
  return (
    <View style={styles.summary}>
      {path !== name && path !== '' && (
        <Text variant="code" color="textSecondary" numberOfLines={3}>
          {path}
        </Text>
      )}
      {summary !== '' && (
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      )}
      {description !== null && (
        <Text variant="caption">
          {isClipped ? clipText(description, MAX_FIRST_LENGTH) : description}
        </Text>
      )}
      {isClipped && (
        <LinkButton label="Read the whole description" onPress={() => setIsExpanded(true)} />
      )}
      {props.listsValues && settings.values !== null && (
        <Text variant="code">{clipText(settings.values.join(', '), MAX_VALUES_LENGTH)}</Text>
      )}
      {problem !== null && <FaultNote text={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs, marginTop: -spacing.sm } });
