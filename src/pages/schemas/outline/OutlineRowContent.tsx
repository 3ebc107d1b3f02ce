import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWrappablePointer } from '../../../Components/formatters/formatLongPointer';
import { Text } from '../../../Components/primitives/Text';
import type { EntryRow } from '../../../engine/outline/rows/types';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { FaultNote } from '../../shared/outline/FaultNote';
import { describeFault, describeOperation } from '../../shared/outline/describeOperation';

/** The name of these is spelled as in the text. The others are named in words. */
const CODE_KINDS: EntryRow['kind'][] = ['field', 'parameter', 'definition'];

export function getRowTexts(row: EntryRow): { details: string; problem: string | null } {
  const { operation, details, problem } = row;
  return operation
    ? { details: describeOperation(operation), problem: describeFault(operation) }
    : { details: details.join(' · '), problem };
}

function RowTitle({ row }: { row: EntryRow }): ReactElement {
  const { kind, name, typeText, operation } = row;
  if (operation) {
    return (
      <Text variant="code">
        <Text variant="code" color="textSecondary">{`${operation.method} `}</Text>
        {formatWrappablePointer(operation.path)}
        {operation.kind !== 'path' && (
          <Text variant="code" color="textSecondary">{` ${operation.kind}`}</Text>
        )}
      </Text>
    );
  }
  const isCode = CODE_KINDS.includes(kind);
  return (
    <Text
      variant={isCode ? 'code' : 'captionStrong'}
      color={isCode ? 'syntaxKey' : 'text'}
      style={styles.title}
    >
      {name === '' ? '""' : name}
      {typeText !== null && <Text variant="code" color="textSecondary">{` ${typeText}`}</Text>}
    </Text>
  );
}

/** The texts of a row. `children` follow them. */
export function OutlineRowContent({
  row,
  children,
}: {
  row: EntryRow;
  children?: ReactNode;
}): ReactElement {
  const { hasLargeText } = useLayout();
  const { details, problem } = getRowTexts(row);
  const { path, name, description } = row;
  return (
    <View style={styles.texts}>
      <RowTitle row={row} />
      {path !== undefined && path !== name && (
        <Text variant="code" color="textSecondary" truncate="middle" style={styles.path}>
          {path}
        </Text>
      )}
      {details !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={hasLargeText ? 3 : 2}>
          {details}
        </Text>
      )}
      {description ? (
        <Text variant="caption" color="textSecondary" numberOfLines={details === '' ? 2 : 1}>
          {description}
        </Text>
      ) : null}
      {problem !== null && <FaultNote text={problem} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs / 2 },
  title: { lineHeight: 20 },
  path: { fontSize: 12, lineHeight: 18 },
});
