import type { ReactElement } from 'react';
import { Row } from '../../../../Components/layout/Row';
import { Tag } from '../../../../Components/primitives/Tag';
import { JsonText } from '../../../../Components/source/JsonText';
import type { SeenValue } from '../../../../engine/fields/types';
import { CountRow } from './CountRow';

const REJECTED_LABEL = 'Fails candidate';

type ValueRowProps = { value: SeenValue; totalCount: number; hasBar: boolean; onPress(): void };

export function ValueRow({ value, totalCount, hasBar, onPress }: ValueRowProps): ReactElement {
  const { valueText, count, isRejected } = value;
  if (count === 0) {
    return (
      <Row accessibilityLabel={`${valueText}, never seen`}>
        <JsonText text={valueText} />
      </Row>
    );
  }
  const barColor = isRejected ? 'regression' : 'accent';
  return (
    <CountRow
      label={isRejected ? `${valueText}, ${REJECTED_LABEL}` : valueText}
      count={count}
      totalCount={totalCount}
      barColor={hasBar ? barColor : undefined}
      onPress={onPress}
    >
      <JsonText text={valueText} />
      {isRejected && <Tag label={REJECTED_LABEL} tone="danger" />}
    </CountRow>
  );
}
