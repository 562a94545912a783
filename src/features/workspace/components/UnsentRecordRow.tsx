import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OutboxItem } from '@/services/outbox/types';
import { ListRow, PillRow, RowGroup } from '@/shared/components';

import { getErrorCodeMessage } from '../utils/errorMessages';
import { QueuedPill } from './QueuedPill';

/** Stands for a created record that has not reached the server. */
export function UnsentRecordRow({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusalCode = item.state === 'failed' ? item.errorCode : null;
  return (
    <RowGroup>
      <ListRow
        icon={refusalCode ? 'alert-circle-outline' : 'cloud-upload-outline'}
        tone={refusalCode ? 'danger' : 'warning'}
        title={item.label.subject}
        subtitle={
          refusalCode
            ? getErrorCodeMessage(refusalCode)
            : t(`writeActions.${item.label.action}`)
        }
        onPress={() => navigation.navigate('Uploads')}
      >
        {!refusalCode && (
          <PillRow>
            <QueuedPill recordId={item.recordId} />
          </PillRow>
        )}
      </ListRow>
    </RowGroup>
  );
}
