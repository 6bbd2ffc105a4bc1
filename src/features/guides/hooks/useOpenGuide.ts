import { useCallback } from 'react';

import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Opens a guide above the current screen, so that Back returns to the step being read. */
export function useOpenGuide(): (guideId: string) => void {
  const navigation = useRootNavigation();
  return useCallback(
    guideId => {
      // The second tap of a double tap arrives during the transition.
      if (navigation.isFocused()) {
        navigation.push('Guide', { guideId });
      }
    },
    [navigation],
  );
}
