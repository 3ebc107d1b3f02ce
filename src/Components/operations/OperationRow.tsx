import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OperationName } from '../../engine/api/types';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { formatWrappablePointer } from '../formatters/formatLongPointer';
import { Row, type RowProps } from '../layout/Row';
import { Text } from '../primitives/Text';
import { MethodLabel } from './MethodLabel';

type OperationRowProps = Omit<RowProps, 'children'> & {
  operation: Pick<OperationName, 'kind' | 'method' | 'path'>;
  /** Follows the path in the secondary color, such as "request" or "200". */
  pathSuffix?: string;
  subtitle?: string;
  /** Before the chevron, such as "88" or "31 of 71". */
  countText?: string;
  /** Below the path, the subtitle and the count, such as a VerdictBar. */
  children?: ReactNode;
};

/** A row with `onPress` has a chevron, unless `hasChevron` is false. */
export function OperationRow({
  operation: { kind, method, path },
  pathSuffix,
  subtitle,
  countText,
  children,
  ...rowProps
}: OperationRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const suffix = [kind === 'path' ? undefined : kind, pathSuffix].filter(Boolean).join(' ');
  const label = [`${method} ${path} ${suffix}`.trim(), subtitle, countText]
    .filter(Boolean)
    .join(', ');
  const count = countText !== undefined && (
    <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.count}>
      {countText}
    </Text>
  );

  return (
    <Row accessibilityLabel={label} hasChevron={rowProps.onPress !== undefined} {...rowProps}>
      {!hasLargeText && <MethodLabel method={method} />}
      <View style={styles.column}>
        <View style={styles.heading}>
          <View style={styles.column}>
            {hasLargeText && <MethodLabel method={method} />}
            <Text variant="code">
              {formatWrappablePointer(path)}
              {suffix !== '' && <Text variant="code" color="textSecondary">{` ${suffix}`}</Text>}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
            {hasLargeText && count}
          </View>
          {!hasLargeText && count}
        </View>
        {children ? <View style={styles.content}>{children}</View> : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { paddingVertical: spacing.xxs },
  count: { flexShrink: 0 },
});
