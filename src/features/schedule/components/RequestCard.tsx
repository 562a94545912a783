import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueuedPill, useIsManager } from '@/features/workspace';
import type { ScheduleRequest } from '@/services/api/types';
import { useIsQueued, useWorkspace } from '@/services/workspace/hooks';
import {
  Button,
  ButtonRow,
  Card,
  IconTile,
  Pill,
  PillRow,
  Text,
} from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import type { RequestActions } from '../hooks/useRequestActions';
import { isPending } from '../hooks/useScheduleRequests';
import { useUserName } from '../hooks/useSchedules';
import { ENTRY_APPEARANCE, STATUS_TONES } from '../utils/appearance';
import { formatDateRange } from '../utils/scheduleFormat';
import {
  filterShiftsByDates,
  getUserSchedule,
  isApprovedHoliday,
} from '../utils/userSchedule';

interface RequestCardProps {
  request: ScheduleRequest;
  actions: RequestActions;
}

function RequestButtons({ request, actions }: RequestCardProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const isAuthor = useWorkspace().userId === request.userId;
  const renderButton = (
    actionName: Parameters<RequestActions['runAction']>[0],
  ) => (
    <Button
      variant="danger"
      label={t(`schedule.actions.${actionName}.label`)}
      onPress={() => actions.runAction(actionName, request)}
    />
  );
  if (!isPending(request)) {
    return isManager && isApprovedHoliday(request) && renderButton('cancel');
  }
  if (!isManager) {
    return renderButton('withdraw');
  }
  return (
    <ButtonRow>
      {renderButton(isAuthor ? 'withdraw' : 'decline')}
      <Button
        label={t('schedule.requests.approve')}
        onPress={() => actions.startApproval(request)}
      />
    </ButtonRow>
  );
}

export function RequestCard({ request, actions }: RequestCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const getUserName = useUserName();
  const isAuthor = useWorkspace().userId === request.userId;
  const isQueued = useIsQueued(request.id);
  const needsDecision = useIsManager() && isPending(request);
  const { id, userId, kind, from, to, status, decidedBy, note } = request;
  const details = joinDetails(
    formatDateRange(format, from, to),
    needsDecision &&
      kind === 'holiday' &&
      t('schedule.requests.affectedShifts', {
        count: filterShiftsByDates(
          getUserSchedule(actions.schedules, userId),
          from,
          to,
        ).length,
      }),
  );
  const statusLabel = decidedBy
    ? t(
        `schedule.decidedBy.${status === 'approved' ? 'approved' : 'declined'}`,
        { name: getUserName(decidedBy) },
      )
    : t('schedule.requests.pending');
  return (
    <Card style={tw`gap-2.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile {...ENTRY_APPEARANCE[kind]} />
        <View style={tw`flex-1`}>
          <Text variant="rowTitle">
            {joinDetails(
              !isAuthor && getUserName(userId),
              t(`schedule.kinds.${kind}`),
            )}
          </Text>
          <Text variant="secondary">{details}</Text>
        </View>
      </View>
      {note ? <Text>{note}</Text> : null}
      {(!needsDecision || isQueued) && (
        <PillRow>
          <Pill label={statusLabel} tone={STATUS_TONES[status]} />
          <QueuedPill recordId={id} />
        </PillRow>
      )}
      {!isQueued && (
        <RequestButtons key={id} request={request} actions={actions} />
      )}
    </Card>
  );
}
