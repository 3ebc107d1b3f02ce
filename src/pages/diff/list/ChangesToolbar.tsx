import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../Components/primitives/Text';
import { formatQuantity } from '../../../models/formatCount';
import { spacing } from '../../../theme/metrics';
import { SelectButton } from '../../shared/selection/SelectButton';
import type { Selection } from '../../shared/selection/useSelection';
import { type Change, isSelectable } from '../shared/listChanges';
import { DiffSearchField } from './DiffSearchField';

/** `changes` are all of the diff's. */
type ChangesToolbarProps = { changes: Change[]; selection: Selection };

/** The search field, and Select once there are several changes to decide about. */
export function ChangesToolbar({ changes, selection }: ChangesToolbarProps): ReactElement {
  const canSelect = selection.isActive || changes.filter(isSelectable).length > 1;
  const openCount = changes.filter(change => change.canAccept).length;
  const summary = (
    <Text variant="caption" color="textSecondary" style={styles.summary}>
      {openCount === 0
        ? 'No change left to accept'
        : `${formatQuantity(openCount, 'change')} to decide`}
    </Text>
  );
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <DiffSearchField
          label="Search changes"
          rowCount={changes.length}
          fallback={canSelect ? summary : undefined}
        />
      </View>
      {canSelect && <SelectButton selection={selection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  search: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  summary: { paddingHorizontal: spacing.xs },
});
