import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { IconButton } from '../../../../Components/controls/IconButton';
import { Tag } from '../../../../Components/primitives/Tag';
import { Text } from '../../../../Components/primitives/Text';
import { TreeRow, type TreeRowAction } from '../../../../Components/tree/TreeRow';
import type { JsonType } from '../../../../engine/json/types';
import type { PayloadRow, ValueRow } from '../../../../engine/payloadTree/types';
import { findText } from '../../../../engine/search/findText';
import type { SearchQuery } from '../../../../engine/search/types';
import { formatQuantity } from '../../../../models/formatCount';
import type { ColorName } from '../../../../theme/colors';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radii, spacing } from '../../../../theme/metrics';
import type { RowErrors } from './groupRowErrors';
import { listRowActions, type RowCapabilities, type RowActionName } from './listRowActions';
import {
  describeRow,
  formatChildCount,
  formatRangeName,
  formatRowName,
  formatRowTitle,
  summarizeMessages,
} from './rowTexts';

type PayloadTreeRowProps = RowCapabilities & {
  row: PayloadRow;
  errors: RowErrors;
  isSelected: boolean;
  /** The search, if this row is one of its matches. */
  matchedQuery: SearchQuery | null;
  onOpen(row: ValueRow): void;
  onToggle(row: PayloadRow): void;
  onAction(row: ValueRow, name: RowActionName): void;
};

const VALUE_COLORS: Partial<Record<JsonType, ColorName>> = {
  string: 'syntaxString',
  number: 'syntaxNumber',
  boolean: 'syntaxLiteral',
  null: 'syntaxLiteral',
};

/** With less room beside the name, a container's preview moves to the next line. */
const MIN_PREVIEW_WIDTH = 120;

function PayloadTreeRowView(props: PayloadTreeRowProps): ReactElement {
  const { row, errors, isSelected, matchedQuery, isReadOnly, onOpen, onToggle, onAction } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const valueRow = row.kind === 'value' ? row : null;
  const openSheet = valueRow ? () => onOpen(valueRow) : undefined;
  const isExpandable = row.isExpanded !== undefined;
  const childCountText = formatChildCount(row);

  function listActions(target: ValueRow): TreeRowAction[] {
    const actions = listRowActions(target, props).map(({ name, label }) => ({
      label,
      onPress: () => onAction(target, name),
    }));
    // Pressing an expandable row toggles it.
    const openAction = { label: isReadOnly ? 'Details' : 'Edit', onPress: () => onOpen(target) };
    return isExpandable ? [openAction, ...actions] : actions;
  }

  function markMatch(text: string): ReactNode {
    const term = matchedQuery?.term ?? matchedQuery?.condition?.term;
    const range = term ? findText(text, term) : null;
    if (range === null) {
      return text;
    }
    return (
      <>
        {text.slice(0, range.startOffset)}
        <NativeText style={styles.match}>
          {text.slice(range.startOffset, range.endOffset)}
        </NativeText>
        {text.slice(range.endOffset)}
      </>
    );
  }

  function renderValue(): ReactElement {
    if (valueRow && childCountText === null) {
      return (
        <Text variant="code" color={VALUE_COLORS[valueRow.type]} numberOfLines={2}>
          {markMatch(valueRow.text)}
        </Text>
      );
    }
    const preview = valueRow?.text ?? '';
    return (
      <View
        style={[
          styles.summary,
          preview !== '' && [styles.previewSummary, { flexBasis: MIN_PREVIEW_WIDTH * fontScale }],
        ]}
      >
        {preview !== '' && (
          <Text variant="caption" color="textSecondary" truncate="tail">
            {preview}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" hasTabularFigures style={styles.count}>
          {preview === '' ? childCountText : `\u00a0· ${childCountText}`}
        </Text>
      </View>
    );
  }

  return (
    <TreeRow
      item={row}
      accessibilityLabel={describeRow(row, errors)}
      accessibilityHint={isExpandable ? undefined : `${isReadOnly ? 'Shows' : 'Edits'} the value`}
      tone={errors.messages.length > 0 && !isExpandable ? 'danger' : undefined}
      isSelected={isSelected}
      onPress={isExpandable ? undefined : openSheet}
      onLongPress={openSheet}
      onToggle={() => onToggle(row)}
      actions={valueRow ? listActions(valueRow) : []}
      accessory={
        valueRow &&
        isExpandable && (
          <IconButton
            icon="dots-vertical"
            size={18}
            label={`Actions for ${formatRowTitle(valueRow)}`}
            onPress={() => onOpen(valueRow)}
          />
        )
      }
    >
      <View style={styles.content}>
        <Text
          variant="code"
          color={valueRow ? 'syntaxKey' : 'textSecondary'}
          numberOfLines={2}
          style={styles.name}
        >
          {row.kind === 'range' ? formatRangeName(row) : markMatch(formatRowName(row.name))}
        </Text>
        {renderValue()}
        {errors.messages.length > 0 && (
          <View style={styles.message}>
            <Text variant="tag" color="regression" numberOfLines={2}>
              {summarizeMessages(errors.messages)}
            </Text>
          </View>
        )}
        {errors.innerCount > 0 && !row.isExpanded && (
          <Tag
            tone="danger"
            icon="alert-circle"
            label={formatQuantity(errors.innerCount, 'error')}
          />
        )}
      </View>
    </TreeRow>
  );
}

/** Compares `row` by value, because each result from the worker has a new object for every row. */
function arePropsEqual(
  { row: previousRow, ...previousProps }: PayloadTreeRowProps,
  { row, ...props }: PayloadTreeRowProps,
): boolean {
  return (
    shallowEqual(previousProps, props) &&
    (previousRow === row || JSON.stringify(previousRow) === JSON.stringify(row))
  );
}

export const PayloadTreeRow = memo(PayloadTreeRowView, arePropsEqual);

const useStyles = createStylesHook(({ colors }) => ({
  // A value that does not fit beside its name moves to the next line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { marginRight: 'auto' },
  summary: { flexDirection: 'row', justifyContent: 'flex-end' },
  previewSummary: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  count: { flexShrink: 0 },
  message: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.tag,
    backgroundColor: colors.regressionSurface,
  },
  match: { backgroundColor: colors.accent, color: colors.onAccent },
}));
