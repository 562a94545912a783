import { useMemo } from 'react';

import { useNow } from '@/shared/hooks';
import { parseDate, toDateString } from '@/shared/utils';

/** Returns the start of the current day. Its identity changes only at midnight. */
export function useToday(): Date {
  const dateString = toDateString(useNow());
  return useMemo(() => parseDate(dateString), [dateString]);
}
