import type { ScheduleRequest } from '@/services/api/types';
import type { IconName } from '@/shared/components';
import type { Tone } from '@/theme';

import { crossesMidnight, type ShiftHours } from './userSchedule';

export const ENTRY_APPEARANCE = {
  holiday: { icon: 'palm-tree', tone: 'warning' },
  shift: { icon: 'clock-outline', tone: 'primary' },
  nightShift: { icon: 'weather-night', tone: 'review' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export const STATUS_TONES: Record<ScheduleRequest['status'], Tone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
};

export function getShiftAppearance(hours: ShiftHours) {
  return ENTRY_APPEARANCE[crossesMidnight(hours) ? 'nightShift' : 'shift'];
}
