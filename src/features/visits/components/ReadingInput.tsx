import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { READING_RULES } from '@/features/workspace';
import type { DraftAnswer } from '@/services/drafts/types';
import { DecimalInput, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { getDecimalErrorMessage, parseDecimal } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useDraftValue } from '../hooks/useDraft';

const MAX_READING_TEXT_LENGTH = 30;

interface ReadingInputProps {
  visitId: string;
  answer: DraftAnswer;
  /** An empty reading is an error only after a blocked close. */
  reportsEmpty: boolean;
  onChange(readingText: string): void;
}

export function ReadingInput({
  visitId,
  answer,
  reportsEmpty,
  onChange,
}: ReadingInputProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDecimal, formatShortDate } = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const lastReading = useDraftValue(
    visitId,
    ({ building }) =>
      building.equipment.find(({ id }) => id === answer.equipmentId)
        ?.lastReadings[answer.itemId],
  );

  function getErrorText(): string | null {
    const { error } = parseDecimal(answer.readingText, READING_RULES);
    if (error === 'empty') {
      return reportsEmpty ? t('visits.checklist.needed') : null;
    }
    // `1 2` is on its way to `1 234`.
    if (error === null || (error === 'invalid' && isFocused)) {
      return null;
    }
    return getDecimalErrorMessage(error, READING_RULES);
  }

  const errorText = getErrorText();
  return (
    <View style={tw`gap-1.5`}>
      <DecimalInput
        label={t('visits.checklist.readingLabel', { item: answer.text })}
        placeholder={t('visits.checklist.readingPlaceholder')}
        rules={READING_RULES}
        unit={answer.unit}
        value={answer.readingText}
        maxLength={MAX_READING_TEXT_LENGTH}
        returnKeyType="done"
        hasError={errorText !== null}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {(errorText !== null || lastReading) && (
        <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
          <Text variant="secondaryStrong" color="danger">
            {errorText}
          </Text>
          {lastReading && (
            <Text variant="secondary">
              {t('visits.checklist.lastReading', {
                reading: formatDecimal(
                  lastReading.reading,
                  lastReading.unit === answer.unit ? null : lastReading.unit,
                ),
                date: formatShortDate(lastReading.readAt),
              })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
