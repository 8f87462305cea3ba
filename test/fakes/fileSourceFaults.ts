import { FileSourceError, type FileSourceErrorCode } from '@/model/fileSourceError';
import type { DirectoryListing, FileSource } from '@/services';

export interface FileSourceCall {
  /** Counts from 1, since construction or the last `clearFaults`. */
  number: number;
  method: keyof FileSource;
  /** The canonical paths of the arguments, the source before the target. */
  paths: readonly string[];
}

/** A call number, a method name or a predicate. */
type CallMatcher = number | keyof FileSource | ((call: FileSourceCall) => boolean);

type CallInterceptor = (call: FileSourceCall) => void | Promise<void>;

function matchesCall(matcher: CallMatcher, call: FileSourceCall): boolean {
  if (typeof matcher === 'function') return matcher(call);
  return matcher === call.number || matcher === call.method;
}

/** The call log of an `InMemoryFileSource`, and the faults to inject into its calls. */
export class FileSourceFaults {
  calls: FileSourceCall[] = [];
  /** Per directory listed. */
  listingDelayMs = 0;
  /** Per file copied, while the partial file exists. */
  copyDelayMs = 0;
  private readonly listingStatuses = new Map<string, DirectoryListing['status']>();
  private interceptors: CallInterceptor[] = [];
  private faults: { matcher: CallMatcher; code: FileSourceErrorCode | null }[] = [];

  /** A `partial` listing holds the first half of the children. `complete` removes the fault. */
  setListingStatus(directoryPath: string, status: DirectoryListing['status']): void {
    this.listingStatuses.set(directoryPath, status);
  }

  getListingStatus(directoryPath: string): DirectoryListing['status'] {
    return this.listingStatuses.get(directoryPath) ?? 'complete';
  }

  /** Matching calls reject and change nothing, except that `copyFile` leaves a partial file. */
  failCalls(matcher: CallMatcher, code: FileSourceErrorCode = 'ioError'): void {
    this.faults.push({ matcher, code });
  }

  /** Matching calls never settle, as in a killed process. `copyFile` leaves a partial file. */
  hangCalls(matcher: CallMatcher): void {
    this.faults.push({ matcher, code: null });
  }

  /** Awaits `interceptor` at the start of each call: it can change the disk or hold the call. */
  interceptCalls(interceptor: CallInterceptor): void {
    this.interceptors.push(interceptor);
  }

  /** Removes every fault, delay and interceptor, and empties the call log. */
  clearFaults(): void {
    this.calls = [];
    this.listingDelayMs = 0;
    this.copyDelayMs = 0;
    this.listingStatuses.clear();
    this.interceptors = [];
    this.faults = [];
  }

  async recordCall(method: keyof FileSource, paths: readonly string[]): Promise<FileSourceCall> {
    const call = { number: this.calls.length + 1, method, paths };
    this.calls.push(call);
    for (const interceptor of this.interceptors) await interceptor(call);
    return call;
  }

  injectFault(call: FileSourceCall): Promise<void> {
    const fault = this.faults.find(({ matcher }) => matchesCall(matcher, call));
    if (!fault) return Promise.resolve();
    if (fault.code === null) return new Promise(() => undefined);
    const message = `Injected fault in call ${call.number} (${call.method})`;
    return Promise.reject(new FileSourceError(fault.code, message));
  }
}
