import { type InferType, object, string } from 'yup';

import { calculateSeasonDeadline, type Season } from '@/features/jobs';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { parseDate, requiredChoice, toZonedTime } from '@/shared/utils';

export const WORK_TIME_MODES = ['season', 'slot'] as const;

export const workTimeSchema = object({
  mode: string().oneOf(WORK_TIME_MODES).required(),
  season: string<Season | ''>()
    .defined()
    .when('mode', {
      is: 'season',
      then: schema =>
        schema.required(() => i18n.t('quotes.approval.seasonRequired')),
    }),
  agreedTime: string()
    .defined()
    .when('mode', {
      is: 'slot',
      then: () =>
        requiredChoice().test(
          'future',
          () => i18n.t('errors.fields.in_past'),
          value => value === '' || parseDate(value) > new Date(),
        ),
    }),
});

export type WorkTimeValues = InferType<typeof workTimeSchema>;

type WorkTime = Pick<
  Schemas['QuoteDecisionCreate'],
  'season' | 'agreedTime' | 'deadline'
>;

/** Returns the chosen time with its deadline in the company's `timeZone`. */
export function getWorkTime(
  { mode, season, agreedTime }: WorkTimeValues,
  now: Date,
  timeZone: string | undefined,
): WorkTime {
  return mode === 'season' && season !== ''
    ? { season, deadline: calculateSeasonDeadline(season, now, timeZone) }
    : { agreedTime, deadline: toZonedTime(agreedTime, timeZone).date };
}
