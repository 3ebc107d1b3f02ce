import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from '../Components/accessibility/ReducedMotionProvider';
import { ComparisonPage } from '../pages/comparison/ComparisonPage';
import { ProjectListPage } from '../pages/projects/ProjectListPage';
import { LicencesPage } from '../pages/settings/licences/LicencesPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { goBack, selectLocation } from '../store/state/navigationSlice';
import { useLayout } from '../theme/useLayout';
import { useTheme } from '../theme/useTheme';
import { ComparisonStepRoute } from './ComparisonStepRoute';
import { DetailRoute } from './DetailRoute';
import { getStackRoutes, type StackParams } from './stackRoutes';
import { StackSynchronizer } from './StackSynchronizer';
import { WorkspaceRoute } from './WorkspaceRoute';

const Stack = createNativeStackNavigator<StackParams>();

/** The stack follows the store's location. The system's back gestures dispatch `goBack`. */
export function AppRoutes(): ReactElement {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const store = useAppStore();
  const { isSplit } = useLayout();
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={{ routes: getStackRoutes(selectLocation(store.getState()), isSplit) }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenListeners={{
          beforeRemove: ({ data: { action } }) => {
            if (action.type !== 'RESET') {
              dispatch(goBack());
            }
          },
        }}
      >
        <Stack.Screen name="ProjectList" component={ProjectListPage} />
        <Stack.Screen name="Comparison" component={ComparisonPage} />
        <Stack.Screen name="ComparisonStep" component={ComparisonStepRoute} />
        <Stack.Screen name="Workspace" component={WorkspaceRoute} />
        <Stack.Screen name="Detail" component={DetailRoute} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen name="Licences" component={LicencesPage} />
      </Stack.Navigator>
      {isReady && <StackSynchronizer navigation={navigationRef} />}
    </NavigationContainer>
  );
}
