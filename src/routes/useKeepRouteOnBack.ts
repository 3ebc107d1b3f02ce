import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `shouldKeep`, Android's back button and the iOS swipe leave the route on the stack, and
 * only the store's `goBack` has an effect. A reset comes from the store, so it always proceeds.
 */
export function useKeepRouteOnBack(shouldKeep: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(shouldKeep, ({ data: { action } }) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    }
  });
}
