import type { ActSummary } from '@/services/api/types';
import type { Tone } from '@/theme';

export const ACT_STATUS_TONES: Record<ActSummary['status'], Tone> = {
  submitted: 'review',
  approved: 'success',
  rejected: 'danger',
  dismissed: 'neutral',
};
