import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/features/media';
import type { OutboxItem } from '@/services/outbox/types';
import { Button, ButtonRow, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { useRefusedItemActions } from '../hooks/useRefusedItemActions';
import { listEnteredValues } from '../utils/enteredValues';

export function RefusedWriteDetails({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { retryItem, confirmDiscard } = useRefusedItemActions(item);
  const photoKeys = item.mediaKeys.filter(key => key.endsWith('.jpg'));
  return (
    <>
      {listEnteredValues(item.request.body, format).map(({ name, text }) => (
        <View key={name}>
          <Text variant="secondary">{t(`uploads.fields.${name}`)}</Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {photoKeys.length > 0 && <PhotoGrid remoteKeys={photoKeys} />}
      <ButtonRow>
        <Button
          label={t('uploads.discard')}
          variant="danger"
          onPress={confirmDiscard}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          icon="refresh"
          onPress={retryItem}
        />
      </ButtonRow>
    </>
  );
}
