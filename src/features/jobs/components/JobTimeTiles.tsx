import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Job } from '@/services/api/types';
import { Card, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useHasLargeText, useTheme } from '@/theme';

interface TimeTileProps {
  label: string;
  value: string | null;
  placeholder: string;
}

function TimeTile({ label, value, placeholder }: TimeTileProps) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Card accessible style={tw.style('py-3', !hasLargeText && 'flex-1')}>
      <Text variant="secondary">{label}</Text>
      <Text variant="label" color={value ? 'foreground' : 'muted'}>
        {value ?? placeholder}
      </Text>
    </Card>
  );
}

export function JobTimeTiles({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate, formatDateTime } = useFormat();
  const hasLargeText = useHasLargeText();
  return (
    <View style={tw.style('gap-2', !hasLargeText && 'flex-row')}>
      <TimeTile
        label={t('jobs.fields.agreedTime')}
        value={job.agreedTime && formatDateTime(job.agreedTime)}
        placeholder={t('jobs.detail.notAgreed')}
      />
      <TimeTile
        label={joinDetails(
          t('jobs.fields.deadline'),
          job.season && t(`jobs.seasons.${job.season}`),
        )}
        value={job.deadline && formatDate(job.deadline)}
        placeholder={t('common.none')}
      />
    </View>
  );
}
