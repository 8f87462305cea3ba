import { createEntry, createIosDevice } from '@test/native/devices';
import { Linking } from 'react-native';

import { createFileLauncher } from './fileLauncher';

jest.spyOn(Linking, 'openURL');

let fileAccess, launcher, entry;

beforeEach(async () => {
  const device = createIosDevice();
  ({ fileAccess } = device);
  launcher = createFileLauncher(fileAccess);
  entry = createEntry(await device.pickRoot('/var/My Docs'), '#1/a.pdf');
  Linking.openURL.mockReset().mockResolvedValue(true);
});

test('openEntry shows a file in Quick Look', async () => {
  expect(await launcher.openEntry(entry)).toBe('launched');
  expect(fileAccess.showPreview).toHaveBeenCalledWith('/var/My Docs/#1/a.pdf');
});

test('openEntry offers other apps for a file that Quick Look cannot show', async () => {
  fileAccess.showPreview.mockResolvedValue(false);
  await launcher.openEntry(entry);
  expect(fileAccess.showOpenInMenu).toHaveBeenCalledWith('/var/My Docs/#1/a.pdf');
});

test('openEntryWithChooser without an app gives noApp', async () => {
  fileAccess.showOpenInMenu.mockResolvedValue(false);
  expect(await launcher.openEntryWithChooser(entry)).toBe('noApp');
});

test("showInFileBrowser opens the parent's escaped path in Files", async () => {
  await launcher.showInFileBrowser(entry);
  expect(Linking.openURL).toHaveBeenCalledWith('shareddocuments:///var/My%20Docs/%231');
});

test('showInFileBrowser without the Files app gives noApp', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  expect(await launcher.showInFileBrowser(entry)).toBe('noApp');
});
