import { useTranslation } from 'react-i18next';

import type { Job } from '@/services/api/types';
import { Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { toDateString } from '@/shared/utils';

/** Shows a deadline that the time column does not: one on another day than the agreed time. */
export function SeparateDeadline({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { agreedTime, deadline } = job;
  return agreedTime && deadline && toDateString(agreedTime) !== deadline ? (
    <Text variant="secondary">
      {t('jobs.deadlineWithDate', { date: formatDate(deadline) })}
    </Text>
  ) : null;
}
