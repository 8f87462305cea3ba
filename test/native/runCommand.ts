import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import { PROJECT_DIRECTORY } from './nativeSources';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the standard output. Fails with all output unless the exit status is 0. */
export function runCommand(command: string, args: string[], cwd = PROJECT_DIRECTORY): string {
  const result = spawnSync(command, args, { cwd, env: ENVIRONMENT, encoding: 'utf8' });
  assert.ifError(result.error);
  assert.equal(result.status, 0, `${command} failed:\n${result.stdout}\n${result.stderr}`);
  return result.stdout;
}

/** The directory is removed after the file's tests. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'filespot-check-'));
  after(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
