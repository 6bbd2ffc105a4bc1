export const colors = {
  background: '#000000',
  primary: '#FF6A00',
  /** Text and icons on `primary`, `danger` or `text`. */
  onPrimary: '#000000',
  text: '#FFFFFF',
  /** White at 72% over black. Opaque, so that overlapping strokes do not show. */
  textMuted: '#B8B8B8',
  /** Disabled controls and decoration only; too dim for text. */
  inactive: '#555555',
  danger: '#FF4D4D',
  border: '#262626',
  borderStrong: '#3A3A3A',
  borderAccent: '#5C2600',
  borderDanger: '#5C1C1C',
  /** `primary`, `danger` and `text` at 14% over black. */
  primaryTint: '#240F00',
  dangerTint: '#240B0B',
  neutralTint: '#242424',
  scrim: 'rgba(0, 0, 0, 0.78)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;
