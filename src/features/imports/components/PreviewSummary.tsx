import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/services/api/endpoints/imports.api';
import { InlineMessage, SectionHeader } from '@/shared/components';

import { useCountOptions } from '../hooks/useCountOptions';
import { getChangedBuildingCount } from '../utils/preview';
import { CountSummary } from './CountSummary';

function OmissionsMessage({ preview }: { preview: ImportResult }) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { ignoredColumns, ignoredSheets, duplicateRowCount } = preview;
  const sentences = [
    ignoredColumns.length > 0 &&
      t('imports.preview.ignoredColumns', { names: ignoredColumns.join(', ') }),
    ignoredSheets.length > 0 &&
      t('imports.preview.ignoredSheets', { names: ignoredSheets.join(', ') }),
    duplicateRowCount > 0 &&
      t('imports.preview.duplicateRows', getCountOptions(duplicateRowCount)),
  ];
  return (
    <InlineMessage tone="info" message={sentences.filter(Boolean).join('\n')} />
  );
}

export function PreviewSummary({ preview }: { preview: ImportResult }) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  if (preview.errorCount > 0) {
    return (
      <InlineMessage
        title={t('imports.errors.title', getCountOptions(preview.errorCount))}
        message={t('imports.errors.message')}
      />
    );
  }
  return (
    <>
      <CountSummary result={preview} />
      <OmissionsMessage preview={preview} />
      {getChangedBuildingCount(preview) > 0 ? (
        <SectionHeader title={t('imports.preview.changes')} />
      ) : (
        <InlineMessage
          tone="success"
          message={t('imports.preview.nothingNew')}
        />
      )}
    </>
  );
}
