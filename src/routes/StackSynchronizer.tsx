import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../store/hooks';
import { selectLocation } from '../store/state/navigationSlice';
import { useLayout } from '../theme/useLayout';
import { getStackRoutes, type StackParams } from './stackRoutes';

type StackSynchronizerProps = { navigation: NavigationContainerRef<StackParams> };

/** Makes the stack follow the store's location. */
export function StackSynchronizer({ navigation }: StackSynchronizerProps): null {
  const location = useAppSelector(selectLocation);
  const { isSplit } = useLayout();

  useEffect(() => {
    const routes = getStackRoutes(location, isSplit);
    const currentRoutes = navigation.getRootState()?.routes ?? [];
    // A reset renders every screen again, and another section or pane needs none.
    const isStackCurrent =
      routes.length === currentRoutes.length &&
      routes.every(
        ({ key, params }, index) =>
          key === currentRoutes[index].key && shallowEqual(params, currentRoutes[index].params),
      );
    if (!isStackCurrent) {
      navigation.resetRoot({ index: routes.length - 1, routes });
    }
  }, [isSplit, location, navigation]);

  return null;
}
