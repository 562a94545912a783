import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { QUANTITY_RULES } from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import type { DraftMaterial, VisitDraft } from '@/services/drafts/types';
import { createId } from '@/services/runtime/createId';
import { useConfirm } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { requiredChoice, requiredDecimal, requiredText } from '@/shared/utils';

import {
  removeMaterial,
  sanitizeText,
  saveMaterial,
} from '../utils/draftChanges';
import { useEditDraft } from './useEditDraft';

const UNIT_NAMES = [
  'piece',
  'set',
  'metre',
  'squareMetre',
  'cubicMetre',
  'litre',
  'kilogram',
  'hour',
] as const;

const schema = object({
  name: requiredText(limits.maxNameLength).transform((name: string) =>
    sanitizeText(name).trim(),
  ),
  quantity: requiredDecimal(QUANTITY_RULES),
  unit: requiredChoice<string>(),
});

export interface MaterialFormOptions {
  draft: VisitDraft;
  /** Absent for a new material. */
  material: DraftMaterial | undefined;
  onDone(): void;
}

export function useMaterialForm({
  draft,
  material,
  onDone,
}: MaterialFormOptions) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const confirm = useConfirm();
  const editDraft = useEditDraft(draft.id);
  // A unit is stored as text and printed in the act, in the company's language.
  const units = UNIT_NAMES.map(name =>
    t(`visits.units.${name}`, { lng: draft.company.language }),
  );
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      name: material?.name ?? '',
      quantity: material ? formatDecimal(material.quantity) : '',
      unit: material?.unit ?? units[0] ?? '',
    },
  });
  const { isDirty } = form.formState;

  const save = form.handleSubmit(async values => {
    const id = material?.id ?? createId();
    if (!isDirty || (await editDraft(saveMaterial({ ...values, id })))) {
      onDone();
    }
  });

  async function remove({ id, name }: DraftMaterial): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visits.materials.removeTitle'),
      message: t('visits.materials.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await editDraft(removeMaterial(id)))) {
      onDone();
    }
  }

  const unitOptions = [
    ...new Set(material ? [...units, material.unit] : units),
  ].map(unit => ({ value: unit, label: unit }));

  return { form, unitOptions, save, remove };
}
