import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';

import { GuideScreen } from '@/features/guides/screens/GuideScreen';
import { GuidesScreen } from '@/features/guides/screens/GuidesScreen';
import { SosScreen } from '@/features/sos/screens/SosScreen';
import { colors } from '@/theme';
import type { RootStackParamList } from '@/types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

interface AppStackProps extends PropsWithChildren {
  /** Rendered inside the container, beside the navigator. */
  coordinator?: ReactNode;
}

/** A stack of the screens in `children`, plus the emergency screens, which need no stored data. */
export function AppStack({ coordinator, children }: AppStackProps) {
  const container = useNavigationContainerRef();

  /**
   * A change of `children` removes the screen below an open emergency screen,
   * which then has no way back. The routes keep their keys, so SOS continues.
   */
  function restoreFirstScreen(state: NavigationState | undefined): void {
    const firstName = state?.routeNames[0];
    if (state && firstName && state.routes[0]?.name !== firstName) {
      const routes = state.routes.map(({ key, name, params }) => ({
        key,
        name,
        params,
      }));
      container.resetRoot({ routes: [{ name: firstName }, ...routes] });
    }
  }

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      onStateChange={restoreFirstScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {children}
        <Stack.Screen
          name="Sos"
          component={SosScreen}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Screen name="GuideList" component={GuidesScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
      </Stack.Navigator>
      {coordinator}
    </NavigationContainer>
  );
}
