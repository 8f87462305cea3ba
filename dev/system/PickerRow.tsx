import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

interface PickerRowProps {
  icon: ComponentProps<typeof Ionicons>['name'];
  title: string;
  detail: string;
  /** Without it, the row is disabled. */
  onClick?: () => void;
}

export function PickerRow({ icon, title, detail, onClick }: PickerRowProps) {
  return (
    <button className="system-row" disabled={!onClick} onClick={onClick}>
      <span aria-hidden className="system-row-icon">
        <Ionicons name={icon} size={22} color="currentColor" />
      </span>
      <span className="system-row-text">
        <span>{title}</span>
        <small>{detail}</small>
      </span>
    </button>
  );
}
