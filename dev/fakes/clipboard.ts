import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clipboard } from '@/services/clipboard';

export interface FakeClipboard extends Clipboard {
  state: StoreApi<{ text: string | null }>;
}

export function createFakeClipboard(): FakeClipboard {
  const state = createStore<{ text: string | null }>(() => ({ text: null }));
  return { state, copyText: text => state.setState({ text }) };
}
