import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { RootDirectory } from '@/model/fileLocation';
import type { FakePlatform } from '@test/fakes/fakeServices';

export interface DeviceState {
  /** Sample dates are relative to this time. Null until the first launch. */
  createdAt: number | null;
  platform: FakePlatform;
  formFactor: 'phone' | 'tablet';
  colorScheme: 'system' | 'light' | 'dark';
  isDriveConnected: boolean;
  isDiskSlow: boolean;
  isDiskFull: boolean;
  /** Takes effect at the next launch, since the app counts its entries once. */
  isIndexFull: boolean;
  hasShellApp: boolean;
  isNotificationVisible: boolean;
  /** By `root.uri`. */
  grants: Record<string, { root: RootDirectory; isRevoked: boolean }>;
}

const INITIAL_STATE: DeviceState = {
  createdAt: null,
  platform: 'android',
  formFactor: 'phone',
  colorScheme: 'system',
  isDriveConnected: false,
  isDiskSlow: false,
  isDiskFull: false,
  isIndexFull: false,
  hasShellApp: false,
  isNotificationVisible: false,
  grants: {},
};

/** What the device, as opposed to the app, remembers across a reload. */
export function createDeviceStore() {
  return createStore(persist(() => INITIAL_STATE, { name: 'preview-device' }));
}

export type DeviceStore = ReturnType<typeof createDeviceStore>;
