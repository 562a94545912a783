import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '@/services/workspace/hooks';
import { EmptyState, FormScrollView, InlineMessage } from '@/shared/components';
import { useTheme } from '@/theme';

import { useDraftValue } from '../hooks/useDraft';
import { buildChecklistRows } from '../utils/checklistRows';
import { AnswerCard } from './AnswerCard';
import { EquipmentProgress } from './EquipmentProgress';

interface ChecklistListProps {
  visitId: string;
  initialAnswerIndex: number;
  highlightsIncomplete: boolean;
  onAddPhoto(answerIndex: number): void;
}

export const ChecklistList = memo(function ChecklistListContent({
  initialAnswerIndex,
  ...cardProps
}: ChecklistListProps) {
  const { visitId } = cardProps;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { drafts } = useWorkspace();
  const [rows] = useState(() =>
    buildChecklistRows(drafts.getDraft(visitId)?.answers ?? []),
  );
  const rejectReason = useDraftValue(
    visitId,
    draft => draft.job.reworkVisit?.act.rejectReason,
  );
  // For a group's first answer, this finds the equipment row above it.
  const initialRowIndex = rows.findIndex(
    row => row.answerIndex === initialAnswerIndex,
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={row => `${row.type}-${row.answerIndex}`}
      getItemType={row => row.type}
      initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
      renderItem={({ item: row }) => (
        <View style={tw`pt-2`}>
          {row.type === 'equipment' ? (
            <EquipmentProgress visitId={visitId} row={row} />
          ) : (
            <AnswerCard {...cardProps} answerIndex={row.answerIndex} />
          )}
        </View>
      )}
      ListHeaderComponent={
        rejectReason ? (
          <View style={tw`pt-3`}>
            <InlineMessage
              title={t('visits.rejected')}
              message={rejectReason}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="format-list-checks"
          title={t('visits.checklist.emptyTitle')}
          message={t('visits.checklist.emptyMessage')}
        />
      }
      contentContainerStyle={tw`grow px-4 pb-6`}
      renderScrollComponent={FormScrollView}
    />
  );
});
