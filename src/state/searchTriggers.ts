import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { AppStores } from './appStores';
import type { Clock, Services } from '@/services';

/** Keeps results and selection in step with everything but the query text. Returns the undo. */
export function connectSearchTriggers(
  { search, selection, settings, indexStatus }: AppStores,
  { appLifecycle, clock }: Services,
): () => void {
  const { refreshDates, refreshResults, restartSearch, cancelSearch } = search.getState();
  let cancelMidnightTimer = repeatAtMidnight(clock, refreshDates);

  const unsubscribeFunctions = [
    indexStatus.subscribe((status, previous) => {
      if (status.changeCount === previous.changeCount) return;
      refreshResults();
      selection.getState().dropRemovedRows();
    }),
    settings.subscribe(({ sortField, sortDirection }, previous) => {
      if (sortField !== previous.sortField || sortDirection !== previous.sortDirection) {
        restartSearch();
      }
    }),
    search.subscribe(({ query }, previous) => {
      if (query !== previous.query) selection.getState().clearSelection();
    }),
    appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) return;
      refreshDates();
      // Timers stop while the app is suspended, and the time zone may have changed.
      cancelMidnightTimer();
      cancelMidnightTimer = repeatAtMidnight(clock, refreshDates);
    }),
  ];

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    cancelMidnightTimer();
    cancelSearch();
  };
}

function repeatAtMidnight(clock: Clock, callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleNextCall(): void {
    const now = clock.getTime();
    timer = setTimeout(
      () => {
        callback();
        scheduleNextCall();
      },
      startOfDay(addDays(now, 1)).getTime() - now,
    );
  }

  scheduleNextCall();
  return () => clearTimeout(timer);
}
