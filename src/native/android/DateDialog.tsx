import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '@/services';

const MONDAY = 1;

/** Opens the dialog once: opening it again on a render would discard the user's choice. */
export function DateDialog({ initialDate, onClose }: DatePickerProps) {
  const reportClose = useEffectEvent(onClose);
  const getInitialDate = useEffectEvent(() => initialDate);

  useEffect(() => {
    let isOpen = true;
    const closeWith = (date: Date | null) => {
      if (isOpen) reportClose(date);
    };
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => closeWith(date),
      onDismiss: () => closeWith(null),
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
