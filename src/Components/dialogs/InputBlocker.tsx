import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../hooks/useBackButton';

/** An invisible layer that takes every touch and Android's back button. */
export function InputBlocker(): ReactElement {
  useBackButton(true, () => undefined);
  return <View testID="input-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
