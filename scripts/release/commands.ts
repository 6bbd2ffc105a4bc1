import { spawnSync } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';

import { PROJECT_ROOT } from '../projectFiles';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const REPORTED_OUTPUT_LENGTH = 3000;

/** Runs `executable` in the project root and returns its stdout. Throws when it fails. */
export function runCommand(executable: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(executable, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const output = stripVTControlCharacters(stderr || stdout).slice(
      -REPORTED_OUTPUT_LENGTH,
    );
    throw new Error(
      `${executable} ${args.join(' ')} exited with status ${status}\n${output}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}
