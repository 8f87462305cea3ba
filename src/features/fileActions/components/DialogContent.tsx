import type { Dialog, DialogController } from '../dialogController';
import { FailurePrompt } from './FailurePrompt';
import { ProgressPrompt } from './ProgressPrompt';
import { RemovalPrompt } from './RemovalPrompt';

export function DialogContent({ dialog, dialogs }: { dialog: Dialog; dialogs: DialogController }) {
  const dismissDialog = () => dialogs.dismissDialog();
  switch (dialog.type) {
    case 'progress':
      return <ProgressPrompt title={dialog.title} store={dialogs.store} onCancel={dismissDialog} />;
    case 'removal':
      return (
        <RemovalPrompt
          question={dialog.question}
          onConfirm={dialog.onConfirm}
          onCancel={dismissDialog}
        />
      );
    case 'failures':
      return <FailurePrompt report={dialog.report} onClose={dismissDialog} />;
  }
}
