import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/overlay/OverlayHost';
import { ToastHost } from '@/components/ToastHost';
import { SensorProvider } from '@/hooks/SensorProvider';
import { AppStoreContext } from '@/hooks/useAppStore';
import { TodayProvider } from '@/hooks/useToday';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RenderErrorBoundary } from '@/navigation/RenderErrorBoundary';
import type { Services } from '@/services';
import { createAppStore } from '@/store/appStore';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.load();
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoreContext value={store}>
          <TodayProvider>
            <SensorProvider>
              <RenderErrorBoundary>
                <OverlayHost>
                  <RootNavigator />
                </OverlayHost>
              </RenderErrorBoundary>
              <ToastHost />
            </SensorProvider>
          </TodayProvider>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
