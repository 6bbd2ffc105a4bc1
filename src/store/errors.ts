export type LoadFailure = 'unreadable' | 'corrupt' | 'unsupportedVersion';

export class LoadError extends Error {
  readonly failure: LoadFailure;

  constructor(failure: LoadFailure, message: string) {
    super(message);
    this.name = 'LoadError';
    this.failure = failure;
  }
}

/** A change was refused because it would exceed MAX_ITEM_COUNT. */
export class ItemLimitError extends Error {
  constructor(itemCount: number, maxItemCount: number) {
    super(`itemCount ${itemCount} exceeds the maximum of ${maxItemCount}`);
    this.name = 'ItemLimitError';
  }
}
