import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Job } from '@/services/api/types';
import { Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useHasLargeText, useTheme } from '@/theme';

/** In points at the default text size. A date with a year wraps. */
const MAX_WIDTH = 76;

interface JobTimeColumnProps {
  job: Job;
  hasDate: boolean;
}

export function JobTimeColumn({ job, hasDate }: JobTimeColumnProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const { formatShortDate, formatTime } = useFormat();
  const { agreedTime, deadline } = job;
  return (
    <View
      style={
        hasLargeText
          ? tw`w-full flex-row flex-wrap items-baseline gap-x-2`
          : [tw`min-w-[58px]`, { maxWidth: MAX_WIDTH * fontScale }]
      }
    >
      {agreedTime && hasDate && (
        <>
          <Text variant="label">{formatShortDate(agreedTime)}</Text>
          <Text variant="secondary">{formatTime(agreedTime)}</Text>
        </>
      )}
      {agreedTime && !hasDate && (
        <Text variant="label">{formatTime(agreedTime)}</Text>
      )}
      {!agreedTime && deadline && (
        <>
          <Text variant="label">{formatShortDate(deadline)}</Text>
          <Text variant="secondary">{t('jobs.fields.deadline')}</Text>
        </>
      )}
      {!agreedTime && !deadline && (
        <Text variant="secondary">{t('jobs.noTime')}</Text>
      )}
    </View>
  );
}
