import { createStore } from 'zustand/vanilla';

import { EMPTY_ROW_SET } from '@/engine';
import type { RowSet, SearchIndexReader } from '@/engine/types';

export interface SelectionState {
  /** Selection mode lasts while this is not empty. */
  selectedRows: RowSet;
  toggleRow(row: number): void;
  selectRows(rows: RowSet): void;
  clearSelection(): void;
  dropRemovedRows(): void;
}

export function createSelectionStore(index: SearchIndexReader) {
  return createStore<SelectionState>()((set, get) => ({
    selectedRows: EMPTY_ROW_SET,
    toggleRow: (row) => set({ selectedRows: get().selectedRows.toggleRow(row) }),
    selectRows: (selectedRows) => set({ selectedRows }),
    clearSelection: () => set({ selectedRows: EMPTY_ROW_SET }),

    dropRemovedRows() {
      const { selectedRows } = get();
      if (selectedRows.count === 0) return;
      const visibleRows = index.retainVisibleRows(selectedRows);
      if (visibleRows.count < selectedRows.count) set({ selectedRows: visibleRows });
    },
  }));
}
