import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { logFailure } from '@/services/runtime/logFailure';
import { useClaims } from '@/services/workspace/hooks';
import { InlineMessage } from '@/shared/components';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { getPermissionProblem } from '../utils/permissionProblem';

export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { permissions, push } = useDevice();
  const { role } = useClaims();
  const { data: permission, refetch } = useNotificationPermission();
  const problem = permission && getPermissionProblem(permission, role);
  if (!problem) {
    return null;
  }
  const resolveProblem = {
    denied: () => permissions.openSettings(),
    undetermined: () => push.register(),
    inexact: () => permissions.openExactAlarmSettings(),
  }[problem];

  return (
    <InlineMessage
      tone={problem === 'denied' ? 'warning' : 'info'}
      icon={problem === 'denied' ? 'bell-off-outline' : 'alarm'}
      title={t(`reminders.permission.${problem}.title`)}
      message={t(`reminders.permission.${problem}.message`)}
      action={{
        label: t(`reminders.permission.${problem}.action`),
        onPress: () =>
          resolveProblem()
            .then(() => refetch())
            .catch(logFailure('notification permission change')),
      }}
    />
  );
}
