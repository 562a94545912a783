import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/services/api/endpoints/imports.api';
import type { Schemas } from '@/services/api/types';
import { ListRow, Pill, PillRow, RowGroup } from '@/shared/components';

import { useCountOptions } from '../hooks/useCountOptions';

const OUTCOMES = [
  { name: 'created', tone: 'success' },
  { name: 'updated', tone: 'info' },
  { name: 'unchanged', tone: 'neutral' },
] as const;

function CountPills({ counts }: { counts: Schemas['ImportCounts'] }) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const outcomes = OUTCOMES.filter(({ name }) => counts[name] > 0);
  return (
    <PillRow>
      {outcomes.map(({ name, tone }) => (
        <Pill
          key={name}
          tone={tone}
          label={t(`imports.counts.${name}`, getCountOptions(counts[name]))}
        />
      ))}
      {outcomes.length === 0 && <Pill label={t('imports.counts.none')} />}
    </PillRow>
  );
}

export function CountSummary({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="office-building-outline"
        title={t('imports.counts.buildings')}
      >
        <CountPills counts={result.buildingCounts} />
      </ListRow>
      <ListRow icon="pump" tone="info" title={t('imports.counts.equipment')}>
        <CountPills counts={result.equipmentCounts} />
      </ListRow>
    </RowGroup>
  );
}
