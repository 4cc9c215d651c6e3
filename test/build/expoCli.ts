import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const EXPO_CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

/** Returns a directory that is deleted after the calling test file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tenki-build-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs Expo CLI without network access. Rejects with its output when it fails. */
export async function runExpo(args: readonly string[], cwd: string): Promise<void> {
  const env = { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1' } as const;
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], { cwd, env });
}
