import { DEFAULT_SETTINGS } from '@/model/settings';
import { FakeKeyValueStorage } from '@test/fakes/fakeKeyValueStorage';

import { createSettingsStore } from './settingsStore';

test('empty storage gives the defaults', () => {
  expect(createSettingsStore(new FakeKeyValueStorage()).getState()).toEqual(DEFAULT_SETTINGS);
});

test('setState is read back by a new store', () => {
  const storage = new FakeKeyValueStorage();
  const changes = { includeHidden: true, gridIconSize: 160, recentQueries: ['"tax" 🏖'] };
  createSettingsStore(storage).setState(changes);
  expect(createSettingsStore(storage).getState()).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});

test.each([
  ['includeDirectories', '"no"'],
  ['indexExternal', 'null'],
  ['viewMode', '"table"'],
  ['sortField', '{'],
  ['gridIconSize', '47'],
  ['gridIconSize', '161'],
  ['recentQueries', '[1]'],
])('%s stored as %s falls back to its default, and other settings are kept', (name, json) => {
  const storage = new FakeKeyValueStorage();
  createSettingsStore(storage).setState({ welcomeSeen: true });
  storage.setString(`settings.${name}`, json);
  expect(createSettingsStore(storage).getState()).toEqual({
    ...DEFAULT_SETTINGS,
    welcomeSeen: true,
  });
});
