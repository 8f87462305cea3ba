import type { DragEvent } from 'react';

import type { DragSourceProps } from '@/services';

import type { HandoffLog } from '../device/handoffLog';

/** The browser's own drag stands in for the phone's, and `log` shows what it carries. */
export function createDragSource(log: HandoffLog) {
  return function DragSource({ entries, children }: DragSourceProps) {
    function startDrag(event: DragEvent): void {
      if (entries.length === 0) return;
      event.dataTransfer.setData('text/plain', entries.map((entry) => entry.path).join('\n'));
      log.addEntries('Drag out', entries);
    }

    return (
      <div className="system-drag-source" draggable={entries.length > 0} onDragStart={startDrag}>
        {children}
      </div>
    );
  };
}
