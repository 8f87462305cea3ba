import { createContext, use, useCallback, type ReactNode } from 'react';

import type { FileEntry } from '@/model/fileEntry';
import { getSortOrder, useContainer, useIndexTask, useSelection } from '@/state';

const NO_ENTRIES: readonly FileEntry[] = [];
const DraggedEntriesContext = createContext(NO_ENTRIES);

/** Lists the selected files once for all rows. A selection too large to share cannot be dragged. */
export function DraggedEntriesProvider({ children }: { children: ReactNode }) {
  const { index, settings, services } = useContainer();
  const { hasDragSource, maxSharedFileCount } = services.capabilities;
  const draggedRows = useSelection(({ selectedRows }) =>
    hasDragSource && selectedRows.count > 0 && selectedRows.count <= maxSharedFileCount
      ? selectedRows
      : null,
  );
  const entries = useIndexTask(
    useCallback(
      function* listDraggedEntries() {
        if (!draggedRows) return NO_ENTRIES;
        const rows = yield* index.listRows(draggedRows, getSortOrder(settings.getState()));
        return rows
          .map((row) => index.getEntry(row))
          .filter((entry) => !entry.isDirectory && !entry.isStale && !entry.isPlaceholder);
      },
      [draggedRows, index, settings],
    ),
  );

  return <DraggedEntriesContext value={entries ?? NO_ENTRIES}>{children}</DraggedEntriesContext>;
}

/** Lets a long press on a selected entry drag the selection out of the app. */
export function EntryDragSource({
  isSelected,
  children,
}: {
  isSelected: boolean;
  children: ReactNode;
}) {
  const { DragSource } = useContainer().services.views;
  const entries = isSelected ? use(DraggedEntriesContext) : NO_ENTRIES;
  return <DragSource entries={entries}>{children}</DragSource>;
}
