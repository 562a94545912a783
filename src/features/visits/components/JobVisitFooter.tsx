import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Job } from '@/services/api/types';
import { Button, ButtonRow, InlineMessage } from '@/shared/components';

import { useCorrectVisit } from '../hooks/useCorrectVisit';
import { useDraft } from '../hooks/useDraft';
import { useJobVisits } from '../hooks/useJobVisits';
import { useStartVisit } from '../hooks/useStartVisit';
import type { JobVisit } from '../utils/jobVisits';
import { ClosedVisitMessage } from './ClosedVisitMessage';

function ClosedVisitActions({ visit }: { visit: JobVisit }) {
  const { visitId, state } = visit;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correctVisit = useCorrectVisit(visitId);
  const hasDraft = useDraft(visitId) !== undefined;
  return (
    <>
      <ClosedVisitMessage visitId={visitId} />
      {hasDraft && state !== 'sent' && (
        <ButtonRow>
          <Button
            label={t('visits.view')}
            variant="secondary"
            onPress={() => navigation.navigate('Act', { visitId })}
          />
          {correctVisit && (
            <Button label={t('visits.correct')} onPress={correctVisit} />
          )}
        </ButtonRow>
      )}
    </>
  );
}

/** Job Detail's main action. It is empty for a user who is not the assignee and has no visit. */
export function JobVisitFooter({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useJobVisits().get(job.id);
  const { isAssignee, blocker, start, error } = useStartVisit(job);

  async function startAndOpenVisit(): Promise<void> {
    const visitId = await start();
    if (visitId) {
      navigation.navigate('Checklist', { visitId });
    }
  }

  if (visit?.state === 'open') {
    return (
      <Button
        label={t('visits.continueVisit')}
        icon="play"
        onPress={() =>
          navigation.navigate(visit.isSigned ? 'Act' : 'Checklist', {
            visitId: visit.visitId,
          })
        }
      />
    );
  }
  if (visit) {
    return <ClosedVisitActions visit={visit} />;
  }
  if (!isAssignee) {
    return null;
  }
  if (blocker) {
    return (
      <InlineMessage tone="neutral" message={t(`visits.waiting.${blocker}`)} />
    );
  }
  return (
    <>
      <InlineMessage message={error} />
      <Button
        label={t(job.reworkVisit ? 'visits.startRework' : 'visits.start')}
        icon="play"
        onPress={startAndOpenVisit}
      />
    </>
  );
}
