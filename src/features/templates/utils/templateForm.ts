import { array, boolean, type InferType, object, string } from 'yup';

import { READING_RULES } from '@/features/workspace';
import { i18n } from '@/i18n';
import { limits } from '@/services/api/generated/limits';
import type { Schemas, Template } from '@/services/api/types';
import {
  optionalText,
  requiredChoice,
  requiredDecimal,
  requiredText,
} from '@/shared/utils';

const boundSchema = string()
  .trim()
  .defined()
  .when('needsReading', ([needsReading], schema, { value }) => {
    if (!needsReading) {
      return schema.transform(() => '');
    }
    return value?.trim()
      ? schema.concat(requiredDecimal(READING_RULES))
      : schema;
  });

export const itemSchema = object({
  // Readings and faults are keyed by the ID, so an edit must keep it.
  id: string().nullable().defined(),
  equipmentKind: requiredChoice<Schemas['EquipmentKind']>(),
  text: requiredText(limits.maxItemTextLength),
  needsReading: boolean().required(),
  unit: optionalText(limits.maxUnitLength).when('needsReading', {
    is: true,
    then: () => requiredText(limits.maxUnitLength),
    otherwise: schema => schema.transform(() => ''),
  }),
  cumulative: boolean().required(),
  expectedMin: boundSchema,
  expectedMax: boundSchema.test(
    'range',
    () => i18n.t('templates.item.maxBelowMin'),
    (max, { parent }) =>
      max === '' || !(Number(max) < Number(parent.expectedMin)),
  ),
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
      expectedMin: item.expectedMin ?? '',
      expectedMax: item.expectedMax ?? '',
    })),
  };
}

export function toItemInput(item: ItemValues): Schemas['TemplateItemInput'] {
  return {
    ...item,
    id: item.id || null,
    expectedMin: item.expectedMin || null,
    expectedMax: item.expectedMax || null,
  };
}

/** Returns the readings of `templates` whose history a new item like `item` can continue. */
export function listLinkableItems(
  templates: Iterable<Template>,
  item: Pick<ItemValues, 'equipmentKind' | 'unit'>,
  siblings: ItemValues[],
): Template['items'] {
  const itemsById = new Map(
    [...templates]
      .flatMap(template => template.items)
      .map(other => [other.id, other]),
  );
  return [...itemsById.values()].filter(
    other =>
      other.equipmentKind === item.equipmentKind &&
      other.unit === item.unit.trim() &&
      !siblings.some(({ id }) => id === other.id),
  );
}
