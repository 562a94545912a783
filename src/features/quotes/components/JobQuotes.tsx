import { useTranslation } from 'react-i18next';

import { useIsManager } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { SectionHeader } from '@/shared/components';

import { useDecisionSheet } from '../hooks/useDecisionSheet';
import { AttachQuoteRow } from './AttachQuoteRow';
import { DecisionButtons } from './DecisionButtons';
import { DecisionSheet } from './DecisionSheet';
import { ManagerButtons } from './ManagerButtons';
import { QuoteDetails } from './QuoteDetails';

/** Job Detail's quotes, newest first. The server sends a technician none. */
export function JobQuotes({ job }: { job: Job }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const isArchived = useRecord('buildings', job.buildingId)?.archived ?? false;
  const sheet = useDecisionSheet();
  const canAttach = isManager && job.status === 'draft' && !isArchived;
  const quotes = job.quotes
    .filter(quote => !(isArchived && quote.status === 'pending'))
    .reverse();
  return (
    <>
      {(canAttach || quotes.length > 0) && (
        <SectionHeader title={t('quotes.quote')} />
      )}
      {canAttach && <AttachQuoteRow job={job} />}
      {quotes.map(quote => (
        <QuoteDetails key={quote.id} quote={quote}>
          {quote.status === 'pending' &&
            (isManager ? (
              <ManagerButtons job={job} quote={quote} />
            ) : (
              <DecisionButtons
                job={job}
                quote={quote}
                onDecide={sheet.openSheet}
              />
            ))}
        </QuoteDetails>
      ))}
      <DecisionSheet sheet={sheet} />
    </>
  );
}
