import { readData, type ApiClient } from '../client';
import type { Schemas } from '../types';

export type MonthReport = Schemas['MonthReport'];
export type WorkTotals = Pick<MonthReport, 'doneJobCount' | 'onTimeJobCount'>;

/** Here and below, `month` is its first day, such as `2027-03-01`. */
export function fetchMonthReport(
  api: ApiClient,
  month: string,
): Promise<MonthReport> {
  return readData(
    api.GET('/reports/summary', { params: { query: { month } } }),
  );
}

export function createWorkbookRequest(month: string) {
  return {
    path: `/reports/workbook?month=${month}`,
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}

export function createActArchiveRequest(month: string) {
  return { path: `/reports/acts?month=${month}`, mimeType: 'application/zip' };
}
