import type { IndexingServices } from './types';

const SYNC_INTERVAL_MS = 5 * 60 * 1000;

interface TriggerListeners {
  /** The app came to the foreground, or a volume was mounted or unmounted. */
  onDeviceChange: () => void;
  onInterval: () => void;
  onBackground: () => void;
}

/** Returns the function that ends the subscriptions and the timer. */
export function subscribeToSyncTriggers(
  { appLifecycle, externalVolumes }: Pick<IndexingServices, 'appLifecycle' | 'externalVolumes'>,
  { onDeviceChange, onInterval, onBackground }: TriggerListeners,
): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function setTimerRunning(isRunning: boolean): void {
    if (timer !== undefined) clearInterval(timer);
    timer = isRunning ? setInterval(onInterval, SYNC_INTERVAL_MS) : undefined;
  }

  setTimerRunning(appLifecycle.isInForeground());
  const unsubscribeFromMounts = externalVolumes.subscribe(onDeviceChange);
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isInForeground) => {
    setTimerRunning(isInForeground);
    if (isInForeground) onDeviceChange();
    else onBackground();
  });
  return () => {
    setTimerRunning(false);
    unsubscribeFromMounts();
    unsubscribeFromLifecycle();
  };
}
