import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddPhotos } from '@/features/media';
import { limits } from '@/services/api/generated/limits';
import { useDisclosure } from '@/shared/hooks';

import { countCompleteAnswers } from '../utils/checklist';
import { addAnswerPhotos } from '../utils/draftChanges';
import { useDraftValue } from './useDraft';
import { useEditDraft } from './useEditDraft';
import { usePendingPhoto } from './usePendingPhoto';

export function useChecklist(visitId: string, highlightsIncomplete: boolean) {
  const { t } = useTranslation();
  const editDraft = useEditDraft(visitId);
  const { storePendingPhoto, clearPendingPhoto } = usePendingPhoto(visitId);
  const photoMenu = useDisclosure();
  const { open: openPhotoMenu } = photoMenu;
  const photoAnswerIndex = useRef(0);
  // Stable, so that the memoised cards do not render again.
  const choosePhotoSource = useCallback(
    (answerIndex: number) => {
      photoAnswerIndex.current = answerIndex;
      openPhotoMenu();
    },
    [openPhotoMenu],
  );
  const photos = useAddPhotos({
    currentCount: useDraftValue(visitId, draft => draft.photos.length) ?? 0,
    maxCount: limits.maxVisitPhotos,
    onPickerOpen: () => storePendingPhoto(photoAnswerIndex.current),
    onPickerClose: clearPendingPhoto,
    onAdd: remoteKeys =>
      editDraft(addAnswerPhotos(photoAnswerIndex.current, remoteKeys)),
  });
  const blockingCount = useDraftValue(visitId, ({ answers }) =>
    highlightsIncomplete ? answers.length - countCompleteAnswers(answers) : 0,
  );
  const error = blockingCount
    ? t('visits.checklist.blocked', { count: blockingCount })
    : null;
  return { photoMenu, choosePhotoSource, photos, error };
}
