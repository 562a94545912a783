import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import type { VisitDraft } from '@/services/drafts/types';
import { Button, ButtonRow, SectionHeader, Text } from '@/shared/components';

import { useCorrectVisit } from '../hooks/useCorrectVisit';
import { getActNumber, toAnswer } from '../utils/closing';
import { AnswerGroups } from './AnswerGroups';
import { ClosedVisitMessage } from './ClosedVisitMessage';
import { SignatureCard } from './SignatureCard';
import { VisitAttachments } from './VisitAttachments';
import { VisitSummaryCard } from './VisitSummaryCard';

function TextSection({ title, text }: { title: string; text: string }) {
  return text.trim() === '' ? null : (
    <>
      <SectionHeader title={title} />
      <Text>{text}</Text>
    </>
  );
}

/** The read-only screen of a visit that is in the outbox. */
export function ClosedVisit({ draft }: { draft: VisitDraft }) {
  const { id, pdfRemoteKey: remoteKey } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correctVisit = useCorrectVisit(id);
  const title = t('acts.documentTitle', { number: getActNumber(draft) });
  return (
    <StackScreen
      title={title}
      footer={
        <ButtonRow>
          {remoteKey && (
            <Button
              label={t('visits.act.viewPdf')}
              variant="secondary"
              onPress={() =>
                navigation.navigate('PdfDocument', { remoteKey, title })
              }
            />
          )}
          {correctVisit && (
            <Button label={t('visits.correct')} onPress={correctVisit} />
          )}
        </ButtonRow>
      }
    >
      <ClosedVisitMessage visitId={id} />
      <VisitSummaryCard draft={draft} />
      <TextSection
        title={t('visits.act.workSummary')}
        text={draft.workSummary}
      />
      <AnswerGroups answers={draft.answers.map(toAnswer)} />
      <VisitAttachments visit={draft} />
      <TextSection
        title={t('visits.act.clientRemarks')}
        text={draft.clientRemarks}
      />
      <TextSection title={t('visits.act.signature')} text={draft.signerName} />
      <SignatureCard png={draft.signature?.png} />
    </StackScreen>
  );
}
