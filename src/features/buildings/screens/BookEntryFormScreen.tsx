import { useTranslation } from 'react-i18next';

import {
  DateTimeField,
  MissingRecordScreen,
  StackScreen,
} from '@/features/workspace';
import type { Building } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { Button, Text, TextField } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { useBookEntryForm } from '../hooks/useBookEntryForm';

function BookEntryForm({ building }: { building: Building }) {
  const { t } = useTranslation();
  const { form, save, isBusy, error } = useBookEntryForm(building);
  return (
    <StackScreen
      title={t('buildings.book.newEntry')}
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <Text variant="heading">{building.name}</Text>
      <DateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('buildings.book.date')}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('buildings.book.text')}
        hint={t('buildings.book.textHint')}
        multiline
      />
    </StackScreen>
  );
}

export function BookEntryFormScreen({ route }: ScreenProps<'BookEntryForm'>) {
  const { t } = useTranslation();
  const building = useRecord('buildings', route.params.buildingId);
  return building ? (
    <BookEntryForm building={building} />
  ) : (
    <MissingRecordScreen title={t('buildings.book.newEntry')} />
  );
}
