/** Removes binary floating-point error: 24.999999999999996 becomes 25. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(12));
}

export function floorToTenth(value: number): number {
  return Math.floor(removeFloatError(value * 10)) / 10;
}

export function ceilToTenth(value: number): number {
  return Math.ceil(removeFloatError(value * 10)) / 10;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
