import { useTranslation } from 'react-i18next';

import { LANGUAGE_CODES, languages, useLocale } from '@/i18n';
import { Segments } from '@/shared/components';

interface LanguageSegmentsProps {
  /** Shows `EN` in place of `English`. */
  isCompact?: boolean;
}

export function LanguageSegments({ isCompact }: LanguageSegmentsProps) {
  const { t } = useTranslation();
  const { language, setLanguage } = useLocale();
  return (
    <Segments
      label={t('auth.language')}
      options={LANGUAGE_CODES.map(code => ({
        value: code,
        label: isCompact ? code.toUpperCase() : languages[code].name,
      }))}
      value={language}
      onChange={setLanguage}
    />
  );
}
