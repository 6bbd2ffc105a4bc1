import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Renders an overlay. Calling `close` removes it and resolves its promise. */
export type OverlayRenderer<Result> = (
  close: (result: Result | null) => void,
) => ReactNode;

export interface OverlayOptions {
  /** When false, Android's Back, VoiceOver's escape and `dismissAll` leave the overlay open. */
  isDismissible?: boolean;
}

export interface OverlayEntry {
  key: number;
  content: ReactNode;
  dismiss(): void;
}

export interface OverlayStack {
  entries: StoreApi<readonly OverlayEntry[]>;
  /** Resolves null when the overlay is dismissed. */
  open<Result>(
    render: OverlayRenderer<Result>,
    options?: OverlayOptions,
  ): Promise<Result | null>;
  dismissAll(): void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

export function createOverlayStack(): OverlayStack {
  const entries = createStore<readonly OverlayEntry[]>(() => []);
  let nextKey = 0;

  function open<Result>(
    render: OverlayRenderer<Result>,
    { isDismissible = true }: OverlayOptions = {},
  ): Promise<Result | null> {
    const key = nextKey++;
    Keyboard.dismiss();
    return new Promise(resolve => {
      function close(result: Result | null): void {
        entries.setState(
          current => current.filter(entry => entry.key !== key),
          true,
        );
        resolve(result);
      }
      function dismiss(): void {
        if (isDismissible) {
          close(null);
        }
      }
      const entry = { key, content: render(close), dismiss };
      entries.setState(current => [...current, entry], true);
    });
  }

  return {
    entries,
    open,
    dismissAll: () => entries.getState().forEach(entry => entry.dismiss()),
  };
}
