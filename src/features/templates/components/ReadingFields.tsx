import { useEffect } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { READING_RULES } from '@/features/workspace';
import { useCollection } from '@/services/workspace/hooks';
import {
  DecimalField,
  PickerField,
  SwitchField,
  TextField,
} from '@/shared/components';

import { type ItemValues, listLinkableItems } from '../utils/templateForm';

interface SameReadingFieldProps {
  control: Control<ItemValues>;
  /** The items that the template already has. */
  siblings: ItemValues[];
}

/** Gives a new item the ID of an existing one, and so its series of readings. */
export function SameReadingField({ control, siblings }: SameReadingFieldProps) {
  const { t } = useTranslation();
  const templates = useCollection('templates');
  const [equipmentKind, unit, needsReading] = useWatch({
    control,
    name: ['equipmentKind', 'unit', 'needsReading'],
  });
  const { value: id, onChange: setId } = useController({
    control,
    name: 'id',
  }).field;
  const items = needsReading
    ? listLinkableItems(templates.values(), { equipmentKind, unit }, siblings)
    : [];
  const isObsolete = Boolean(id) && !items.some(item => item.id === id);

  useEffect(() => {
    if (isObsolete) {
      setId('');
    }
  }, [isObsolete, setId]);

  return (
    items.length > 0 && (
      <PickerField
        control={control}
        name="id"
        label={t('templates.item.sameAs')}
        hint={t('templates.item.sameAsHint')}
        isOptional
        options={[
          { value: '', label: t('templates.item.sameAsNone') },
          ...items.map(item => ({ value: item.id, label: item.text })),
        ]}
      />
    )
  );
}

export function ReadingFields({ control }: { control: Control<ItemValues> }) {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <TextField
        control={control}
        name="unit"
        label={t('templates.item.unit')}
        placeholder={t('templates.item.unitPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SwitchField
        control={control}
        name="cumulative"
        label={t('templates.item.cumulative')}
        hint={t('templates.item.cumulativeHint')}
      />
      {(['expectedMin', 'expectedMax'] as const).map(name => (
        <DecimalField
          key={name}
          control={control}
          name={name}
          label={t(`templates.item.${name}`)}
          rules={READING_RULES}
          unit={unit}
          isOptional
        />
      ))}
    </>
  );
}
