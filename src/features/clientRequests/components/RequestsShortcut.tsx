import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isJobOpen } from '@/features/jobs';
import { ListRow, RowGroup } from '@/shared/components';

import { useClientRequests } from '../hooks/useClientRequests';

export function RequestsShortcut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requests, unsentItems } = useClientRequests();
  const count = requests.filter(isJobOpen).length + unsentItems.length;
  return (
    <RowGroup>
      <ListRow
        icon="message-alert-outline"
        tone="warning"
        title={t('clientRequests.title')}
        subtitle={
          count > 0
            ? t('clientRequests.openCount', { count })
            : t('clientRequests.noOpenRequests')
        }
        onPress={() => navigation.navigate('ClientRequests')}
      />
    </RowGroup>
  );
}
