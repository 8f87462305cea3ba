import { SHARED_STORAGE_PATH } from '@test/fakes/fakeStorageAccess';

export const DRIVE_UUID = '4A21-9C0E';

/** The canonical paths of the preview's volumes. */
export const VOLUME_PATHS = {
  samplePhone: SHARED_STORAGE_PATH,
  largePhone: '/storage/emulated/10',
  cloud: '/icloud',
  drive: `/storage/${DRIVE_UUID}`,
  /** Holds one child for each directory read from the computer. */
  computer: '/computer',
};
