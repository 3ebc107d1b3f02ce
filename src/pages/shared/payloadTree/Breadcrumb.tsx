import {
  Fragment,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../Components/primitives/Icon';
import { Text } from '../../../Components/primitives/Text';
import { Touchable } from '../../../Components/primitives/Touchable';
import type { PayloadRow } from '../../../engine/payloadTree/types';
import { formatPointer } from '../../../engine/pointer/formatPointer';
import { parsePointer } from '../../../engine/pointer/parsePointer';
import { getParentPointer } from '../../../engine/pointer/splitPointer';
import { clipText } from '../../../engine/text/clipText';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { formatRowName } from './rows/rowTexts';

/** Scrolling reports through this, so that it does not render the rows again. */
export type BreadcrumbHandle = { setVisibleIndexes(indexes: number[]): void };

type BreadcrumbProps = {
  ref: Ref<BreadcrumbHandle>;
  rows: PayloadRow[];
  selectedKey: string | null;
  onShowValue(pointer: string): void;
  /** IconButtons after the path. */
  children: ReactNode;
};

const MAX_TOKEN_LENGTH = 24;

/** The container of the selected row, or once that is out of view, of the first visible row. */
function findCurrentPointer(
  rows: PayloadRow[],
  visibleRows: PayloadRow[],
  selectedKey: string | null,
): string {
  const isSelectionVisible =
    visibleRows.length === 0 || visibleRows.some(({ key }) => key === selectedKey);
  const currentKey = isSelectionVisible ? selectedKey : visibleRows[0].key;
  const row = rows.find(({ key }) => key === currentKey);
  if (row === undefined) {
    return '';
  }
  const isInside = row.kind === 'range' || (isSelectionVisible && row.isExpanded);
  return isInside ? row.pointer : getParentPointer(row.pointer);
}

export function Breadcrumb(props: BreadcrumbProps): ReactElement {
  const { ref, rows, selectedKey, onShowValue, children } = props;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  useImperativeHandle(ref, () => ({ setVisibleIndexes }), []);
  const visibleRows = visibleIndexes.flatMap(index => rows[index] ?? []);
  const tokens = parsePointer(findCurrentPointer(rows, visibleRows, selectedKey)) ?? [];
  const labels = ['root', ...tokens.map(token => formatRowName(clipText(token, MAX_TOKEN_LENGTH)))];

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="navigation"
        aria-label="Path"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.path}
      >
        {labels.map((label, depth) => (
          <Fragment key={depth}>
            {depth > 0 && (
              <View style={styles.separator}>
                <Icon name="chevron-right" size={14} />
              </View>
            )}
            <Touchable
              aria-label={`Go to ${label}`}
              onPress={() => onShowValue(formatPointer(tokens.slice(0, depth)))}
              style={styles.crumb}
            >
              <Text
                variant="code"
                color={depth === tokens.length ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          </Fragment>
        ))}
      </ScrollView>
      {children}
    </View>
  );
}

const SEPARATOR_OVERLAP = 7;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingLeft: spacing.sm, paddingRight: spacing.xs },
  path: { alignItems: 'center' },
  // It lies over the padding of its neighbors, whose targets therefore touch.
  separator: { marginHorizontal: -SEPARATOR_OVERLAP, pointerEvents: 'none' },
  crumb: { alignItems: 'center', paddingHorizontal: spacing.md },
});
