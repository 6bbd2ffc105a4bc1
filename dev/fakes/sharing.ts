import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Sharing } from '@/services/sharing';

export interface FakeSharingState {
  /** Every text handed to the share sheet, oldest first. */
  sharedTexts: readonly string[];
  shouldFail: boolean;
}

export interface FakeSharing extends Sharing {
  state: StoreApi<FakeSharingState>;
}

export function createFakeSharing(): FakeSharing {
  const state = createStore<FakeSharingState>(() => ({
    sharedTexts: [],
    shouldFail: false,
  }));

  return {
    state,
    async shareText(text: string): Promise<void> {
      const { sharedTexts, shouldFail } = state.getState();
      if (shouldFail) {
        throw new Error('Failed to open share dialog');
      }
      state.setState({ sharedTexts: [...sharedTexts, text] });
    },
  };
}
