import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { max as findLatestDate } from 'date-fns/max';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../types';
import { localeService } from './localeService';

interface Dialog {
  mode: 'date' | 'time';
  value: Date;
}

/** Android has no combined dialog, so "datetime" opens two in sequence. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const [dialog, setDialog] = useState<Dialog>({
    mode: mode === 'time' ? 'time' : 'date',
    value,
  });

  // Effect events read the latest props without reopening the dialog.
  const getMinimumDate = useEffectEvent(() => minimumDate);
  const handleResult = useEffectEvent((selectedValue: Date | null) => {
    if (!selectedValue) {
      onDismiss();
    } else if (mode === 'datetime' && dialog.mode === 'date') {
      setDialog({ mode: 'time', value: selectedValue });
    } else {
      // The time dialog ignores minimumDate.
      onConfirm(findLatestDate([selectedValue, minimumDate ?? selectedValue]));
    }
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(selectedValue: Date | null): void {
      if (isOpen) {
        isOpen = false;
        handleResult(selectedValue);
      }
    }

    DateTimePickerAndroid.open({
      ...dialog,
      minimumDate: getMinimumDate(),
      is24Hour: localeService.uses24HourClock(),
      onValueChange: (_event, selectedValue) => handleClose(selectedValue),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(dialog.mode);
      }
    };
  }, [dialog]);

  return null;
}
