/** Keeps the screen flash under three flashes a second (WCAG 2.3.1). */
const UNIT_MS = 250;
const SYMBOL_GAP_MS = UNIT_MS;
const REPEAT_GAP_MS = 7 * UNIT_MS;

export type MorseSymbol = 'dot' | 'dash';

const SYMBOL_DURATIONS_MS: Record<MorseSymbol, number> = {
  dot: UNIT_MS,
  dash: 3 * UNIT_MS,
};

export const SOS_LETTERS: readonly (readonly MorseSymbol[])[] = [
  ['dot', 'dot', 'dot'],
  ['dash', 'dash', 'dash'],
  ['dot', 'dot', 'dot'],
];

export interface SignalPhase {
  /** The symbol that is being sent, or that precedes the current gap. */
  symbolIndex: number;
  isOn: boolean;
  /** When the phase ends, measured like `elapsedMs` from the signal's start. */
  endMs: number;
}

/** SOS is sent as one character, so its letters have no longer gap. */
function buildCycle(): SignalPhase[] {
  const symbols = SOS_LETTERS.flat();
  const phases: SignalPhase[] = [];
  let endMs = 0;
  symbols.forEach((symbol, symbolIndex) => {
    endMs += SYMBOL_DURATIONS_MS[symbol];
    phases.push({ symbolIndex, isOn: true, endMs });
    endMs += symbolIndex === symbols.length - 1 ? REPEAT_GAP_MS : SYMBOL_GAP_MS;
    phases.push({ symbolIndex, isOn: false, endMs });
  });
  return phases;
}

const CYCLE = buildCycle();
const CYCLE_MS = Math.max(...CYCLE.map(phase => phase.endMs));

/** Returns the phase of the endless SOS signal `elapsedMs` after its start. */
export function getSignalPhase(elapsedMs: number): SignalPhase {
  const offsetMs = elapsedMs % CYCLE_MS;
  const phase = CYCLE.find(({ endMs }) => offsetMs < endMs);
  if (phase === undefined) {
    throw new RangeError(`elapsedMs must be finite; received ${elapsedMs}`);
  }
  const cycleStartMs = Math.floor(elapsedMs / CYCLE_MS) * CYCLE_MS;
  return { ...phase, endMs: cycleStartMs + phase.endMs };
}

/** `02:14`, and `1:02:14` from the first hour on. */
export function formatSignalDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const clock = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${clock}` : clock;
}
