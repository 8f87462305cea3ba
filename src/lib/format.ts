import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

const UNKNOWN_VALUE = '—';
const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** `12480` → `12,480`. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `(1, 'file')` → `1 file`; `(2, 'file')` → `2 files`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Units go by 1024, with one decimal below 10. Null is shown as a dash. */
export function formatSize(byteCount: number | null): string {
  if (byteCount === null) return UNKNOWN_VALUE;
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1024;
    unitIndex++;
  }
  const roundedValue = value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
  return `${roundedValue} ${SIZE_UNITS[unitIndex]}`;
}

/** `12 Mar 2025`. The unknown time 0 is shown as a dash. */
export function formatDate(time: number): string {
  return time === 0 ? UNKNOWN_VALUE : format(time, 'd MMM yyyy');
}

/** `12 Mar 2025, 14:32`. The unknown time 0 is shown as a dash. */
export function formatDateTime(time: number): string {
  return time === 0 ? UNKNOWN_VALUE : format(time, 'd MMM yyyy, HH:mm');
}

/** `14:32` on the day of `now`, and `12 Mar 2025` on any other. */
export function formatTimeOrDate(time: number, now: number): string {
  return isSameDay(time, now) ? format(time, 'HH:mm') : formatDate(time);
}
