import DateTimePicker from '@react-native-community/datetimepicker';
import { max as findLatestDate } from 'date-fns/max';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n';
import { Button, ButtonRow, Sheet } from '@/shared/components';
import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../types';

export function IosDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): JSX.Element {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { tw, colors, scheme } = useTheme();
  // iOS displays minimumDate for an earlier value, without a change event.
  const [selectedValue, setSelectedValue] = useState(() =>
    findLatestDate([value, minimumDate ?? value]),
  );
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled' | null>(
    null,
  );

  // The caller unmounts the picker on either callback, so both wait for the
  // sheet to close.
  function handleClose(): void {
    if (outcome === 'confirmed') {
      onConfirm(selectedValue);
    } else {
      onDismiss();
    }
  }

  return (
    <Sheet
      isOpen={outcome === null}
      onClose={handleClose}
      title={title}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => setOutcome('cancelled')}
          />
          <Button
            label={t('common.done')}
            onPress={() => setOutcome('confirmed')}
          />
        </ButtonRow>
      }
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={minimumDate}
        locale={locale}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={tw`self-center`}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </Sheet>
  );
}
