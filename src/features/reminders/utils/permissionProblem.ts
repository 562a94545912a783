import type { Role } from '@/services/api/types';
import type { PermissionStatus } from '@/services/device/types';

export type PermissionProblem = 'denied' | 'undetermined' | 'inexact';

export function getPermissionProblem(
  permission: { status: PermissionStatus; canScheduleExactAlarms: boolean },
  role: Role,
): PermissionProblem | null {
  if (permission.status === 'denied') {
    return 'denied';
  }
  // A property manager is never an assignee, and so has no reminders.
  if (role === 'propertyManager') {
    return null;
  }
  if (permission.status === 'undetermined') {
    return 'undetermined';
  }
  return permission.canScheduleExactAlarms ? null : 'inexact';
}
