import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import { Text } from '../../../Components/primitives/Text';
import type { DiffRow } from '../../../engine/diff/formatDiffRow';
import { CHECKED_FORMATS } from '../../../engine/schema/formats/checkedFormats';
import { areFormatsChecked, type ProjectSchemaOptions } from '../../../models/schemaOptions';
import { useAppDispatch } from '../../../store/hooks';
import { showDetail } from '../../../store/state/navigationSlice';
import type { ColorName } from '../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useProject } from '../../shared/queries/workspaceHooks';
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

function isUncheckedFormatChange(row: DiffRow, options: ProjectSchemaOptions): boolean {
  const isChecked = (text: string | null): boolean =>
    areFormatsChecked(options) && CHECKED_FORMATS.has(text?.slice(1, -1));
  return row.keyword === 'format' && ![row.beforeText, row.afterText].some(isChecked);
}

export function ImpactLine({ row, entryIndex, impact }: ImpactLineProps): ReactElement {
  const dispatch = useAppDispatch();
  const { schemaOptions } = useProject();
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
  if (row.isIgnored) {
    return <Note text="Ignored beside $ref, but some validators apply it" />;
  }
  if (isUncheckedFormatChange(row, schemaOptions)) {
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
