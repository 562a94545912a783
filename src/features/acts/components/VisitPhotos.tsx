import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/features/media';
import type { Visit } from '@/services/api/types';
import { EmptyState } from '@/shared/components';

export function VisitPhotos({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return visit.photos.length > 0 ? (
    <PhotoGrid remoteKeys={visit.photos.map(photo => photo.remoteKey)} />
  ) : (
    <EmptyState
      icon="image-outline"
      tone="neutral"
      title={t('acts.noPhotos.title')}
      message={t('acts.noPhotos.message')}
    />
  );
}
