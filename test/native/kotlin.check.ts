import path from 'node:path';
import { test } from 'node:test';

import { KOTLIN_DIRECTORY } from './nativeSources';
import { createTemporaryDirectory, runCommand } from './runCommand';

const jarPath = path.join(createTemporaryDirectory(), 'tests.jar');

test('all Kotlin passes ktlint', () => {
  runCommand('ktlint', ['modules/file-access/android/src/**/*.kt', 'test/native/kotlin/*.kt']);
});

test('the JDK-only Kotlin compiles and passes its tests on real files', (context) => {
  const sources = [path.join(KOTLIN_DIRECTORY, 'core'), path.join(__dirname, 'kotlin')];
  // Android 8, the minimum, has the class library of Java 8.
  runCommand('kotlinc', [...sources, '-Xjdk-release=1.8', '-include-runtime', '-d', jarPath]);
  const output = runCommand('java', ['-cp', jarPath, 'TestRunnerKt']);
  for (const line of output.trim().split('\n')) context.diagnostic(line);
});
