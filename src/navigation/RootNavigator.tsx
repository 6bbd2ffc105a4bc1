import { LoadingScreen } from '@/components/LoadingScreen';
import { AlertCoordinator } from '@/features/alerts/AlertCoordinator';
import { ItemEditorScreen } from '@/features/inventory/screens/ItemEditorScreen';
import { PlanScreen } from '@/features/plan/screens/PlanScreen';
import { ScannerScreen } from '@/features/scanner/screens/ScannerScreen';
import { AboutScreen } from '@/features/settings/screens/AboutScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { StorageErrorScreen } from '@/features/settings/screens/StorageErrorScreen';
import { SpreadsheetImportScreen } from '@/features/settings/spreadsheet/SpreadsheetImportScreen';
import { TourScreen } from '@/features/tour/screens/TourScreen';
import { useAppState } from '@/hooks/useAppStore';

import { AppStack, Stack } from './AppStack';
import { TabNavigator } from './TabNavigator';

// A native modal would cover the dialogs and toasts, so these screens only slide up.
// The swipe gesture is off because it cannot wait for the discard question.
const SLIDE_UP = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
} as const;

export function RootNavigator() {
  const status = useAppState(state => state.status);
  const isTourCompleted = useAppState(state => state.settings.tourCompleted);

  if (status === 'loading') {
    return <LoadingScreen />;
  }
  return (
    <AppStack coordinator={<AlertCoordinator />}>
      {status === 'failed' && (
        <Stack.Screen name="StorageError" component={StorageErrorScreen} />
      )}
      {status === 'ready' && !isTourCompleted && (
        <Stack.Screen name="Tour" component={TourScreen} />
      )}
      {status === 'ready' && isTourCompleted && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ItemEditor"
            component={ItemEditorScreen}
            options={SLIDE_UP}
          />
          <Stack.Screen
            name="Scanner"
            component={ScannerScreen}
            options={SLIDE_UP}
          />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="SpreadsheetImport"
            component={SpreadsheetImportScreen}
          />
          <Stack.Screen
            name="TourReplay"
            component={TourScreen}
            options={SLIDE_UP}
          />
        </>
      )}
    </AppStack>
  );
}
