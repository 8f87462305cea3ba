import fs from 'node:fs';
import path from 'node:path';

import type { FakePlatform } from '@test/fakes/fakeServices';

import type { PreviewSession } from '../driver/previewSession';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/** One state of one screen. Each file in scenes/ has an array of them as its default export. */
export interface Scene {
  /** Unique; the start of the PNG file's name. */
  name: string;
  platform?: FakePlatform;
  /**
   * The canonical path that is indexed before `arrange` runs, by default the sample phone.
   * Null leaves the app on its welcome screen.
   */
  rootPath?: string | null;
  arrange?: (preview: PreviewSession) => Promise<void>;
}

export async function loadScenes(): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of fs.readdirSync(SCENES_DIRECTORY).sort()) {
    const sceneModule: { default: readonly Scene[] } = await import(
      path.join(SCENES_DIRECTORY, fileName)
    );
    scenes.push(...sceneModule.default);
  }
  return scenes;
}
