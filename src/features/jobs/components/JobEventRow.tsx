import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobEvent } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { type IconName, IconTile, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { type Tone, useTheme } from '@/theme';

import { describeEvent, listEventDetails } from '../utils/jobHistory';
import { CommentCard } from './CommentCard';

type ChangeKind = Exclude<JobEvent['kind'], 'commented'>;

const APPEARANCES: Record<ChangeKind, { icon: IconName; tone: Tone }> = {
  created: { icon: 'plus', tone: 'info' },
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  photosAdded: { icon: 'camera-outline', tone: 'neutral' },
  started: { icon: 'play', tone: 'primary' },
  submitted: { icon: 'file-sign', tone: 'review' },
  conflict: { icon: 'alert-outline', tone: 'danger' },
  approved: { icon: 'check-decagram-outline', tone: 'success' },
  rejected: { icon: 'file-undo-outline', tone: 'danger' },
  dismissed: { icon: 'file-cancel-outline', tone: 'neutral' },
  quoteAttached: { icon: 'cash-clock', tone: 'warning' },
  quoteRevised: { icon: 'cash-clock', tone: 'warning' },
  quoteWithdrawn: { icon: 'cash-remove', tone: 'neutral' },
  quoteApproved: { icon: 'cash-check', tone: 'success' },
  quoteRejected: { icon: 'cash-remove', tone: 'danger' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

export function JobEventRow({ event }: { event: JobEvent }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const actor = useRecord('users', event.actorId);
  if (event.kind === 'commented') {
    return (
      <CommentCard
        authorId={event.actorId}
        text={event.text ?? ''}
        createdAt={event.createdAt}
      />
    );
  }
  return (
    <View accessible style={tw`flex-row gap-3 px-[15px] py-1`}>
      {/* A newer server may send a kind that this build does not know. */}
      <IconTile
        {...(APPEARANCES[event.kind] ?? APPEARANCES.edited)}
        size={32}
      />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label">{describeEvent(event, actor?.fullName)}</Text>
        {listEventDetails(event, format).map(detail => (
          <Text key={detail} variant="secondary" color="foreground">
            {detail}
          </Text>
        ))}
        <Text variant="secondary">
          {joinDetails(
            format.formatDateTime(event.createdAt),
            event.byPlan && event.actorId !== null && t('jobs.history.byPlan'),
          )}
        </Text>
      </View>
    </View>
  );
}
