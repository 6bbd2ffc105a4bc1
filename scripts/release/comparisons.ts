/** Returns the distinct values of `expected` that `actual` lacks. */
export function findMissing(expected: string[], actual: string[]): string[] {
  return [...new Set(expected)].filter(value => !actual.includes(value));
}

/** Returns one problem when `actual` differs from `expected`, and none otherwise. */
export function findMismatch(
  subject: string,
  actual: unknown,
  expected: string,
): string[] {
  return String(actual) === expected
    ? []
    : [`${subject} is ${String(actual)}; expected ${expected}`];
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
