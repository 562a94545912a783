import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type SyntheticEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '@/services/device/types';

const DATE_FORMAT = 'yyyy-MM-dd';

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [date, setDate] = useState(format(value, DATE_FORMAT));
  const [time, setTime] = useState(format(value, 'HH:mm'));

  function confirmValue(event: SyntheticEvent): void {
    event.preventDefault();
    onConfirm(parseISO(`${date}T${time}`));
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div className="picker-backdrop" onClick={onDismiss} />
      <form
        className="picker"
        aria-label="Date and time picker"
        onSubmit={confirmValue}
      >
        <h2>{title}</h2>
        <div className="picker-row">
          {mode !== 'time' && (
            <label>
              Date
              <input
                type="date"
                required
                min={minimumDate && format(minimumDate, DATE_FORMAT)}
                max="9999-12-31"
                value={date}
                onChange={event => setDate(event.target.value)}
              />
            </label>
          )}
          {mode !== 'date' && (
            <label>
              Time
              <input
                type="time"
                required
                value={time}
                onChange={event => setTime(event.target.value)}
              />
            </label>
          )}
        </div>
        <div className="picker-row">
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit">Done</button>
        </div>
      </form>
    </Modal>
  );
}
