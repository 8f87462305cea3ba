import { useEffect } from 'react';

import type { FileEntry } from '@/model/fileEntry';
import type { DatePickerProps, DragSourceProps, PlatformViews } from '@/services';

interface FakeViews extends PlatformViews {
  /** The props of the date picker while it is mounted. A test answers through `onClose`. */
  openDatePicker: DatePickerProps | null;
  /** For each mounted drag source that has entries, what a long press would drag. */
  getDraggableEntries(): (readonly FileEntry[])[];
}

/** Views that draw nothing of their own and expose their props. */
export function createFakeViews(): FakeViews {
  const dragSources = new Set<DragSourceProps>();

  function DatePicker(props: DatePickerProps) {
    useEffect(() => {
      views.openDatePicker = props;
      return () => {
        views.openDatePicker = null;
      };
    }, [props]);
    return null;
  }

  function DragSource(props: DragSourceProps) {
    useEffect(() => {
      dragSources.add(props);
      return () => {
        dragSources.delete(props);
      };
    }, [props]);
    return props.children;
  }

  const views: FakeViews = {
    DatePicker,
    DragSource,
    openDatePicker: null,
    getDraggableEntries: () =>
      Array.from(dragSources, ({ entries }) => entries).filter((entries) => entries.length > 0),
  };
  return views;
}
