/** The read side of a cancellation. `AbortSignal` is absent from the Hermes command-line VM. */
export interface CancellationToken {
  readonly isCancelled: boolean;
  /** Calls `listener` once on cancellation. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

export class CancellationSource implements CancellationToken {
  isCancelled = false;
  private readonly listeners = new Set<() => void>();

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  cancel(): void {
    this.isCancelled = true;
    this.listeners.forEach((listener) => listener());
    this.listeners.clear();
  }
}
