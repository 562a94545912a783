import { useNavigation } from '@react-navigation/native';

import { getErrorCodeMessage, QueuedPill } from '@/features/workspace';
import type { OutboxItem } from '@/services/outbox/types';
import { ListRow, RowGroup } from '@/shared/components';

export function UnsentRequestRow({ item }: { item: OutboxItem }) {
  const navigation = useNavigation();
  const refusalCode = item.state === 'failed' ? item.errorCode : null;
  return (
    <RowGroup>
      <ListRow
        icon="message-alert-outline"
        tone={refusalCode ? 'danger' : 'warning'}
        title={item.label.subject}
        subtitle={refusalCode && getErrorCodeMessage(refusalCode)}
        trailing={<QueuedPill recordId={item.recordId} />}
        onPress={() => navigation.navigate('Uploads')}
      />
    </RowGroup>
  );
}
