import { getBaseName } from '@/lib/path';
import { getFileKind } from '@/model/fileKind';
import type { FileSource, Services } from '@/services';
import { FakeClock } from '@test/fakes/fakeClock';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { FaultInjectingDatabaseProvider } from '@test/fakes/faultInjectingDatabaseProvider';

import type { LaunchOptions } from '../launchOptions';
import { isInsideFrame } from '../shell/frame';
import { DatePickerDialog } from '../system/DatePickerDialog';
import { showDirectoryPicker } from '../system/DirectoryPickerScreen';
import { createDragSource } from '../system/createDragSource';
import { browserKeyValueStorage, createBrowserDatabaseProvider } from './browserPersistence';
import { createDeviceStore, type DeviceState, type DeviceStore } from './deviceState';
import { simulateFullIndex } from './fullIndex';
import { createLoggingHandoff, HandoffLog } from './handoffLog';
import { PreviewFileSource } from './previewFileSource';
import { PreviewStorage } from './previewStorage';
import { createPromptedAccess } from './promptedAccess';
import { VOLUME_PATHS } from './volumePaths';

const MIN_TABLET_WIDTH = 600;
const SLOW_LISTING_DELAY_MS = 400;
const SLOW_COPY_DELAY_MS = 600;
const WRITE_METHODS: readonly (keyof FileSource)[] = [
  'createDirectory',
  'copyFile',
  'moveEntry',
  'renameEntry',
  'removeEntry',
  'downloadFile',
  'trashEntries',
];

export interface PreviewDevice {
  /** What the app receives. */
  services: Services;
  fakes: FakeServices;
  store: DeviceStore;
  storage: PreviewStorage;
  log: HandoffLog;
}

/** Android's trash takes only media. */
function isMediaPath(path: string): boolean {
  return ['image', 'video', 'audio'].includes(getFileKind(getBaseName(path), false));
}

function applyDeviceState(
  state: DeviceState,
  { fileSource: { disk, faults }, fileLauncher }: FakeServices,
  databases: FaultInjectingDatabaseProvider,
): void {
  faults.listingDelayMs = state.isDiskSlow ? SLOW_LISTING_DELAY_MS : 0;
  faults.copyDelayMs = state.isDiskSlow ? SLOW_COPY_DELAY_MS : 0;
  databases.isDiskFull = state.isDiskFull;
  for (const volume of disk.volumes) volume.freeByteCount = state.isDiskFull ? 0 : Infinity;
  fileLauncher.shellOutcome = state.hasShellApp ? 'launched' : 'noApp';
  if (disk.getVolume(VOLUME_PATHS.drive).isMounted !== state.isDriveConnected) {
    disk.setVolumeMounted(VOLUME_PATHS.drive, state.isDriveConnected);
  }
}

export async function createPreviewDevice(options: LaunchOptions): Promise<PreviewDevice> {
  const now = options.now === undefined ? undefined : Date.parse(options.now);
  const clock = new FakeClock(now);
  const store = createDeviceStore();
  const isFirstLaunch = store.getState().createdAt === null;
  const createdAt = store.getState().createdAt ?? clock.getTime();
  const platform = options.os ?? store.getState().platform;

  const fileSource = new PreviewFileSource(clock, store);
  const storage = new PreviewStorage(fileSource.disk, createdAt);
  const databases = new FaultInjectingDatabaseProvider(await createBrowserDatabaseProvider());
  if (isFirstLaunch) {
    await databases.deleteDatabase('user.db');
    await databases.deleteDatabase('index.db');
    await storage.snapshots.deleteSnapshots();
  }
  store.setState({ createdAt, platform });
  await storage.loadVolumes();

  // The frame takes its stored size only once the control panel is mounted.
  const isTablet = isInsideFrame()
    ? store.getState().formFactor === 'tablet'
    : window.innerWidth >= MIN_TABLET_WIDTH;
  const capabilities = { hasDragSource: isTablet };
  const fakes = createFakeServices({ platform, capabilities, now, fileSource });
  fakes.directoryPicker.choosePath = (initialRoot) =>
    showDirectoryPicker({ storage, platform, initialPath: initialRoot?.canonicalPath });
  if (platform === 'android') fileSource.trash.supportsPath = isMediaPath;
  fileSource.faults.interceptCalls(({ method, paths }) => {
    if (WRITE_METHODS.includes(method))
      paths.forEach((path) => storage.snapshots.scheduleSave(path));
  });
  applyDeviceState(store.getState(), fakes, databases);
  store.subscribe((state) => applyDeviceState(state, fakes, databases));

  const log = new HandoffLog();
  const services: Services = {
    ...fakes,
    ...createLoggingHandoff(fakes, log),
    ...createPromptedAccess(fakes, store, log),
    createId: () => crypto.randomUUID(),
    databases: store.getState().isIndexFull ? simulateFullIndex(databases) : databases,
    keyValueStorage: browserKeyValueStorage,
    thumbnails: storage,
    views: { DatePicker: DatePickerDialog, DragSource: createDragSource(log) },
  };
  return { services, fakes, store, storage, log };
}
