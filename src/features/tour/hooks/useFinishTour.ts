import { useOverlays } from '@/components/overlay/useOverlays';
import { getSaveFailureMessage } from '@/components/toast';
import { useAppStore } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { updateSettings } from '@/store/settingsActions';

/** Returns the function that leaves the tour for the Dashboard. That function never rejects. */
export function useFinishTour(): () => Promise<void> {
  const store = useAppStore();
  const overlays = useOverlays();
  const navigation = useRootNavigation();

  /** The tabs need `tourCompleted`, so a failed write must not also block SOS and Guides. */
  async function offerRecovery(error: unknown): Promise<void> {
    const choice = await overlays.choose({
      title: getSaveFailureMessage(error),
      choices: [
        {
          value: 'retry',
          icon: 'refresh-outline',
          title: 'Try again',
          subtitle: 'Free up some space first',
        },
        {
          value: 'Sos',
          icon: 'flashlight-outline',
          title: 'SOS',
          subtitle: 'Signal with light and vibration',
        },
        {
          value: 'GuideList',
          icon: 'book-outline',
          title: 'Guides',
          subtitle: 'First aid and survival',
        },
      ] as const,
    });
    if (choice === 'retry') {
      await finishTour();
    } else if (choice !== null) {
      navigation.navigate(choice);
    }
  }

  async function finishTour(): Promise<void> {
    if (store.getState().settings.tourCompleted) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    } else {
      // The root navigator replaces the tour when this setting changes.
      await updateSettings(store, { tourCompleted: true }).catch(offerRecovery);
    }
  }

  return finishTour;
}
