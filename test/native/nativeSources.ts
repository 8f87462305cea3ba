import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/file-access');
export const KOTLIN_DIRECTORY = path.join(
  MODULE_DIRECTORY,
  'android/src/main/java/app/filespot/fileaccess',
);
export const SWIFT_DIRECTORY = path.join(MODULE_DIRECTORY, 'ios');

export function readText(...pathSegments: string[]): string {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

/** Paths relative to `directory`, at any depth. */
export function listFiles(directory: string, extension: string): string[] {
  const paths = fs.readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter((filePath) => filePath.endsWith(extension)).sort();
}

/** The first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}
