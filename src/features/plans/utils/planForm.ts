import { array, type InferType, object, string } from 'yup';

import type { RecordEdit } from '@/features/workspace';
import { i18n } from '@/i18n';
import {
  buildCreatePlansRequest,
  buildUpdatePlanRequest,
} from '@/services/api/endpoints/plans.api';
import { limits } from '@/services/api/generated/limits';
import type { Plan } from '@/services/api/types';
import type { Write } from '@/services/outbox/types';
import {
  fromTimeValue,
  optionalText,
  requiredChoice,
  requiredText,
  toTimeValue,
} from '@/shared/utils';

export const INTERVAL_UNITS: Plan['intervalUnit'][] = ['week', 'month', 'year'];

const DEFAULT_LOCAL_TIME = '09:00';

/** Returns null unless `text` is a whole number within the server's limits. */
export function parseIntervalCount(text: string): number | null {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return count >= 1 && count <= limits.maxPlanIntervalCount ? count : null;
}

export const planFormSchema = object({
  buildingIds: array(string().defined())
    .defined()
    .min(1, () => i18n.t('plans.form.noBuildings'))
    .max(limits.maxPlanBuildings, () =>
      i18n.t('plans.form.tooManyBuildings', { max: limits.maxPlanBuildings }),
    ),
  title: requiredText(limits.maxTitleLength),
  description: optionalText(limits.maxLongTextLength),
  assigneeId: string().defined(),
  checklistTemplateId: string().defined(),
  startDate: requiredChoice<string>(),
  localTime: requiredChoice<string>(),
  intervalCount: string()
    .defined()
    .test(
      'intervalCount',
      () =>
        i18n.t('plans.form.invalidCount', { max: limits.maxPlanIntervalCount }),
      text => parseIntervalCount(text) !== null,
    ),
  intervalUnit: requiredChoice<Plan['intervalUnit']>(),
});

export type PlanFormValues = InferType<typeof planFormSchema>;

export function getPlanFormValues(plan: Partial<Plan>): PlanFormValues {
  return {
    buildingIds: plan.buildingId ? [plan.buildingId] : [],
    title: plan.title ?? '',
    description: plan.description ?? '',
    assigneeId: plan.assigneeId ?? '',
    checklistTemplateId: plan.checklistTemplateId ?? '',
    startDate: plan.startDate ?? '',
    localTime: toTimeValue(plan.localTime ?? DEFAULT_LOCAL_TIME),
    intervalCount: String(plan.intervalCount ?? 1),
    intervalUnit: plan.intervalUnit ?? 'month',
  };
}

/** Creates a plan for each building when `planId` is undefined. */
export function buildPlanWrite(
  planId: string | undefined,
  { values, changes, version }: RecordEdit<PlanFormValues>,
): Write {
  const body = {
    ...values,
    assigneeId: values.assigneeId || null,
    checklistTemplateId: values.checklistTemplateId || null,
    localTime: fromTimeValue(values.localTime),
    intervalCount: Number(values.intervalCount),
  };
  if (planId === undefined) {
    return {
      request: buildCreatePlansRequest(body),
      label: { action: 'createPlans', subject: values.title },
    };
  }
  const changedFields = Object.fromEntries(
    Object.entries(body).filter(([name]) => name in changes),
  );
  return {
    request: buildUpdatePlanRequest(planId, { ...changedFields, version }),
    recordId: planId,
    label: { action: 'updatePlan', subject: values.title },
  };
}
