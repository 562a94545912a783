import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/services/runtime/createId';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

/**
 * Reopens the visit whose camera or gallery was open when the process ended.
 * Mount it once the signed-in navigator is ready.
 */
export function InterruptedVisitOpener() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { drafts } = useWorkspace();

  const openInterruptedVisit = useEffectEvent(() => {
    const draft = [...drafts.drafts.getValue().values()].find(
      candidate => candidate.pendingPhoto,
    );
    if (!draft?.pendingPhoto) {
      return;
    }
    const visitId = draft.id;
    const { answerIndex } = draft.pendingPhoto;
    drafts.update(visitId, latest => ({ ...latest, pendingPhoto: undefined }));
    if (answerIndex === null) {
      navigation.navigate('VisitAttachments', { visitId });
    } else {
      const scrollRequest = { id: createId(), answerIndex };
      navigation.navigate('Checklist', { visitId, scrollRequest });
    }
    showToast(t('visits.photos.interrupted'), 'error');
  });

  useEffect(() => openInterruptedVisit(), []);

  return null;
}
