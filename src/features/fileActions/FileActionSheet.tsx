import { useState } from 'react';

import type { FileEntry } from '@/model/fileEntry';
import { useContainer, useOverlays } from '@/state';
import { ModalSheet } from '@/ui';

import { DialogContent } from './components/DialogContent';
import { EntryMenu } from './components/EntryMenu';
import { RenamePrompt } from './components/RenamePrompt';
import { StaleEntryMenu } from './components/StaleEntryMenu';
import { useFlowRunner } from './useFlowRunner';

/** The actions on one result. Rename, a confirmation and progress each replace its content. */
export function FileActionSheet() {
  const { overlays } = useContainer();
  const entry = useOverlays((state) => state.actionSheetEntry);
  const { dialog, dialogs, runFlow } = useFlowRunner();
  const [rename, setRename] = useState<{ entry: FileEntry; isEdited: boolean } | null>(null);
  const isRenaming = rename !== null && rename.entry === entry;

  function closeSheet(): void {
    overlays.setState({ actionSheetEntry: null });
    setRename(null);
  }

  function renderContent() {
    if (dialog) return <DialogContent dialog={dialog} dialogs={dialogs} />;
    if (!entry) return null;
    if (entry.isStale)
      return <StaleEntryMenu entry={entry} runFlow={runFlow} onClose={closeSheet} />;
    if (isRenaming) {
      return (
        <RenamePrompt
          entry={entry}
          runFlow={runFlow}
          onEdit={() => setRename({ entry, isEdited: true })}
          onClose={closeSheet}
        />
      );
    }
    return (
      <EntryMenu
        entry={entry}
        runFlow={runFlow}
        onRename={() => setRename({ entry, isEdited: false })}
        onClose={closeSheet}
      />
    );
  }

  return (
    <ModalSheet
      isOpen={entry !== null || dialog !== null}
      // A stray tap on the backdrop must not stop an operation or discard a typed name.
      isDismissible={dialog?.type !== 'progress' && !(isRenaming && rename.isEdited)}
      onClose={() => {
        dialogs.dismissDialog();
        closeSheet();
      }}
    >
      {renderContent()}
    </ModalSheet>
  );
}
