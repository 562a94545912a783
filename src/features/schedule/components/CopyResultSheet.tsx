import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/services/api/types';
import { Button, ListRow, RowGroup, Sheet } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import type { WeekCopy } from '../hooks/useCopyWeek';
import { useUserName } from '../hooks/useSchedules';

/** Shows one row for each person and reason. */
function SkippedShifts({ skipped }: { skipped: Schemas['SkippedShift'][] }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const getUserName = useUserName();
  const groups = new Map<
    string,
    Schemas['SkippedShift'] & { dates: string[] }
  >();
  for (const shift of skipped) {
    const key = shift.userId + shift.reason;
    groups.set(key, {
      ...shift,
      dates: [...(groups.get(key)?.dates ?? []), shift.date],
    });
  }
  return (
    <RowGroup>
      {[...groups].map(([key, { userId, reason, dates }]) => (
        <ListRow
          key={key}
          title={getUserName(userId)}
          subtitle={joinDetails(
            t(`schedule.skipReasons.${reason}`),
            dates.map(formatShortDate).join(', '),
          )}
        />
      ))}
    </RowGroup>
  );
}

export function CopyResultSheet({ result, resultSheet }: WeekCopy) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={resultSheet.isOpen}
      onClose={resultSheet.close}
      title={t('schedule.copy.copied', { count: result.createdCount })}
      subtitle={t('schedule.copy.skipped', { count: result.skipped.length })}
      footer={<Button label={t('common.done')} onPress={resultSheet.close} />}
    >
      <SkippedShifts skipped={result.skipped} />
    </Sheet>
  );
}
