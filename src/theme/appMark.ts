/** The tally mark, on a square grid. The app draws it, and so does `npm run icons`. */
export const appMark = {
  gridSize: 24,
  strokeWidth: 2.4,
  tallyPath: 'M5.5,4V20M10,4V20M14.5,4V20M19,4V20',
  crossPath: 'M2,16.5L22.5,7.5',
} as const;
