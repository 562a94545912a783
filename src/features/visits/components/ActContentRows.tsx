import { useTranslation } from 'react-i18next';

import type { VisitDraft } from '@/services/drafts/types';
import { ListRow, RowGroup } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { getEquipmentName } from '@/shared/utils/equipmentName';

import { useVisitNavigation } from '../hooks/useVisitNavigation';
import { getAnswerKey } from '../utils/checklist';

/** The faults, materials and photos. Each row opens the step that edits it. */
export function ActContentRows({ draft }: { draft: VisitDraft }) {
  const { answers, materials, photos } = draft;
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const { openStep, openAnswer } = useVisitNavigation(draft.id);
  const materialTexts = materials.map(
    ({ name, quantity, unit }) => `${name} × ${formatDecimal(quantity, unit)}`,
  );
  return (
    <RowGroup>
      {answers.map(
        (answer, answerIndex) =>
          answer.result === 'fault' && (
            <ListRow
              key={getAnswerKey(answer)}
              icon="alert-outline"
              tone="danger"
              title={answer.text}
              subtitle={joinDetails(
                getEquipmentName(answer, t),
                answer.comment,
              )}
              onPress={() => openAnswer(answerIndex)}
            />
          ),
      )}
      <ListRow
        icon="package-variant-closed"
        tone="neutral"
        title={
          materials.length > 0
            ? t('visits.materials.count', { count: materials.length })
            : t('visits.materials.none')
        }
        subtitle={materialTexts.join(', ')}
        onPress={() => openStep('VisitAttachments')}
      />
      <ListRow
        icon="image-multiple-outline"
        tone="neutral"
        title={
          photos.length > 0
            ? t('visits.photos.count', { count: photos.length })
            : t('visits.photos.none')
        }
        subtitle={photos.length > 0 ? t('visits.photos.included') : null}
        onPress={() => openStep('VisitAttachments')}
      />
    </RowGroup>
  );
}
