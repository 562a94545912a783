import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findComparableReading, useMeterFormat } from '@/features/meters';
import { READING_RULES } from '@/features/workspace';
import type { DraftAnswer } from '@/services/drafts/types';
import {
  DecimalInput,
  InlineMessage,
  SwitchRow,
  Text,
} from '@/shared/components';
import { useAnnouncement, useFormat } from '@/shared/hooks';
import { getDecimalErrorMessage, parseDecimal } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useDraftValue } from '../hooks/useDraft';
import { findLastReading } from '../utils/readings';
import { MAX_READING_TEXT_LENGTH } from '../utils/visitSize';

// The first digits of a correct reading would each raise a warning.
const WARNING_DELAY_MS = 700;

interface ReadingInputProps {
  visitId: string;
  answer: DraftAnswer;
  /** An empty reading is an error only after a blocked close. */
  reportsEmpty: boolean;
  onChange(changes: Partial<DraftAnswer>): void;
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
  const { formatRange, formatWarnings } = useMeterFormat();
  const lastReading = useDraftValue(visitId, ({ building }) =>
    findComparableReading(answer, findLastReading(building, answer)),
  );
  const [settledText, setSettledText] = useState(answer.readingText);

  useEffect(() => {
    const timer = setTimeout(
      () => setSettledText(answer.readingText),
      WARNING_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [answer.readingText]);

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
  const rangeText = formatRange(answer);
  const warningText =
    settledText === answer.readingText ? formatWarnings(answer) : '';
  useAnnouncement(warningText);
  const offersReplacement =
    answer.meterReplaced ||
    (warningText !== '' && answer.cumulative && lastReading !== undefined);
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
        onChangeText={readingText => onChange({ readingText })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {errorText !== null && (
        <Text variant="secondaryStrong" color="danger">
          {errorText}
        </Text>
      )}
      {(rangeText !== null || lastReading) && (
        <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
          <Text variant="secondary">{rangeText}</Text>
          {lastReading && (
            <Text variant="secondary">
              {t('visits.checklist.lastReading', {
                reading: formatDecimal(lastReading.reading),
                date: formatShortDate(lastReading.readAt),
              })}
            </Text>
          )}
        </View>
      )}
      <InlineMessage
        tone="warning"
        title={t('meters.checkReading')}
        message={warningText}
      />
      {offersReplacement && (
        <SwitchRow
          label={t('meters.newMeter')}
          hint={t('meters.newMeterHint')}
          value={answer.meterReplaced}
          onChange={meterReplaced => onChange({ meterReplaced })}
        />
      )}
    </View>
  );
}
