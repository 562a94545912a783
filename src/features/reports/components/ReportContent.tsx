import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MonthReport } from '@/services/api/endpoints/reports.api';
import { Card, ColumnChart, InlineMessage } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { ReportExports } from './ReportExports';
import { ReportFigures } from './ReportFigures';
import { TechnicianBreakdown } from './TechnicianBreakdown';

export function ReportContent({ report }: { report: MonthReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateWith } = useFormat();
  const { trend, waitingActCount } = report;
  return (
    <>
      <ReportFigures report={report} />
      {waitingActCount > 0 && (
        <InlineMessage
          tone="warning"
          message={t('reports.waitingActs', { count: waitingActCount })}
          action={{
            label: t('reports.openApprovals'),
            onPress: () =>
              navigation.dispatch(
                StackActions.popTo('Home', { screen: 'ApprovalsTab' }),
              ),
          }}
        />
      )}
      {trend.some(item => item.doneJobCount > 0) && (
        <Card>
          <ColumnChart
            title={t('reports.trend')}
            columns={trend.map(({ month, doneJobCount }) => ({
              label: formatDateWith(month, { month: 'short' }),
              value: doneJobCount,
              valueLabel: `${doneJobCount}`,
            }))}
          />
        </Card>
      )}
      <ReportExports report={report} />
      <TechnicianBreakdown technicians={report.technicians} />
    </>
  );
}
