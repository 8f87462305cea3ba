import { format } from 'date-fns';
import { useEffect, useState } from 'react';

import type { Clock } from '@/services';

const CLOCK_INTERVAL_MS = 10_000;
const WIFI_ICON = '<path d="M8 13 0 4a11.5 11.5 0 0 1 16 0z"/>';
const SIGNAL_ICON = '<path d="M19 13 31 1v12z"/>';
const BATTERY_ICON =
  '<rect x="37" y="1.5" width="20" height="11" rx="3.5"/><path d="M58 5q3 2 0 4z"/>';

/** The bars are masks over a filter of what lies behind them, which gives them their color. */
function createMaskStyle(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 60 14">${shapes}</svg>`;
  return { maskImage: `url(data:image/svg+xml;base64,${btoa(svg)})` };
}

/** The status bar and the gesture bar. While they are mounted, system.css sets their insets. */
export function SystemBars({ clock }: { clock: Clock }) {
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const timeText = `<text y="12" style="font: 600 14px sans-serif">${format(time, 'HH:mm')}</text>`;
  return (
    <div aria-hidden className="system-bars">
      <div className="system-time" style={createMaskStyle(timeText)} />
      <div
        className="system-status-icons"
        style={createMaskStyle(WIFI_ICON + SIGNAL_ICON + BATTERY_ICON)}
      />
      <div className="system-gesture-bar" />
    </div>
  );
}
