import { useTranslation } from 'react-i18next';

import { useAddPhotos } from '@/features/media';
import { limits } from '@/services/api/generated/limits';
import { useToast } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import { countCompleteAnswers } from '../utils/checklist';
import { addPhotos } from '../utils/draftChanges';
import { useDraftValue } from './useDraft';
import { useEditDraft } from './useEditDraft';

export function useChecklist(visitId: string, highlightsIncomplete: boolean) {
  const { t } = useTranslation();
  const showToast = useToast();
  const editDraft = useEditDraft(visitId);
  const photoMenu = useDisclosure();
  const photos = useAddPhotos({
    currentCount: useDraftValue(visitId, draft => draft.photos.length) ?? 0,
    maxCount: limits.maxVisitPhotos,
    onAdd: async remoteKeys => {
      if (await editDraft(addPhotos(remoteKeys))) {
        showToast(t('visits.photos.addedToVisit'));
      }
    },
  });
  const blockingCount = useDraftValue(visitId, ({ answers }) =>
    highlightsIncomplete ? answers.length - countCompleteAnswers(answers) : 0,
  );
  const error = blockingCount
    ? t('visits.checklist.blocked', { count: blockingCount })
    : null;
  return { photoMenu, photos, error };
}
