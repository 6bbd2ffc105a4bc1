export interface Clipboard {
  /** Reports neither success nor failure. */
  copyText(text: string): void;
}
