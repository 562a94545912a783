import { useTranslation } from 'react-i18next';

import type { MonthReport } from '@/services/api/endpoints/reports.api';
import {
  Avatar,
  EmptyState,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/shared/components';
import { joinDetails } from '@/shared/utils';

import { useReportFormat } from '../hooks/useReportFormat';

export function TechnicianBreakdown({
  technicians,
}: Pick<MonthReport, 'technicians'>) {
  const { t } = useTranslation();
  const { formatHours, formatOnTimeShare } = useReportFormat();
  if (technicians.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('reports.technicians.title')} />
      <RowGroup>
        {technicians.map(totals => {
          const share = formatOnTimeShare(totals);
          return (
            <ListRow
              key={totals.technicianId}
              leading={<Avatar name={totals.fullName} />}
              title={totals.fullName}
              subtitle={joinDetails(
                t('reports.technicians.hours', {
                  hours: formatHours(totals.onSiteSeconds),
                }),
                share && t('reports.technicians.onTime', { share }),
              )}
              trailing={
                <Text variant="label">
                  {t('reports.technicians.jobs', {
                    count: totals.doneJobCount,
                  })}
                </Text>
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
