export { createStorage, type Storage } from './createStorage';
export { isCorruptionError, isDiskFullError } from './databaseErrors';
export type { EntryCursor } from './entryPages';
export { createSettingsStore } from './settingsStore';
export type { StoredDirectory } from './syncRepository';
export type { VolumeConfiguration, VolumeRecord } from './volumeRepository';
