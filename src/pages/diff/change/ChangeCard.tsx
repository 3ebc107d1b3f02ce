import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SeverityTag } from '../../../Components/changes/SeverityTag';
import { Card } from '../../../Components/layout/Card';
import { Text } from '../../../Components/primitives/Text';
import { SchemaPointerRow } from '../../../Components/source/SchemaPointerRow';
import type { SchemaSide } from '../../../engine/schema/types';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { formatWrappableField } from '../shared/describeChange';
import type { Change } from '../shared/listChanges';
import { ChangedLinesView } from './ChangedLinesView';

/** A phone's header truncates a longer field, so the card repeats it. */
const MAX_TITLE_LENGTH = 22;
const MAX_NARROW_TITLE_LENGTH = 16;

type ChangeCardProps = { change: Change; onOpenSchema(side: SchemaSide): void };

/** What changed, what that means, and where. The pointer is of the side that has the value. */
export function ChangeCard({ change, onOpenSchema }: ChangeCardProps): ReactElement {
  const { row, severity } = change;
  const { isNarrow, hasLargeText } = useLayout();
  const maxTitleLength = isNarrow || hasLargeText ? MAX_NARROW_TITLE_LENGTH : MAX_TITLE_LENGTH;
  const side = row.failClosedSide ?? (row.afterText === null ? 'baseline' : 'candidate');
  return (
    <Card>
      <View style={styles.summary}>
        <SeverityTag severity={severity} />
        {row.field.length > maxTitleLength && (
          <Text variant="code">{formatWrappableField(row)}</Text>
        )}
        <Text role="heading" variant="title">
          {row.message}
        </Text>
        <Text color="textSecondary">{row.consequence}</Text>
      </View>
      <ChangedLinesView change={change} />
      <SchemaPointerRow
        error={{ side, schemaPointer: row.sourcePointers[side] }}
        onPress={() => onOpenSchema(side)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: 6, padding: spacing.lg, paddingVertical: 14 } });
