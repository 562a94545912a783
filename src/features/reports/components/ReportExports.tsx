import { useTranslation } from 'react-i18next';

import {
  createActArchiveRequest,
  createWorkbookRequest,
  type MonthReport,
} from '@/services/api/endpoints/reports.api';
import { ListRow, RowGroup, SectionHeader } from '@/shared/components';

import { useReportFormat } from '../hooks/useReportFormat';
import { ExportRow } from './ExportRow';

export function ReportExports({ report }: { report: MonthReport }) {
  const { t } = useTranslation();
  const { formatMonth, formatSize } = useReportFormat();
  const nameValues = { month: formatMonth(report.month) };
  const actsRow = {
    icon: 'folder-zip-outline',
    title: t('reports.exports.acts'),
  } as const;
  return (
    <>
      <SectionHeader title={t('common.share')} />
      <RowGroup>
        <ExportRow
          icon="file-table-outline"
          tone="success"
          title={t('reports.exports.workbook')}
          subtitle={t('reports.exports.workbookDetails')}
          download={{
            ...createWorkbookRequest(report.month),
            name: `${t('reports.exports.workbookName', nameValues)}.xlsx`,
          }}
        />
        {report.approvedActCount > 0 ? (
          <ExportRow
            {...actsRow}
            tone="primary"
            subtitle={t('reports.exports.actsDetails', {
              count: report.approvedActCount,
              size: formatSize(report.approvedActBytes),
            })}
            download={{
              ...createActArchiveRequest(report.month),
              name: `${t('reports.exports.actsName', nameValues)}.zip`,
            }}
            expectedByteCount={report.approvedActBytes}
          />
        ) : (
          <ListRow
            {...actsRow}
            tone="neutral"
            subtitle={t('reports.exports.noActs')}
          />
        )}
      </RowGroup>
    </>
  );
}
