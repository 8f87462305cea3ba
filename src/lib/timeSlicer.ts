import { SLICE_DURATION_MS, type Task } from './task';

/** What a `TimeSlicer` needs of the `AppLifecycle` service. */
interface ForegroundSource {
  isInForeground(): boolean;
  subscribe(listener: () => void): () => void;
}

interface Slice {
  deadline: number;
  /** Resolves when the event loop has turned. */
  end: Promise<void>;
}

/**
 * Shares one time budget among consecutive jobs, since awaiting a settled promise does not let
 * input through. It never pauses in the background, where Android suspends timers.
 */
export class TimeSlicer {
  private slice: Slice | null = null;

  constructor(private readonly appLifecycle: ForegroundSource) {}

  async pauseIfBusy(): Promise<void> {
    if (this.isSliceSpent()) await this.slice?.end;
    if (this.appLifecycle.isInForeground()) this.slice ??= this.startSlice();
  }

  async runTask<Result>(task: Task<Result>): Promise<Result> {
    for (;;) {
      await this.pauseIfBusy();
      do {
        const step = task.next();
        if (step.done) return step.value;
      } while (!this.isSliceSpent());
    }
  }

  private isSliceSpent(): boolean {
    return this.slice !== null && Date.now() >= this.slice.deadline;
  }

  private startSlice(): Slice {
    const end = new Promise<void>((resolve) => {
      const endSlice = () => {
        clearTimeout(timer);
        unsubscribe();
        this.slice = null;
        resolve();
      };
      const timer = setTimeout(endSlice, 0);
      const unsubscribe = this.appLifecycle.subscribe(endSlice);
    });
    return { deadline: Date.now() + SLICE_DURATION_MS, end };
  }
}
