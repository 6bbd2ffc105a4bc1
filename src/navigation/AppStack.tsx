import {
  DarkTheme,
  NavigationContainer,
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
  return (
    <NavigationContainer theme={navigationTheme}>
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
