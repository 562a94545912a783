import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DraftAnswer, VisitDraft } from '@/services/drafts/types';
import { Pill, TextButton } from '@/shared/components';
import { useHasLargeText, useTheme } from '@/theme';

import { useDraftValue } from '../hooks/useDraft';
import { useEditDraft } from '../hooks/useEditDraft';
import { countCompleteAnswers } from '../utils/checklist';
import type { EquipmentRow } from '../utils/checklistRows';
import { canMarkOk, markUnansweredOk } from '../utils/draftChanges';
import { EquipmentHeader } from './EquipmentHeader';

interface EquipmentProgressProps {
  visitId: string;
  row: EquipmentRow;
}

export function EquipmentProgress({ visitId, row }: EquipmentProgressProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const editDraft = useEditDraft(visitId);
  const endIndex = row.answerIndex + row.answerCount;
  const getAnswers = (draft: VisitDraft): DraftAnswer[] =>
    draft.answers.slice(row.answerIndex, endIndex);
  const checkedCount = useDraftValue(visitId, draft =>
    countCompleteAnswers(getAnswers(draft)),
  );
  const hasUnanswered = useDraftValue(visitId, draft =>
    getAnswers(draft).some(answer => canMarkOk(draft, answer)),
  );
  const isComplete = checkedCount === row.answerCount;
  return (
    <EquipmentHeader
      equipment={row.equipment}
      trailing={
        <View
          style={tw.style(
            'min-h-12 flex-row flex-wrap content-center items-center justify-end gap-3',
            hasLargeText ? 'w-full' : 'max-w-[50%]',
          )}
        >
          {hasUnanswered && (
            <TextButton
              label={t('visits.checklist.markRestOk')}
              onPress={() =>
                editDraft(markUnansweredOk(row.answerIndex, endIndex))
              }
            />
          )}
          <Pill
            label={t('visits.checkedShort', {
              checked: checkedCount,
              total: row.answerCount,
            })}
            tone={isComplete ? 'success' : 'neutral'}
            icon={isComplete ? 'check' : undefined}
          />
        </View>
      }
    />
  );
}
