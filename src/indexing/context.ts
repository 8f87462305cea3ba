import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/model/settings';
import type { Storage, VolumeRecord } from '@/storage';

import { createIndexRules, type IndexRules } from './indexRules';
import type { IndexStateStore } from './indexState';
import type { IndexWriter } from './indexWriter';
import type { ReportLog } from './reportedPaths';
import type { StatusPublisher } from './statusPublisher';
import type { IndexingServices } from './types';

/** What the parts of one `IndexManager` share. */
export interface IndexingContext {
  services: IndexingServices;
  storage: Storage;
  settings: StoreApi<Settings>;
  state: IndexStateStore;
  writer: IndexWriter;
  publisher: StatusPublisher;
  reportLog: ReportLog;
}

export function getIndexRules(context: IndexingContext, volume: VolumeRecord): IndexRules {
  const { configuration } = context.state.getState();
  return createIndexRules(volume, configuration, context.settings.getState());
}
