/** Five decimals, about 1 m. Always a decimal point, and never "-0.00000". */
export function formatDegrees(degrees: number): string {
  return Number(degrees.toFixed(5)).toFixed(5);
}
