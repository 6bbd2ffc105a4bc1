export interface KeepAwake {
  /** Keeps the screen on until every holder has called its release function. */
  acquire(): () => void;
}
