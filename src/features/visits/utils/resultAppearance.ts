import type { IconName } from '@/shared/components';
import type { Tone } from '@/theme';

import type { AnswerResult } from './checklist';

/** In display order. */
export const ANSWER_RESULTS: AnswerResult[] = ['ok', 'fault', 'na'];

export const RESULT_APPEARANCE: Record<
  AnswerResult,
  { tone: Tone; icon?: IconName }
> = {
  ok: { tone: 'success', icon: 'check' },
  fault: { tone: 'danger', icon: 'alert-outline' },
  na: { tone: 'neutral' },
};
