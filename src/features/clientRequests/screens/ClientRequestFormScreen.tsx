import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/features/media';
import { StackScreen } from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import {
  Button,
  FieldFrame,
  SelectField,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { useClientRequestForm } from '../hooks/useClientRequestForm';

export function ClientRequestFormScreen({
  route,
}: ScreenProps<'ClientRequestForm'>) {
  const { t } = useTranslation();
  const { form, save, isBusy, error, buildingOptions } = useClientRequestForm(
    route.params?.buildingId,
  );
  const { control, getValues } = form;
  const { field: photos } = useController({ control, name: 'photoKeys' });
  return (
    <StackScreen
      title={t('clientRequests.report')}
      error={error}
      footer={
        <Button
          label={t('clientRequests.form.send')}
          isBusy={isBusy}
          onPress={save}
        />
      }
    >
      <SelectField
        control={control}
        name="buildingId"
        label={t('jobs.fields.building')}
        options={buildingOptions}
        emptyMessage={t('clientRequests.form.noBuildings')}
      />
      <TextField
        control={control}
        name="title"
        label={t('clientRequests.form.title')}
        placeholder={t('clientRequests.form.titlePlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label={t('clientRequests.form.description')}
        placeholder={t('clientRequests.form.descriptionPlaceholder')}
        multiline
        isOptional
      />
      <FieldFrame label={t('visits.photos.title')} isOptional>
        <PhotoGrid
          remoteKeys={photos.value}
          maxCount={limits.maxClientRequestPhotos}
          onAdd={keys => photos.onChange([...getValues('photoKeys'), ...keys])}
          onRemove={removedKey =>
            photos.onChange(
              getValues('photoKeys').filter(key => key !== removedKey),
            )
          }
        />
      </FieldFrame>
    </StackScreen>
  );
}
