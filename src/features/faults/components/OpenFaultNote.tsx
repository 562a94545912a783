import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoGrid } from '@/features/media';
import type { Fault } from '@/services/api/types';
import { Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

/** What an earlier visit found, on the checklist row of the same item. */
export function OpenFaultNote({ fault }: { fault: Fault }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatShortDate } = useFormat();
  return (
    <View style={tw`gap-2 rounded-control bg-dangerTint px-3 py-2.5`}>
      <View>
        <Text variant="secondaryStrong" color="danger">
          {t('faults.checklistTitle', {
            date: formatShortDate(fault.openedAt),
          })}
        </Text>
        {fault.comment !== '' && <Text color="danger">{fault.comment}</Text>}
        <Text variant="secondary" color="danger">
          {t('faults.checklistMessage')}
        </Text>
      </View>
      {fault.photoKeys.length > 0 && <PhotoGrid remoteKeys={fault.photoKeys} />}
    </View>
  );
}
