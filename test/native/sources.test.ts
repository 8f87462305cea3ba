import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import fs from 'node:fs';
import path from 'node:path';

import {
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  MODULE_DIRECTORY,
  PROJECT_DIRECTORY,
  readText,
  SWIFT_DIRECTORY,
} from './nativeSources';

const BACKGROUND_TASK_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/expo-background-task');
const WORKER_DIRECTORY = 'android/src/main/java/expo/modules/backgroundtask';
const PACKAGE_BY_NAMESPACE = {
  kotlin: 'expo-modules-core',
  notifications: 'expo-notifications',
  backgroundtask: 'expo-background-task',
};

registerDynamicLanguage({ swift });

/** The parser recovers from an error by skipping text or by inserting an empty token. */
function findSyntaxErrors(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  if (isError) return [`line ${node.range().start.line + 1}: ${node.text()}`];
  return node.children().flatMap(findSyntaxErrors);
}

const findSwiftErrors = (sourceText) => findSyntaxErrors(parse('swift', sourceText).root());

test.each(listFiles(SWIFT_DIRECTORY, '.swift'))('%s has no syntax error', (fileName) => {
  expect(findSwiftErrors(readText(SWIFT_DIRECTORY, fileName))).toEqual([]);
});

test.each(['func run() { let = 1 }', 'func run() { stop(1 }'])(
  'the Swift check finds the error in %j',
  (sourceText) => expect(findSwiftErrors(sourceText)).not.toEqual([]),
);

test('no Kotlin or Swift file logs', () => {
  const files = [...listFiles(MODULE_DIRECTORY, '.kt'), ...listFiles(MODULE_DIRECTORY, '.swift')];
  const logCallPattern = /\b([Ll]og\.\w+|print\w*|NSLog|os_log|Logger)\(/;
  expect(files.filter((file) => logCallPattern.test(readText(MODULE_DIRECTORY, file)))).toEqual([]);
});

const expoImports = listFiles(KOTLIN_DIRECTORY, '.kt').flatMap((file) =>
  findCaptures(readText(KOTLIN_DIRECTORY, file), /^import (expo\.modules\..+)$/gm),
);

test.each([...new Set(expoImports)])('the installed Expo module declares %s', (qualifiedName) => {
  const packageSegments = qualifiedName.split('.');
  const name = packageSegments.pop();
  const directory = path.join(
    PROJECT_DIRECTORY,
    'node_modules',
    PACKAGE_BY_NAMESPACE[packageSegments[2]],
    'android/src/main/java',
    ...packageSegments,
  );
  const sourceText = fs
    .readdirSync(directory)
    .filter((fileName) => /\.(kt|java)$/.test(fileName))
    .map((fileName) => readText(directory, fileName))
    .join('\n');
  expect(sourceText).toMatch(
    new RegExp(`(class |interface |object |inline .*fun .*[ .])${name}\\b`),
  );
});

test('the background worker reads the input key that BootReceiver writes', () => {
  const [key] = findCaptures(readText(KOTLIN_DIRECTORY, 'BootReceiver.kt'), /putString\("(\w+)"/g);
  expect(readText(BACKGROUND_TASK_DIRECTORY, WORKER_DIRECTORY, 'BackgroundTaskWork.kt')).toContain(
    `inputData.getString("${key}")`,
  );
});

test.each([
  [`${WORKER_DIRECTORY}/BackgroundTaskScheduler.kt`, 'NetworkType.NOT_REQUIRED'],
  ['ios/BackgroundTaskScheduler.swift', 'requiresNetworkConnectivity = false'],
])('the patched %s holds %s', (file, text) => {
  expect(readText(BACKGROUND_TASK_DIRECTORY, file)).toContain(text);
});
