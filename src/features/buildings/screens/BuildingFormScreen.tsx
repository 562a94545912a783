import { useTranslation } from 'react-i18next';

import {
  MissingRecordScreen,
  StackScreen,
  useEditableRecord,
} from '@/features/workspace';
import type { Building } from '@/services/api/types';
import { Button, TextField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ArchiveButton } from '../components/ArchiveButton';
import { EquipmentField } from '../components/EquipmentField';
import { LinkedUsersField } from '../components/LinkedUsersField';
import { useBuildingForm } from '../hooks/useBuildingForm';

interface BuildingFormProps {
  building: Building | undefined;
  isSetupStep: boolean;
}

function BuildingForm({ building, isSetupStep }: BuildingFormProps) {
  const { t } = useTranslation();
  const { form, save, isBusy, error } = useBuildingForm(building, isSetupStep);
  return (
    <StackScreen
      title={t(
        building ? 'buildings.form.editTitle' : 'buildings.form.createTitle',
      )}
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('buildings.form.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label={t('buildings.form.address')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <TextField
        control={form.control}
        name="notes"
        label={t('buildings.form.notes')}
        hint={t('buildings.form.notesHint')}
        isOptional
        multiline
      />
      <EquipmentField control={form.control} />
      <LinkedUsersField control={form.control} name="managerUserIds" />
      <LinkedUsersField control={form.control} name="technicianUserIds" />
      {building && <ArchiveButton building={building} />}
    </StackScreen>
  );
}

export function BuildingFormScreen({ route }: ScreenProps<'BuildingForm'>) {
  const { t } = useTranslation();
  const { buildingId, isSetupStep = false } = route.params ?? {};
  const building = useEditableRecord('buildings', buildingId);
  return buildingId && !building ? (
    <MissingRecordScreen title={t('buildings.form.editTitle')} />
  ) : (
    <BuildingForm building={building} isSetupStep={isSetupStep} />
  );
}
