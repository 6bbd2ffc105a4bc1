import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { CoordinateFormat, LocationFix } from '@/domain/model';
import { getPositionStatus, type PositionStatus } from '@/domain/position';

import { useSensors } from './SensorProvider';
import { useAppState } from './useAppStore';

export interface Position {
  status: PositionStatus;
  isApproximate: boolean;
  /** The last known fix unless `status` is 'live'. */
  fix: LocationFix | null;
  /** The time against which to measure the age of `fix`, in epoch milliseconds. */
  refreshedAt: number;
}

export function useHasRequestedLocation(): boolean {
  const { position } = useSensors();
  const isStored = useAppState(state => state.deviceState.hasRequestedLocation);
  const isInMemory = useStore(
    position.choices,
    choices => choices.hasRequestedPermission,
  );
  return isStored || isInMemory;
}

export function useCoordinateFormat(): CoordinateFormat {
  const { position } = useSensors();
  const storedFormat = useAppState(state => state.settings.coordinateFormat);
  const unsavedFormat = useStore(
    position.choices,
    choices => choices.unsavedFormat,
  );
  return unsavedFormat ?? storedFormat;
}

/** Tracks the position while the calling screen is visible. Never prompts. */
export function usePosition(): Position {
  const { position } = useSensors();
  useFocusEffect(position.startTracking);
  const state = useStore(position.state);
  return {
    status: getPositionStatus(state, useHasRequestedLocation()),
    isApproximate: state.permission === 'approximate',
    fix: state.fix,
    refreshedAt: state.refreshedAt,
  };
}
