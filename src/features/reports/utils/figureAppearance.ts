import type { IconName } from '@/shared/components';
import type { Tone } from '@/theme';

export const FIGURE_NAMES = [
  'jobsDone',
  'onTime',
  'onSite',
  'openFaults',
  'approvedQuotes',
] as const;

export type FigureName = (typeof FIGURE_NAMES)[number];

export const FIGURE_APPEARANCE: Record<
  FigureName,
  { icon: IconName; tone: Tone }
> = {
  jobsDone: { icon: 'check-decagram-outline', tone: 'success' },
  onTime: { icon: 'calendar-check-outline', tone: 'info' },
  onSite: { icon: 'clock-outline', tone: 'review' },
  openFaults: { icon: 'alert-outline', tone: 'danger' },
  approvedQuotes: { icon: 'cash-multiple', tone: 'warning' },
};
