import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QUANTITY_RULES } from '@/features/workspace';
import {
  Button,
  DecimalField,
  PickerField,
  SheetActions,
  TextField,
} from '@/shared/components';
import { useTheme } from '@/theme';

import {
  type MaterialFormOptions,
  useMaterialForm,
} from '../hooks/useMaterialForm';

export function MaterialForm(options: MaterialFormOptions) {
  const { material, onDone } = options;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { form, unitOptions, save, remove } = useMaterialForm(options);
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('visits.materials.name')}
        placeholder={t('visits.materials.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('quantity')}
      />
      <View style={tw`flex-row gap-2`}>
        <View style={tw`flex-1`}>
          <DecimalField
            control={form.control}
            name="quantity"
            label={t('visits.materials.quantity')}
            rules={QUANTITY_RULES}
          />
        </View>
        <View style={tw`flex-1`}>
          <PickerField
            control={form.control}
            name="unit"
            label={t('visits.materials.unit')}
            options={unitOptions}
          />
        </View>
      </View>
      <SheetActions
        submitLabel={t('common.save')}
        onSubmit={() => save()}
        onCancel={onDone}
      />
      {material && (
        <Button
          label={t('common.remove')}
          variant="danger"
          onPress={() => remove(material)}
        />
      )}
    </>
  );
}
