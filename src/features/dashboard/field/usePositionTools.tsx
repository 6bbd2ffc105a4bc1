import { useRef } from 'react';

import { useOverlays } from '@/components/overlay/useOverlays';
import { showErrorToast, showToast } from '@/components/toast';
import { formatCoordinates } from '@/domain/coordinates';
import type { LocationFix } from '@/domain/model';
import { getPositionStatus } from '@/domain/position';
import {
  buildClipboardText,
  formatAccuracy,
  formatFixAge,
} from '@/domain/positionText';
import { useSensors } from '@/hooks/SensorProvider';
import { useServices } from '@/hooks/useAppStore';
import { useCoordinateFormat } from '@/hooks/usePosition';

import { NoMapAppSheet } from './NoMapAppSheet';

interface PositionSnapshot {
  fix: LocationFix;
  isLive: boolean;
}

interface PositionTools {
  openMaps(): Promise<void>;
  copyCoordinates(): void;
}

/** Reads the fix on each tap, so that a new fix does not re-render the caller. */
export function usePositionTools(): PositionTools {
  const { clipboard, haptics, linking } = useServices();
  const { position } = useSensors();
  const overlays = useOverlays();
  const format = useCoordinateFormat();
  const isOpeningMap = useRef(false);

  function takeSnapshot(): PositionSnapshot | null {
    const state = position.state.getState();
    if (state.fix === null) {
      showErrorToast('No position yet.');
      return null;
    }
    return {
      fix: state.fix,
      isLive: getPositionStatus(state, true) === 'live',
    };
  }

  function copySnapshot({ fix, isLive }: PositionSnapshot): void {
    clipboard.copyText(buildClipboardText(fix, format, isLive));
    haptics.playTap();
    showToast(isLive ? 'Coordinates copied' : 'Last known position copied');
  }

  /** A dialog, because the map app would cover a toast before it is read. */
  function confirmOldFix(fix: LocationFix): Promise<boolean> {
    return overlays.confirm({
      icon: 'time-outline',
      title: 'Open your last known position?',
      message: `Recorded ${formatFixAge(fix, Date.now())}, ${formatAccuracy(fix)}. You may have moved since.`,
      confirmLabel: 'Open map',
    });
  }

  async function offerCopy(snapshot: PositionSnapshot): Promise<void> {
    const coordinates = formatCoordinates(snapshot.fix, format);
    const shouldCopy = await overlays.open<boolean>(close => (
      <NoMapAppSheet {...snapshot} coordinates={coordinates} onClose={close} />
    ));
    if (shouldCopy) {
      copySnapshot(snapshot);
    }
  }

  async function openSnapshot(snapshot: PositionSnapshot): Promise<void> {
    const { fix, isLive } = snapshot;
    if (!isLive && !(await confirmOldFix(fix))) {
      return;
    }
    if (!(await linking.openMap(fix.latitude, fix.longitude))) {
      await offerCopy(snapshot);
    }
  }

  async function openMaps(): Promise<void> {
    const snapshot = takeSnapshot();
    if (snapshot !== null && !isOpeningMap.current) {
      isOpeningMap.current = true;
      await openSnapshot(snapshot).finally(() => {
        isOpeningMap.current = false;
      });
    }
  }

  function copyCoordinates(): void {
    const snapshot = takeSnapshot();
    if (snapshot !== null) {
      copySnapshot(snapshot);
    }
  }

  return { openMaps, copyCoordinates };
}
