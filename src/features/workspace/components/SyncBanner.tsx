import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutboxItems, useSyncStatus } from '@/services/workspace/hooks';
import { Icon, Text, Touchable } from '@/shared/components';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

export function SyncBanner() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { isOffline } = useSyncStatus();
  const items = useOutboxItems().filter(item => !item.isDiscardable);
  const failedCount = items.filter(item => item.state === 'failed').length;
  // A first attempt is not counted, or the banner would flash on every save.
  const waitingCount = items.filter(
    item => item.state === 'queued' && (isOffline || item.attemptCount > 0),
  ).length;

  const message = joinDetails(
    isOffline && t('workspace.offline'),
    waitingCount > 0 && t('workspace.uploadsWaiting', { count: waitingCount }),
    failedCount > 0 && t('workspace.uploadsFailed', { count: failedCount }),
  );
  if (!message) {
    return null;
  }
  const tone = failedCount > 0 ? 'danger' : 'warning';
  return (
    <Touchable
      aria-label={message}
      onPress={() => navigation.navigate('Uploads')}
      style={tw`flex-row items-center gap-2 bg-${tone}Tint px-4 py-2`}
    >
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
        size={18}
        color={tone}
      />
      <Text variant="secondaryStrong" color={tone} style={tw`flex-1`}>
        {message}
      </Text>
      <Icon name="chevron-right" size={18} color={tone} />
    </Touchable>
  );
}
