import { useTranslation } from 'react-i18next';

import { AnswerGroups, MaterialList } from '@/features/visits';
import type { Visit } from '@/services/api/types';
import { DetailRow, RowGroup, SectionHeader } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

export function VisitResults({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { act, materials } = visit;
  const details = [
    {
      label: t('acts.results.onSite'),
      value: joinDetails(
        format.formatDate(visit.startedAt),
        format.formatTimeRange(visit.startedAt, visit.closedAt),
      ),
    },
    { label: t('acts.results.workSummary'), value: act.workSummary },
    { label: t('visits.act.clientRemarks'), value: act.clientRemarks },
    { label: t('acts.results.signedBy'), value: act.signerName },
  ].filter(({ value }) => value !== '');

  return (
    <>
      <RowGroup>
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </RowGroup>
      <AnswerGroups answers={visit.answers} />
      {materials.length > 0 && (
        <>
          <SectionHeader title={t('visits.materials.title')} />
          <MaterialList materials={materials} />
        </>
      )}
    </>
  );
}
