import type { ComponentType, ReactNode } from 'react';

import type { FileEntry } from '@/model/fileEntry';

export interface DatePickerProps {
  initialDate: Date;
  /** Receives null when the user cancels. */
  onClose: (date: Date | null) => void;
}

export interface DragSourceProps {
  /** A long press drags these files out of the app. With none, the view ignores touches. */
  entries: readonly FileEntry[];
  children: ReactNode;
}

export interface PlatformViews {
  /** Presents itself modally while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  DragSource: ComponentType<DragSourceProps>;
}

export interface Thumbnails {
  /** A URI that expo-image can load, or null where the entry shows its kind's icon. */
  getThumbnailUri(entry: FileEntry): string | null;
}
