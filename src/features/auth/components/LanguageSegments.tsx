import { useTranslation } from 'react-i18next';

import { LANGUAGE_CODES, languages, useLocale } from '@/i18n';
import { Segments } from '@/shared/components';

export function LanguageSegments() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLocale();
  if (LANGUAGE_CODES.length === 1) {
    return null;
  }
  return (
    <Segments
      label={t('auth.language')}
      options={LANGUAGE_CODES.map(code => ({
        value: code,
        label: languages[code].name,
      }))}
      value={language}
      onChange={setLanguage}
    />
  );
}
