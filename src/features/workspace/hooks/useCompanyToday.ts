import { useCompany } from '@/services/workspace/hooks';
import { useNow } from '@/shared/hooks';
import { toZonedTime } from '@/shared/utils';

/** Returns today as `yyyy-MM-dd` in the company's time zone. */
export function useCompanyToday(): string {
  return toZonedTime(useNow(), useCompany()?.timeZone).date;
}
