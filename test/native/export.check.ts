import assert from 'node:assert/strict';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { listFiles, readText } from './nativeSources';
import { createTemporaryDirectory, runCommand } from './runCommand';

const outputDirectory = createTemporaryDirectory();

/** The bundled files, relative to the project, from the bundle's source map. */
function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const [mapName] = listFiles(bundleDirectory, '.map');
  const { sources } = JSON.parse(readText(bundleDirectory, mapName));
  return sources.map((source) => source.replace(/^\//, ''));
}

function listBundledFonts(platform: string): string[] {
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
  const assetMap = JSON.parse(readText(outputDirectory, 'assetmap.json'));
  return fileMetadata[platform].assets
    .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .map((asset) => path.basename(asset.path))
    .map(
      (hash) => Object.values(assetMap).find(({ fileHashes }) => fileHashes.includes(hash)).name,
    );
}

before(() => {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeOptions = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const options = ['--source-maps', '--dump-assetmap', ...bytecodeOptions];
  runCommand('npx', ['expo', 'export', '--output-dir', outputDirectory, ...options]);
});

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    test('it holds the native services and the routes', () => {
      const sources = listBundledSources(platform);
      assert.ok(sources.includes('src/native/nativeServices.ts'));
      assert.ok(sources.includes('app/_layout.tsx'));
    });

    test('it holds nothing from dev/, test/ or bench/, and no test file', () => {
      const pattern = /^(dev|test|bench)\/|\.test\.tsx?$/;
      const unexpectedSources = listBundledSources(platform).filter((file) => pattern.test(file));
      assert.deepEqual(unexpectedSources, []);
    });

    test('its only font is Ionicons, since DM Sans is embedded natively', () => {
      assert.deepEqual(listBundledFonts(platform), ['Ionicons']);
    });
  });
}
