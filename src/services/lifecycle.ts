export interface Lifecycle {
  /** Android also reports false while a permission dialog or a picker is open. */
  isActive(): boolean;
  /** Returns the function that unsubscribes. */
  subscribeToActive(listener: (isActive: boolean) => void): () => void;
  /** Consumes Android's Back until unsubscribed. The newest listener receives it. */
  interceptBack(listener: () => void): () => void;
}
