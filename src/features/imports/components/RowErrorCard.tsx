import { useTranslation } from 'react-i18next';

import { limits } from '@/services/api/generated/limits';
import type { Schemas } from '@/services/api/types';
import { ListRow, RowGroup } from '@/shared/components';
import { joinDetails } from '@/shared/utils';

import { getKindNames } from '../utils/preview';

export function RowErrorCard({ error }: { error: Schemas['RowError'] }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="table-alert"
        tone="danger"
        title={joinDetails(
          error.sheet,
          t('imports.errors.row', { row: error.row }),
          error.column && t(`imports.columns.${error.column}`),
        )}
        subtitle={t(`imports.errors.causes.${error.cause}`, {
          value: error.value,
          kinds: getKindNames(),
          equipmentLimit: limits.maxBuildingEquipment,
        })}
      />
    </RowGroup>
  );
}
