import { createStore } from 'zustand/vanilla';

import { CancellationSource } from '@/lib/cancellation';
import type { BatchControl, BatchProgress, EntryFailure, RemovalPlan } from '@/operations';

/** Work that ends sooner than this never shows its progress, which would only flicker. */
const PROGRESS_DELAY_MS = 300;

export interface RemovalQuestion {
  plan: RemovalPlan;
  /** True when the user confirmed the trash for these entries, and it did not take them. */
  isTrashRefused: boolean;
}

export interface FailureReport {
  title: string;
  note?: string;
  failures: readonly EntryFailure[];
}

export type Dialog =
  | { type: 'progress'; title: string }
  | { type: 'removal'; question: RemovalQuestion; onConfirm: () => void }
  | { type: 'failures'; report: FailureReport };

interface DialogState {
  dialog: Dialog | null;
  /** Apart from `dialog`, so that each step renders the progress bar and not the whole sheet. */
  progress: BatchProgress | null;
  isCancelling: boolean;
}

/** Lets a flow read from top to bottom: it awaits each dialog that one sheet shows for it. */
export class DialogController {
  readonly store = createStore<DialogState>()(() => ({
    dialog: null,
    progress: null,
    isCancelling: false,
  }));
  private onDismiss: (() => void) | null = null;

  async runWithProgress<Result>(
    title: string,
    operation: (control: BatchControl) => Promise<Result>,
  ): Promise<Result> {
    const cancellation = new CancellationSource();
    this.store.setState({ progress: null, isCancelling: false });
    this.onDismiss = () => {
      this.store.setState({ isCancelling: true });
      cancellation.cancel();
    };
    const timer = setTimeout(() => this.showDialog({ type: 'progress', title }), PROGRESS_DELAY_MS);
    try {
      const onProgress = (progress: BatchProgress) => this.store.setState({ progress });
      return await operation({ cancellation, onProgress });
    } finally {
      clearTimeout(timer);
      this.closeDialog();
    }
  }

  async confirmRemoval(question: RemovalQuestion): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolve) => {
      this.onDismiss = () => resolve(false);
      this.showDialog({ type: 'removal', question, onConfirm: () => resolve(true) });
    });
    this.closeDialog();
    return isConfirmed;
  }

  /** Does nothing while a later flow uses the sheet. */
  showFailures(report: FailureReport): void {
    if (this.onDismiss !== null) return;
    this.onDismiss = () => this.closeDialog();
    this.showDialog({ type: 'failures', report });
  }

  /** Cancels the running operation, declines the question or closes the report. */
  dismissDialog(): void {
    this.onDismiss?.();
  }

  private showDialog(dialog: Dialog): void {
    this.store.setState({ dialog });
  }

  private closeDialog(): void {
    this.onDismiss = null;
    this.store.setState({ dialog: null });
  }
}
