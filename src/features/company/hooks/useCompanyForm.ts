import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useRecordForm } from '@/features/workspace';
import { i18n } from '@/i18n';
import { updateCompanyRequest } from '@/services/api/endpoints/company.api';
import { limits } from '@/services/api/generated/limits';
import type { Company } from '@/services/api/types';
import { requiredChoice, requiredText } from '@/shared/utils';

import { listTimeZoneOptions } from '../utils/timeZoneOptions';

const companySchema = object({
  name: requiredText(limits.maxNameLength),
  timeZone: requiredChoice<string>(),
  currency: string()
    .trim()
    .uppercase()
    .matches(/^[A-Z]{3}$/, () => i18n.t('company.invalidCurrency'))
    .defined(),
  language: requiredChoice<Company['language']>(),
});

export function useCompanyForm(company: Company) {
  const { t } = useTranslation();
  const { name, timeZone, currency, language } = company;
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone),
    [timeZone],
  );
  const recordForm = useRecordForm({
    resolver: yupResolver(companySchema),
    values: { name, timeZone, currency, language },
    version: company.version,
    buildWrite: ({ values, changes, version }) => ({
      request: updateCompanyRequest({ ...changes, version }),
      recordId: company.id,
      label: { action: 'updateCompany', subject: values.name },
    }),
    successMessage: t('company.saved'),
  });
  return { ...recordForm, timeZoneOptions };
}
