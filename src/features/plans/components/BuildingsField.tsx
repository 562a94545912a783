import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBuildingOptions } from '@/features/jobs';
import {
  FieldFrame,
  SelectButton,
  SelectSheet,
  TextButton,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import { useTheme } from '@/theme';

import type { PlanFormValues } from '../utils/planForm';

interface BuildingsFieldProps {
  control: Control<PlanFormValues>;
  isLocked: boolean;
}

/** Shows a count in place of names, since a plan may be created for hundreds. */
export function BuildingsField({ control, isLocked }: BuildingsFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({ control, name: 'buildingIds' });
  const ids = field.value;
  const options = useBuildingOptions(ids[0]);
  const label = t(isLocked ? 'jobs.fields.building' : 'plans.form.buildings');
  const valueText =
    ids.length > 1
      ? t('plans.form.buildingCount', { count: ids.length })
      : (options.find(option => option.value === ids[0])?.label ?? '');
  return (
    <>
      <FieldFrame
        label={label}
        hint={ids.length > 1 ? t('plans.form.buildingsHint') : undefined}
        error={fieldState.error?.message}
      >
        <SelectButton
          label={label}
          valueText={valueText}
          hasError={fieldState.invalid}
          isDisabled={isLocked}
          onPress={sheet.open}
          onClear={() => field.onChange([])}
        />
        <SelectSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={label}
          options={options}
          selectedValues={ids}
          isMultiple
          emptyMessage={t('jobs.form.noBuildings')}
          onSelect={id =>
            field.onChange(
              ids.includes(id)
                ? ids.filter(other => other !== id)
                : [...ids, id],
            )
          }
        />
      </FieldFrame>
      {!isLocked && options.length > 1 && ids.length < options.length && (
        <View style={tw`flex-row`}>
          <TextButton
            icon="check-all"
            label={t('plans.form.selectAll', { count: options.length })}
            onPress={() => field.onChange(options.map(option => option.value))}
          />
        </View>
      )}
    </>
  );
}
