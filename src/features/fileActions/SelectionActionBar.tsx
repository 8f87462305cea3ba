import { useIsSelecting } from '@/state';
import { AppIcon, AppText, FloatingBar, ModalSheet, SpringPressable, type IconName } from '@/ui';

import { DialogContent } from './components/DialogContent';
import { listSelectedEntries, type FlowContext } from './flows/flowContext';
import { confirmAndRemove } from './flows/removalFlow';
import { exportSelection, shareSelection } from './flows/sharingFlows';
import { transferSelection } from './flows/transferFlow';
import { useFlowRunner } from './useFlowRunner';

interface SelectionAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  flow: (context: FlowContext) => Promise<void>;
  errorMessage: string;
}

const SELECTION_ACTIONS: SelectionAction[] = [
  {
    label: 'Copy to…',
    icon: 'copy-outline',
    flow: (context) => transferSelection(context, 'copy'),
    errorMessage: 'There was a problem with access to that folder',
  },
  {
    label: 'Move to…',
    icon: 'arrow-redo-outline',
    flow: (context) => transferSelection(context, 'move'),
    errorMessage: 'There was a problem with access to that folder',
  },
  {
    label: 'Export CSV',
    icon: 'download-outline',
    flow: exportSelection,
    errorMessage: 'Couldn’t export the CSV file. Try again.',
  },
  {
    label: 'Share',
    icon: 'share-outline',
    flow: shareSelection,
    errorMessage: 'Couldn’t share. Try again.',
  },
  {
    label: 'Trash',
    icon: 'trash-outline',
    isDestructive: true,
    flow: (context) => confirmAndRemove(context, () => listSelectedEntries(context.container)),
    errorMessage: 'Couldn’t reach the trash. Try again.',
  },
];

function BarButton({ action, onPress }: { action: SelectionAction; onPress: () => void }) {
  const color = action.isDestructive ? 'error' : 'foreground';
  return (
    <SpringPressable
      aria-label={action.label}
      onPress={onPress}
      className="min-w-11 shrink grow"
      surfaceClassName="h-[58px] items-center justify-center gap-1 px-1"
    >
      <AppIcon name={action.icon} color={color} />
      <AppText
        size="fine"
        weight="medium"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        // A fixed line height does not shrink with the font, so iOS could find no size that fits.
        style={{ letterSpacing: 0, lineHeight: undefined }}
      >
        {action.label}
      </AppText>
    </SpringPressable>
  );
}

/** Replaces the tab bar during a selection. Its sheet outlives the selection that a move empties. */
export function SelectionActionBar() {
  const isSelecting = useIsSelecting();
  const { dialog, dialogs, runFlow } = useFlowRunner();

  return (
    <>
      {isSelecting && (
        <FloatingBar role="toolbar" aria-label="Selection actions" className="w-full max-w-md px-3">
          {SELECTION_ACTIONS.map((action) => (
            <BarButton
              key={action.label}
              action={action}
              onPress={() => runFlow(action.flow, action.errorMessage)}
            />
          ))}
        </FloatingBar>
      )}
      <ModalSheet
        isOpen={dialog !== null}
        isDismissible={dialog?.type !== 'progress'}
        onClose={() => dialogs.dismissDialog()}
      >
        {dialog && <DialogContent dialog={dialog} dialogs={dialogs} />}
      </ModalSheet>
    </>
  );
}
