import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useRecordForm } from '@/features/workspace';
import { i18n } from '@/i18n';
import { createBookEntryRequest } from '@/services/api/endpoints/buildings.api';
import { limits } from '@/services/api/generated/limits';
import type { Building } from '@/services/api/types';
import { requiredChoice, requiredText, toDateString } from '@/shared/utils';

const bookEntrySchema = object({
  // An entry cannot be edited, so a future date would stay first in the book.
  date: requiredChoice<string>().test(
    'notFuture',
    () => i18n.t('buildings.book.futureDate'),
    date => date <= toDateString(new Date()),
  ),
  text: requiredText(limits.maxLongTextLength),
});

export function useBookEntryForm(building: Building) {
  const { t } = useTranslation();
  return useRecordForm({
    resolver: yupResolver(bookEntrySchema),
    values: { date: toDateString(new Date()), text: '' },
    version: undefined,
    buildWrite: ({ values }) => ({
      request: createBookEntryRequest(building.id, values),
      label: { action: 'createBookEntry', subject: building.name },
    }),
    successMessage: t('buildings.book.saved'),
  });
}
