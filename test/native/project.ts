import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;

export const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';

export function resolveProjectPath(relativePath: string) {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function readProjectJson(relativePath: string) {
  return JSON.parse(readProjectFile(relativePath));
}

/** Resolves to the standard output, and rejects when the exit code is not 0. */
export async function runCommand(executable: string, args: string[]) {
  const options = { cwd: resolveProjectPath('.'), maxBuffer: 64 * 1024 * 1024 };
  return (await promisify(execFile)(executable, args, options)).stdout;
}
