import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/features/media';
import {
  MissingRecordScreen,
  StackScreen,
  useRecordForm,
} from '@/features/workspace';
import { buildFollowUpRequest } from '@/services/api/endpoints/faults.api';
import type { Building, Fault } from '@/services/api/types';
import { useCompany, useRecord } from '@/services/workspace/hooks';
import { Button, ListRow, RowGroup } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';
import { getEquipmentName } from '@/shared/utils/equipmentName';

import { NoClientWarning } from '../components/NoClientWarning';
import { QuoteFields } from '../components/QuoteFields';
import { quoteFormSchema } from '../utils/quoteForm';

interface FaultQuoteFormProps {
  building: Building;
  fault: Fault;
}

function FaultQuoteForm({ building, fault }: FaultQuoteFormProps) {
  const { t } = useTranslation();
  const company = useCompany();
  const summary = fault.comment || fault.text;
  const { form, save, isBusy, error } = useRecordForm({
    resolver: yupResolver(quoteFormSchema),
    values: { amount: '', text: summary },
    version: undefined,
    buildWrite: ({ values }) => ({
      request: buildFollowUpRequest(fault.id, { quote: values }),
      recordId: fault.id,
      label: { action: 'createFollowUp', subject: summary },
    }),
    successMessage: t('quotes.form.sent'),
  });
  return (
    <StackScreen
      title={t('quotes.form.newTitle')}
      error={error}
      footer={
        <Button label={t('quotes.form.send')} isBusy={isBusy} onPress={save} />
      }
    >
      <RowGroup>
        <ListRow
          icon="alert-outline"
          tone="danger"
          title={getEquipmentName(fault, t)}
          subtitle={building.name}
        />
      </RowGroup>
      {fault.photoKeys.length > 0 && <PhotoGrid remoteKeys={fault.photoKeys} />}
      <NoClientWarning buildingId={building.id} />
      <QuoteFields control={form.control} currency={company?.currency} />
    </StackScreen>
  );
}

/** Creates a fault's follow-up job and its quote in one write. */
export function FaultQuoteFormScreen({ route }: ScreenProps<'FaultQuoteForm'>) {
  const { t } = useTranslation();
  const { buildingId, faultId } = route.params;
  const building = useRecord('buildings', buildingId);
  const fault = building?.openFaults.find(({ id }) => id === faultId);
  return building && fault ? (
    <FaultQuoteForm building={building} fault={fault} />
  ) : (
    <MissingRecordScreen title={t('quotes.form.newTitle')} />
  );
}
