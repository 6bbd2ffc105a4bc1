export interface CheckResult {
  /** Empty when the check passes. */
  problems: string[];
  /** A measured figure, printed after the check's name. */
  detail?: string;
}

export interface Check {
  name: string;
  run(): CheckResult;
}

function runCheck(check: Check): CheckResult {
  try {
    return check.run();
  } catch (error) {
    return { problems: [String(error)] };
  }
}

/** Prints one line a check, then its problems. Returns true when every check passes. */
export function reportChecks(
  checks: Check[],
  printLine: (line: string) => void,
): boolean {
  let problemCount = 0;
  for (const check of checks) {
    const { problems, detail } = runCheck(check);
    const status = problems.length === 0 ? 'ok  ' : 'FAIL';
    printLine(`${status} ${check.name}${detail ? `: ${detail}` : ''}`);
    problems.forEach(problem => printLine(`       ${problem}`));
    problemCount += problems.length;
  }
  return problemCount === 0;
}
