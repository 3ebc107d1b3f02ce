import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';
import type { SideState } from '../sides/useSideState';
import { SchemaStatusList } from './SchemaStatusList';
import { StartButtons } from './StartButtons';
import type { SchemaActions } from './useSchemaActions';

type SchemaAsideProps = { sideState: SideState; actions: SchemaActions };

/** The panel beside the editor in a wide window. */
export function SchemaAside({ sideState, actions }: SchemaAsideProps): ReactElement {
  return (
    <>
      <SchemaStatusList
        sideState={sideState}
        statusButtons={
          sideState.isPristine && <StartButtons side={sideState.side} actions={actions} />
        }
      />
      <View style={styles.buttons}>
        <Button {...actions.importFiles} variant="secondary" />
        <Button {...actions.copyBaseline} variant="secondary" />
        <Button {...actions.swapSides} variant="secondary" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, paddingHorizontal: PAGE_PADDING, paddingVertical: spacing.md },
});
