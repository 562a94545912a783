import { useTranslation } from 'react-i18next';

import type { DraftAnswer } from '@/services/drafts/types';
import { IconButton, Input, Text } from '@/shared/components';

import { useDraftValue } from '../hooks/useDraft';
import { sanitizeText } from '../utils/draftChanges';
import { getMaxCommentLength } from '../utils/visitSize';

interface CommentInputProps {
  visitId: string;
  answerIndex: number;
  answer: DraftAnswer;
  autoFocus: boolean;
  onFocus(): void;
  onChange(comment: string): void;
  onAddPhoto(): void;
}

export function CommentInput({
  visitId,
  answerIndex,
  answer: { text, comment },
  onChange,
  onAddPhoto,
  ...focusProps
}: CommentInputProps) {
  const { t } = useTranslation();
  const maxLength =
    useDraftValue(visitId, ({ answers }) =>
      getMaxCommentLength(answers, answerIndex),
    ) ?? 0;
  return (
    <>
      <Input
        {...focusProps}
        label={t('visits.checklist.commentLabel', { item: text })}
        placeholder={t('visits.checklist.commentPlaceholder')}
        value={comment}
        maxLength={maxLength}
        multiline
        isCompact
        onChangeText={nextText => onChange(sanitizeText(nextText, maxLength))}
        trailing={
          <IconButton
            icon="camera-plus-outline"
            label={t('media.addPhoto')}
            onPress={onAddPhoto}
          />
        }
      />
      {comment.length >= maxLength && (
        <Text variant="secondaryStrong" color="warning">
          {t('visits.checklist.commentFull')}
        </Text>
      )}
    </>
  );
}
