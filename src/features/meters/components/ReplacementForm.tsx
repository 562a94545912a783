import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { DateTimeField, useSubmit } from '@/features/workspace';
import { buildMeterReplacementRequest } from '@/services/api/endpoints/equipment.api';
import { limits } from '@/services/api/generated/limits';
import type { Equipment } from '@/services/api/types';
import { SheetActions, TextField } from '@/shared/components';
import { optionalText, requiredChoice } from '@/shared/utils';

const replacementSchema = object({
  replacedAt: requiredChoice<string>(),
  serial: optionalText(limits.maxSerialLength),
});

interface ReplacementFormProps {
  equipment: Equipment;
  itemId: string;
  onClose(): void;
}

export function ReplacementForm({
  equipment,
  itemId,
  onClose,
}: ReplacementFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: yupResolver(replacementSchema),
    defaultValues: { replacedAt: new Date().toISOString(), serial: '' },
  });
  const { submit, isBusy, error } = useSubmit(form);
  const save = form.handleSubmit(async values => {
    const result = await submit(
      {
        request: buildMeterReplacementRequest(equipment.id, {
          itemId,
          ...values,
        }),
        recordId: equipment.id,
        label: { action: 'replaceMeter', subject: equipment.label },
      },
      t('meters.replacement.done'),
    );
    if (result) {
      onClose();
    }
  });
  return (
    <>
      <DateTimeField
        control={form.control}
        name="replacedAt"
        mode="datetime"
        label={t('meters.replacement.time')}
      />
      {/* Other equipment only contains its meter, and keeps its own serial. */}
      {equipment.kind === 'waterMeter' && (
        <TextField
          control={form.control}
          name="serial"
          label={t('meters.replacement.serial')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      <SheetActions
        submitLabel={t('meters.replacement.confirm')}
        onSubmit={() => save()}
        onCancel={onClose}
        isBusy={isBusy}
        error={error}
      />
    </>
  );
}
