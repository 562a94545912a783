import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, StackScreen } from '@/features/workspace';
import { RecordGoneState } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ActReview } from '../components/ActReview';
import { useActReview } from '../hooks/useActReview';

export function ActReviewScreen({ route }: ScreenProps<'ActReview'>) {
  const { t } = useTranslation();
  const { act, isGone, visitQuery } = useActReview(route.params.visitId);
  if (act) {
    return <ActReview key={act.id} act={act} visitQuery={visitQuery} />;
  }
  return (
    <StackScreen title={t('acts.title')}>
      {isGone ? (
        <RecordGoneState />
      ) : (
        <LoadingPlaceholder
          error={visitQuery.error}
          onRetry={() => visitQuery.refetch()}
        />
      )}
    </StackScreen>
  );
}
