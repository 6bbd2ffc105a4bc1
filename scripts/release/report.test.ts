import { reportChecks, type Check } from './report';

const passingCheck: Check = {
  name: 'Bundle',
  run: () => ({ problems: [], detail: '4 MB' }),
};
const failingCheck: Check = {
  name: 'Fonts',
  run: () => ({ problems: ['No font'] }),
};
const throwingCheck: Check = {
  name: 'Codegen',
  run: () => {
    throw new Error('No output');
  },
};

function collectLines(checks: Check[]): string[] {
  const lines: string[] = [];
  reportChecks(checks, line => lines.push(line));
  return lines;
}

it('returns true when every check passes', () => {
  expect(reportChecks([passingCheck], jest.fn())).toBe(true);
});

it('returns false when any check fails', () => {
  expect(reportChecks([failingCheck, passingCheck], jest.fn())).toBe(false);
});

it('prints a passing check on one line with its detail', () => {
  expect(collectLines([passingCheck])).toEqual(['ok   Bundle: 4 MB']);
});

it('prints a thrown error as a failure and runs the next check', () => {
  expect(collectLines([throwingCheck, passingCheck])).toEqual([
    'FAIL Codegen',
    '       Error: No output',
    'ok   Bundle: 4 MB',
  ]);
});
