import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findOpenFault, OpenFaultNote } from '@/features/faults';
import { PhotoGrid } from '@/features/media';
import type { DraftAnswer } from '@/services/drafts/types';
import { Card, Text, TextButton } from '@/shared/components';
import { useHasLargeText, useTheme } from '@/theme';

import { useDraftValue } from '../hooks/useDraft';
import { useEditDraft } from '../hooks/useEditDraft';
import { isAnswerComplete } from '../utils/checklist';
import { removePhoto, updateAnswer } from '../utils/draftChanges';
import { CommentInput } from './CommentInput';
import { ReadingInput } from './ReadingInput';
import { ResultButtons } from './ResultButtons';

interface AnswerCardProps {
  visitId: string;
  answerIndex: number;
  highlightsIncomplete: boolean;
  onAddPhoto(answerIndex: number): void;
}

/** Subscribes to its own answer, so that a tap re-renders one card. */
export const AnswerCard = memo(function AnswerCardContent({
  visitId,
  answerIndex,
  highlightsIncomplete,
  onAddPhoto,
}: AnswerCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const editDraft = useEditDraft(visitId);
  const answer = useDraftValue(visitId, draft => draft.answers[answerIndex]);
  const openFault = useDraftValue(
    visitId,
    draft => answer && findOpenFault(draft.building, answer),
  );
  const [isCommenting, setIsCommenting] = useRecyclingState(false, [
    answerIndex,
  ]);
  if (!answer) {
    return null;
  }
  const showsComment =
    isCommenting || answer.comment !== '' || answer.result === 'fault';

  function changeAnswer(changes: Partial<DraftAnswer>): void {
    editDraft(updateAnswer(answerIndex, changes));
  }

  // The inputs' keys keep a recycled card from passing its focus to another answer.
  return (
    <Card
      hasError={highlightsIncomplete && !isAnswerComplete(answer)}
      style={tw`gap-2`}
    >
      <View
        style={
          hasLargeText
            ? tw`items-start gap-2`
            : tw`min-h-7 flex-row items-center gap-3`
        }
      >
        <Text variant="label" style={hasLargeText ? tw`w-full` : tw`flex-1`}>
          {answer.text}
        </Text>
        {!showsComment && (
          <TextButton
            icon="comment-plus-outline"
            label={t('visits.checklist.comment')}
            onPress={() => setIsCommenting(true)}
          />
        )}
      </View>
      {openFault && <OpenFaultNote fault={openFault} />}
      <ResultButtons
        label={answer.text}
        value={answer.result}
        onChange={result => changeAnswer({ result })}
      />
      {highlightsIncomplete && answer.result === null && (
        <Text variant="secondaryStrong" color="danger">
          {t('visits.checklist.resultNeeded')}
        </Text>
      )}
      {answer.needsReading && (
        <ReadingInput
          key={`reading-${answerIndex}`}
          visitId={visitId}
          answer={answer}
          reportsEmpty={highlightsIncomplete}
          onChange={changeAnswer}
        />
      )}
      {showsComment && (
        <CommentInput
          key={`comment-${answerIndex}`}
          visitId={visitId}
          answerIndex={answerIndex}
          answer={answer}
          autoFocus={isCommenting}
          onFocus={() => setIsCommenting(true)}
          onChange={comment => changeAnswer({ comment })}
          onAddPhoto={() => onAddPhoto(answerIndex)}
        />
      )}
      {answer.photoKeys.length > 0 && (
        <PhotoGrid
          remoteKeys={answer.photoKeys}
          onRemove={remoteKey => editDraft(removePhoto(remoteKey))}
        />
      )}
    </Card>
  );
});
