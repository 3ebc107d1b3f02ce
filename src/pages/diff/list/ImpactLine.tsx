import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Text } from '../../../Components/primitives/Text';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { AffectedPayloadLinks } from './AffectedPayloadLinks';
import { formatChangeName } from './describeChange';
import type { ImpactState } from './useImpact';

type ImpactLineProps = {
  row: DiffRow;
  entryIndex: number;
  impact: Exclude<ImpactState, { status: 'needsReplay' }>;
};

/** As high as a link, so that every row has the same height. */
function Note({
  text,
  color = 'textSecondary',
}: {
  text: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View style={styles.note}>
      <Text variant="captionMedium" color={color}>
        {text}
      </Text>
    </View>
  );
}

export function ImpactLine({ row, entryIndex, impact }: ImpactLineProps): ReactElement {
  const dispatch = useAppDispatch();
  const { pointer, keyword, failClosedSide } = row;

  function renderCounterexampleLink(label: string): ReactElement {
    return (
      <LinkButton
        label={label}
        accessibilityLabel={`${label}: ${formatChangeName(row)}`}
        hasChevron
        onPress={() =>
          dispatch(showDetail({ kind: 'counterexample', pointer, keyword, entryIndex }))
        }
      />
    );
  }

  if (failClosedSide !== null) {
    return <Note text={`Makes the ${failClosedSide} fail closed`} color="stillFailing" />;
  }
  if (keyword === 'format') {
    return <Note text="Format is not checked" />;
  }
  switch (impact.status) {
    case 'failsClosed':
      return <Note text="Impact unknown" />;
    case 'noPayloads':
      return renderCounterexampleLink('No payloads yet · See an example');
    case 'ready': {
      const entryImpact = impact.value[entryIndex];
      return entryImpact === undefined ? (
        renderCounterexampleLink('No payload hits this · See an example')
      ) : (
        <AffectedPayloadLinks row={row} impact={entryImpact} />
      );
    }
  }
}

const styles = StyleSheet.create({ note: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
