import { createStore } from 'zustand/vanilla';

import type { FileEntry } from '@/model/fileEntry';

/** Where one feature asks for something that another shows. */
export interface OverlayState {
  /** The entry whose action sheet is open. */
  actionSheetEntry: FileEntry | null;
  isSaveSheetOpen: boolean;
  /** True from a tap on the ongoing notification until the query field has taken the focus. */
  isQueryFocusRequested: boolean;
  /** An unexpected error outside rendering. The crash screen shows while it is set. */
  crash: { error: unknown } | null;
}

export function createOverlayStore() {
  return createStore<OverlayState>()(() => ({
    actionSheetEntry: null,
    isSaveSheetOpen: false,
    isQueryFocusRequested: false,
    crash: null,
  }));
}
