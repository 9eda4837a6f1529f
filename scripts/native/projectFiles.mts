import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';
import { parse as parsePlist } from 'plist';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/chalkbeam';

export function resolvePath(relativePath: string): string {
  return path.resolve(PROJECT_ROOT, relativePath);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readPlist(filePath: string): Record<string, unknown> {
  return parsePlist(readText(filePath)) as Record<string, unknown>;
}

/** Returns the first capture group of each match of the global `pattern`. Throws without a match. */
export function findMatches(filePath: string, pattern: RegExp): string[] {
  const values = [...readText(filePath).matchAll(pattern)].map(match => String(match[1]));
  assert(values.length > 0, `${filePath} has no match for ${pattern}`);
  return values;
}

/** Throws an error that names `label` and both values unless they are deeply equal. */
export function assertValue(label: string, actual: unknown, expected: unknown): void {
  const message = `${label} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
  assert(isDeepStrictEqual(actual, expected), message);
}

/** Runs in the project root and returns stdout. A failure throws an error that includes stderr. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, { cwd: PROJECT_ROOT, encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNative(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

/** Leaves out what Git ignores, such as Pods and build output. */
export function listSourceFiles(...directories: string[]): string[] {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', ...directories];
  return runCommand('git', args).trim().split('\n');
}
