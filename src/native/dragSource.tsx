import type { ComponentType } from 'react';

import type { FileEntry } from '@/model/fileEntry';
import type { DragSourceProps } from '@/services';

import type { DragSourceViewProps } from '../../modules/file-access/FileAccessModule';
import type { PlatformServices } from './platformServices';

type DraggedFiles = Omit<DragSourceViewProps, 'children'>;

export function createDragSource(
  DragSourceView: ComponentType<DragSourceViewProps>,
  { getAddress, getMimeType }: Pick<PlatformServices, 'getAddress' | 'getMimeType'>,
): ComponentType<DragSourceProps> {
  // Every selected row passes the same array, and each of its entries costs a native call.
  const filesByEntries = new WeakMap<readonly FileEntry[], DraggedFiles>();

  function getDraggedFiles(entries: readonly FileEntry[]): DraggedFiles {
    const files = filesByEntries.get(entries) ?? {
      addresses: entries.map(getAddress).filter((address) => address !== null),
      mimeTypes: getMimeType && entries.map((entry) => getMimeType(entry.name)),
    };
    filesByEntries.set(entries, files);
    return files;
  }

  return function DragSource({ entries, children }) {
    return <DragSourceView {...getDraggedFiles(entries)}>{children}</DragSourceView>;
  };
}
