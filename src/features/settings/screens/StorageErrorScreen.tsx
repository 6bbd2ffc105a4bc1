import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmergencyLinks } from '@/components/EmergencyLinks';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/ListSection';
import { ScrollScreen } from '@/components/ScrollScreen';
import { showErrorToast } from '@/components/toast';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import type { LoadFailure } from '@/store/errors';

import { RecoveryRows } from '../components/RecoveryRows';

const MESSAGES: Record<LoadFailure, string> = {
  unreadable:
    'The phone’s storage did not answer. Nothing has been changed. Retry, or restart the phone.',
  corrupt: 'Part of the stored data is damaged. Nothing has been changed.',
  unsupportedVersion:
    'It was saved by another version of Stockdays. Nothing has been changed. Update the app.',
};

export function StorageErrorScreen() {
  const store = useAppStore();
  const loadFailure = useAppState(state => state.loadFailure);
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLoad(): Promise<void> {
    setIsRetrying(true);
    await store.load();
    setIsRetrying(false);
    if (store.getState().status === 'failed') {
      showErrorToast('Your data still cannot be opened');
    }
  }

  return (
    <ScrollScreen>
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title="Could not open your data"
        message={MESSAGES[loadFailure ?? 'unreadable']}
      >
        <Button
          icon="refresh"
          label="Retry"
          isBusy={isRetrying}
          onPress={retryLoad}
        />
      </EmptyState>
      <EmergencyLinks />
      <ListSection title="If it keeps failing">
        <RecoveryRows />
      </ListSection>
    </ScrollScreen>
  );
}
