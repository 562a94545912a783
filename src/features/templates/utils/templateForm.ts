import { array, boolean, type InferType, object, string } from 'yup';

import { i18n } from '@/i18n';
import { limits } from '@/services/api/generated/limits';
import type { Schemas, Template } from '@/services/api/types';
import { optionalText, requiredChoice, requiredText } from '@/shared/utils';

export const itemSchema = object({
  // Last readings are keyed by the ID, so an edit must keep it.
  id: string().nullable().defined(),
  equipmentKind: requiredChoice<Schemas['EquipmentKind']>(),
  text: requiredText(limits.maxItemTextLength),
  needsReading: boolean().required(),
  unit: optionalText(limits.maxUnitLength).when('needsReading', {
    is: true,
    then: () => requiredText(limits.maxUnitLength),
    otherwise: schema => schema.transform(() => ''),
  }),
});

export const templateSchema = object({
  name: requiredText(limits.maxNameLength),
  items: array(itemSchema)
    .min(1, () => i18n.t('templates.form.needsItem'))
    .max(limits.maxTemplateItems, () => i18n.t('errors.fields.too_many_items'))
    .required(),
});

export type ItemValues = InferType<typeof itemSchema>;
export type TemplateValues = InferType<typeof templateSchema>;

export function getTemplateValues(template?: Template): TemplateValues {
  return {
    name: template?.name ?? '',
    items: (template?.items ?? []).map(item => ({
      ...item,
      unit: item.unit ?? '',
    })),
  };
}
