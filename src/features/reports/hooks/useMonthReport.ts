import { useState } from 'react';

import { fetchMonthReport } from '@/services/api/endpoints/reports.api';
import { useCompany, useRemoteData } from '@/services/workspace/hooks';
import { useNow } from '@/shared/hooks';

import { getMonth } from '../utils/months';

export function useMonthReport() {
  const currentMonth = getMonth(useNow(), useCompany()?.timeZone);
  const [chosenMonth, chooseMonth] = useState<string | null>(null);
  const month = chosenMonth ?? currentMonth;
  const {
    data: report,
    error,
    refetch,
  } = useRemoteData(['monthReport', month], api =>
    fetchMonthReport(api, month),
  );
  return { month, currentMonth, chooseMonth, report, error, refetch };
}
