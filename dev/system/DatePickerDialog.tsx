import Ionicons from '@expo/vector-icons/Ionicons';
import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  getISODay,
  isSameDay,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';
import { createPortal } from 'react-dom';

import type { DatePickerProps } from '@/services';

const WEEKDAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export function DatePickerDialog({ initialDate, onClose }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [month, setMonth] = useState(startOfMonth(initialDate));

  return createPortal(
    <div className="system-ui system-backdrop">
      <div className="system-dialog" role="dialog" aria-modal aria-label="Select date">
        <h2>{format(selectedDate, 'EEE, d MMM yyyy')}</h2>
        <div className="system-month">
          <span>{format(month, 'MMMM yyyy')}</span>
          <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
            <Ionicons name="chevron-back" size={20} color="currentColor" />
          </button>
          <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
            <Ionicons name="chevron-forward" size={20} color="currentColor" />
          </button>
        </div>
        <div className="system-calendar">
          {WEEKDAY_NAMES.map((name) => (
            <small key={name}>{name}</small>
          ))}
          {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => (
            <button
              key={day.getTime()}
              aria-label={format(day, 'd MMMM yyyy')}
              className={isSameDay(day, selectedDate) ? 'system-filled' : undefined}
              style={{ gridColumn: getISODay(day) }}
              onClick={() => setSelectedDate(day)}
            >
              {day.getDate()}
            </button>
          ))}
        </div>
        <div className="system-dialog-actions">
          <button onClick={() => onClose(null)}>Cancel</button>
          <button onClick={() => onClose(selectedDate)}>OK</button>
        </div>
      </div>
    </div>,
    document.body,
  );
}
