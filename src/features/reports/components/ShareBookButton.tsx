import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Building } from '@/services/api/types';
import { useCompany } from '@/services/workspace/hooks';
import { Button, InlineMessage } from '@/shared/components';
import { useTheme } from '@/theme';

import { useShareBook } from '../hooks/useShareBook';

/** Its parent is a wrapping row, in which the error takes a line of its own. */
export function ShareBookButton({ building }: { building: Building }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const company = useCompany();
  const { shareBook, isBusy, error } = useShareBook(building);
  return company ? (
    <>
      <Button
        label={t('reports.book.share')}
        icon="share-variant-outline"
        variant="plain"
        style={tw`px-1`}
        isBusy={isBusy}
        onPress={() => shareBook(company)}
      />
      {error && (
        <View style={tw`mb-1.5 w-full`}>
          <InlineMessage message={error} />
        </View>
      )}
    </>
  ) : null;
}
