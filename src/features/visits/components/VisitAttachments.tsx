import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/features/media';
import type { Visit } from '@/services/api/types';
import { SectionHeader } from '@/shared/components';

import { MaterialList } from './MaterialList';

/** A closed visit's photos and materials. */
export function VisitAttachments({
  visit,
}: {
  visit: Pick<Visit, 'photos' | 'materials'>;
}) {
  const { t } = useTranslation();
  return (
    <>
      {visit.photos.length > 0 && (
        <>
          <SectionHeader title={t('visits.photos.visitTitle')} />
          <PhotoGrid remoteKeys={visit.photos.map(photo => photo.remoteKey)} />
        </>
      )}
      <SectionHeader title={t('visits.materials.title')} />
      <MaterialList materials={visit.materials} />
    </>
  );
}
