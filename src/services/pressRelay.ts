export interface PressRelay {
  publish(id: string): void;
  subscribe(listener: (id: string) => void): () => void;
}

/** Buffers the latest notification press until a listener subscribes. */
export function createPressRelay(): PressRelay {
  let currentListener: ((id: string) => void) | null = null;
  let bufferedId: string | null = null;

  function publish(id: string): void {
    bufferedId = currentListener === null ? id : null;
    currentListener?.(id);
  }

  return {
    publish,
    subscribe(listener) {
      currentListener = listener;
      if (bufferedId !== null) {
        publish(bufferedId);
      }
      return () => {
        currentListener = null;
      };
    },
  };
}
