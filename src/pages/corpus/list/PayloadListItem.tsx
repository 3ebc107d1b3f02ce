import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { CardSegment } from '../../../Components/layout/CardSegment';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { getStatusAppearance } from '../../../Components/verdicts/getStatusAppearance';
import type { Payload } from '../../../models/payload';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectStatusFinder } from '../../../store/payloads/selectStatusFinder';
import { showDetail } from '../../../store/state/navigationSlice';
import { selectPayloadSummary } from '../../../store/state/payloadSummariesSlice';
import { spacing } from '../../../theme/metrics';
import { TONES } from '../../../theme/tones';
import { CheckboxRow } from '../../shared/selection/CheckboxRow';
import { describePayloadRow, type PayloadRowContent, PayloadRowTexts } from './PayloadRowTexts';

type PayloadListItemProps = Omit<PayloadRowContent, 'summary'> & {
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  /** Null outside a selection. */
  isChecked: boolean | null;
  onToggle(payloadId: string): void;
  onOpenMenu(payload: Payload): void;
};

export const PayloadListItem = memo(function PayloadListItem({
  isFirst,
  isLast,
  isOpen,
  isChecked,
  onToggle,
  onOpenMenu,
  ...contentProps
}: PayloadListItemProps): ReactElement {
  const dispatch = useAppDispatch();
  const { payload, match } = contentProps;
  const summary = useAppSelector(state => selectPayloadSummary(state, payload.sha256) ?? '');
  const status = getStatusAppearance(useAppSelector(selectStatusFinder)(payload));
  const content = { ...contentProps, summary };
  const accessibilityLabel = describePayloadRow(content, status.label);
  const reveal = match?.pointer ? { pointer: match.pointer } : undefined;
  const rowStyle = [styles.row, isFirst && styles.firstRow];
  const children = (
    <>
      <Icon name={status.icon} size={20} color={TONES[status.tone].foreground} />
      <PayloadRowTexts {...content} />
    </>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isChecked === null ? (
        <Row
          accessibilityLabel={accessibilityLabel}
          isSelected={isOpen}
          onPress={() =>
            dispatch(showDetail({ kind: 'payloadEditor', payloadId: payload.id, reveal }))
          }
          onLongPress={() => onToggle(payload.id)}
          accessory={
            <IconButton
              icon="dots-horizontal"
              label={`Actions for ${payload.fileName}`}
              onPress={() => onOpenMenu(payload)}
            />
          }
          style={[rowStyle, styles.beforeMenu]}
        >
          {children}
        </Row>
      ) : (
        <CheckboxRow
          accessibilityLabel={accessibilityLabel}
          isChecked={isChecked}
          onPress={() => onToggle(payload.id)}
          style={rowStyle}
        >
          {children}
        </CheckboxRow>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  // Offsets the card's top border.
  firstRow: { paddingTop: 9 },
  beforeMenu: { paddingRight: 0 },
});
