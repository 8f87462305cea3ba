import { useMemo, useRef } from 'react';
import { useStore } from 'zustand';

import { createOperationContext } from '@/operations';
import { useContainer } from '@/state';
import { showToast } from '@/ui';

import { DialogController } from './dialogController';
import type { FlowContext } from './flows/flowContext';

/** `errorMessage` is shown for an error that `flow` itself does not explain. */
export type RunFlow = (flow: (context: FlowContext) => Promise<void>, errorMessage: string) => void;

/** Runs one flow at a time, and gives the dialog that the caller's sheet has to show for it. */
export function useFlowRunner() {
  const container = useContainer();
  const context = useMemo<FlowContext>(() => {
    const operations = createOperationContext(container.services, container.indexManager);
    return { container, operations, dialogs: new DialogController() };
  }, [container]);
  const dialog = useStore(context.dialogs.store, (state) => state.dialog);
  const isRunningRef = useRef(false);

  const runFlow: RunFlow = (flow, errorMessage) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    flow(context)
      .catch(() => showToast({ type: 'error', message: errorMessage }))
      .finally(() => {
        isRunningRef.current = false;
      });
  };

  return { dialog, dialogs: context.dialogs, runFlow };
}
