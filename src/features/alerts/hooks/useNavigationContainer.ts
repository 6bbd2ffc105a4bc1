import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export function useNavigationContainer(): NavigationContainerRef<ParamListBase> {
  const container = useContext(NavigationContainerRefContext);
  if (container === undefined) {
    throw new Error('useNavigationContainer requires a NavigationContainer');
  }
  return container;
}

/** Returns the name of the root stack's top route, or null while the stack has no Tabs route. */
export function useTopRouteName(): string | null {
  const container = useNavigationContainer();
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () => {
    const routes = container.getRootState()?.routes ?? [];
    return routes[0]?.name === 'Tabs'
      ? (routes[routes.length - 1]?.name ?? null)
      : null;
  });
}
