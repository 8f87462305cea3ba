import Ionicons from '@expo/vector-icons/Ionicons';
import { format } from 'date-fns';
import { useEffect, useState } from 'react';

import type { Clock } from '@/services';

const CLOCK_INTERVAL_MS = 10_000;
const STATUS_ICONS = ['wifi', 'cellular', 'battery-full'] as const;

/** The status bar and the gesture bar. While they are mounted, system.css sets their insets. */
export function SystemBars({ clock }: { clock: Clock }) {
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <div aria-hidden className="system-bars">
      <div className="system-status-bar">
        <time>{format(time, 'HH:mm')}</time>
        {STATUS_ICONS.map((name) => (
          <Ionicons key={name} name={name} size={15} color="currentColor" />
        ))}
      </div>
      <div className="system-gesture-bar" />
    </div>
  );
}
