import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCodeMessage, getRefusalMessage } from '@/features/workspace';
import type { OutboxItem } from '@/services/outbox/types';
import { useObservable } from '@/services/runtime/useObservable';
import {
  useSyncStatus,
  useVisitDrafts,
  useWorkspace,
} from '@/services/workspace/hooks';
import {
  Card,
  IconTile,
  InlineMessage,
  Pill,
  PillRow,
  ProgressBar,
  Text,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { countUploadedFiles } from '../utils/uploadRows';
import { RefusedVisitActions } from './RefusedVisitActions';
import { RefusedWriteDetails } from './RefusedWriteDetails';

const APPEARANCES = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  sent: { icon: 'check', tone: 'success' },
} as const;

function QueuedItemDetails({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isOffline } = useSyncStatus();
  const count = item.mediaKeys.length;
  const done = countUploadedFiles(item);
  const progressText = t('uploads.fileProgress', { done, count });
  return (
    <>
      {count > 0 && (
        <View style={tw`gap-1.5`}>
          <ProgressBar label={progressText} progress={done / count} />
          <Text variant="secondary">{progressText}</Text>
        </View>
      )}
      {item.errorCode && !isOffline && (
        <Text variant="secondary">{getErrorCodeMessage(item.errorCode)}</Text>
      )}
    </>
  );
}

export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const sendingIds = useObservable(useWorkspace().outbox.sendingIds);
  const isSending = item.state === 'queued' && sendingIds.includes(item.id);
  const state = isSending ? 'sending' : item.state;
  const isVisit = item.label.action === 'closeVisit';
  const RefusalActions = isVisit ? RefusedVisitActions : RefusedWriteDetails;
  const hasDraft = useVisitDrafts().has(item.id);
  // A refused item has buttons of its own.
  const visitScreen = (
    {
      sent: 'ActReview',
      queued: hasDraft ? 'Act' : null,
      failed: null,
    } as const
  )[item.state];

  return (
    <Card
      hasError={state === 'failed'}
      onPress={
        isVisit && visitScreen
          ? () => navigation.navigate(visitScreen, { visitId: item.id })
          : undefined
      }
      style={tw`gap-2.5`}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile {...APPEARANCES[state]} />
        <View style={tw`flex-1`}>
          <Text variant="label">{item.label.subject}</Text>
          <Text variant="secondary" style={tw`mb-1.5`}>
            {joinDetails(
              t(`writeActions.${item.label.action}`),
              format.formatDateTime(item.delivery?.sentAt ?? item.createdAt),
            )}
          </Text>
          <PillRow>
            <Pill
              label={t(`uploads.states.${state}`)}
              tone={APPEARANCES[state].tone}
            />
          </PillRow>
        </View>
      </View>
      {item.state === 'queued' && <QueuedItemDetails item={item} />}
      {item.state === 'failed' && (
        <>
          <InlineMessage message={getRefusalMessage(item)} />
          {/* The key resets the buttons' busy state when the row is recycled. */}
          <RefusalActions key={item.id} item={item} />
        </>
      )}
    </Card>
  );
}
