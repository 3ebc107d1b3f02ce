import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import type { Selection } from './useSelection';

type SelectButtonProps = {
  selection: Pick<Selection, 'isActive' | 'startSelection' | 'endSelection'>;
};

/** Starts and ends a selection. */
export function SelectButton({ selection }: SelectButtonProps): ReactElement {
  return (
    <LinkButton
      size="regular"
      label={selection.isActive ? 'Done' : 'Select'}
      onPress={selection.isActive ? selection.endSelection : selection.startSelection}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 48, justifyContent: 'center' } });
