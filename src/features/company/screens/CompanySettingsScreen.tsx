import { useTranslation } from 'react-i18next';

import {
  MissingRecordScreen,
  StackScreen,
  useEditableRecord,
} from '@/features/workspace';
import { LANGUAGE_CODES } from '@/i18n';
import type { Company } from '@/services/api/types';
import { useClaims } from '@/services/workspace/hooks';
import {
  Button,
  PickerField,
  SelectField,
  TextField,
} from '@/shared/components';

import { useCompanyForm } from '../hooks/useCompanyForm';

function CompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { form, save, timeZoneOptions, isBusy, error } =
    useCompanyForm(company);
  return (
    <StackScreen
      title={t('company.title')}
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('company.name')}
        hint={t('company.nameHint')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={timeZoneOptions}
      />
      <TextField
        control={form.control}
        name="currency"
        label={t('company.currency')}
        hint={t('company.currencyHint')}
        maxLength={3}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PickerField
        control={form.control}
        name="language"
        label={t('company.language')}
        hint={t('company.languageHint')}
        options={LANGUAGE_CODES.map(value => ({
          value,
          label: t(`company.languages.${value}`),
        }))}
      />
    </StackScreen>
  );
}

export function CompanySettingsScreen() {
  const { t } = useTranslation();
  const company = useEditableRecord('companies', useClaims().companyId);
  return company ? (
    <CompanyForm company={company} />
  ) : (
    <MissingRecordScreen title={t('company.title')} />
  );
}
