import { useTranslation } from 'react-i18next';

import type { Building } from '@/services/api/types';
import { useCompany } from '@/services/workspace/hooks';
import { Button, InlineMessage } from '@/shared/components';

import { useShareBook } from '../hooks/useShareBook';

export function ShareBookButton({ building }: { building: Building }) {
  const { t } = useTranslation();
  const company = useCompany();
  const { shareBook, isBusy, error } = useShareBook(building);
  return company ? (
    <>
      <Button
        label={t('reports.book.share')}
        icon="share-variant-outline"
        variant="secondary"
        isBusy={isBusy}
        onPress={() => shareBook(company)}
      />
      <InlineMessage message={error} />
    </>
  ) : null;
}
