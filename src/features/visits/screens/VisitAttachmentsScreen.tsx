import { useTranslation } from 'react-i18next';

import { limits } from '@/services/api/generated/limits';
import { SectionHeader } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ContinueFooter } from '../components/ContinueFooter';
import { MaterialsEditor } from '../components/MaterialsEditor';
import { OpenVisitGate } from '../components/OpenVisitGate';
import { PhotosEditor } from '../components/PhotosEditor';
import { StepScreen } from '../components/StepScreen';
import { useDraft } from '../hooks/useDraft';

export function VisitAttachmentsScreen({
  route,
}: ScreenProps<'VisitAttachments'>) {
  const { visitId } = route.params;
  const { t } = useTranslation();
  const draft = useDraft(visitId);
  return (
    <OpenVisitGate visitId={visitId}>
      {draft && (
        <StepScreen
          visitId={visitId}
          step="VisitAttachments"
          footer={<ContinueFooter visitId={visitId} nextStep="Act" />}
        >
          <SectionHeader
            title={t('visits.photos.titleWithCount', {
              count: draft.photos.length,
              max: limits.maxVisitPhotos,
            })}
          />
          <PhotosEditor draft={draft} />
          <MaterialsEditor draft={draft} />
        </StepScreen>
      )}
    </OpenVisitGate>
  );
}
