import type { Control } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import type { RecordEdit } from '@/features/workspace';
import {
  buildCreateJobRequest,
  buildUpdateJobRequest,
} from '@/services/api/endpoints/jobs.api';
import { limits } from '@/services/api/generated/limits';
import type { Job } from '@/services/api/types';
import type { Write } from '@/services/outbox/types';
import { optionalText, requiredChoice, requiredText } from '@/shared/utils';

import type { Season } from './seasons';

export const jobFormSchema = object({
  buildingId: requiredChoice<string>(),
  type: requiredChoice<Job['type']>(),
  title: requiredText(limits.maxTitleLength),
  description: optionalText(limits.maxLongTextLength),
  assigneeId: string().defined(),
  agreedTime: string().defined(),
  season: string<Season | ''>().defined(),
  deadline: string().defined(),
  checklistTemplateId: string().defined(),
});

export type JobFormValues = InferType<typeof jobFormSchema>;

export interface JobFieldProps {
  control: Control<JobFormValues>;
}

export function getJobFormValues(job: Partial<Job>): JobFormValues {
  return {
    buildingId: job.buildingId ?? '',
    type: job.type ?? 'job',
    title: job.title ?? '',
    description: job.description ?? '',
    assigneeId: job.assigneeId ?? '',
    agreedTime: job.agreedTime ?? '',
    season: job.season ?? '',
    deadline: job.deadline ?? '',
    checklistTemplateId: job.checklistTemplateId ?? '',
  };
}

/** Leaves `undefined` as it is, so that an unchanged field stays out of the JSON. */
function convertEmptyToNull<Value extends string>(
  value: Value | '' | undefined,
): Value | null | undefined {
  return value === '' ? null : value;
}

function buildJobBody<Values extends Partial<JobFormValues>>(values: Values) {
  const {
    assigneeId,
    agreedTime,
    season,
    deadline,
    checklistTemplateId,
    ...requiredFields
  } = values;
  return {
    ...requiredFields,
    assigneeId: convertEmptyToNull(assigneeId),
    agreedTime: convertEmptyToNull(agreedTime),
    season: convertEmptyToNull<Season>(season),
    deadline: convertEmptyToNull(deadline),
    checklistTemplateId: convertEmptyToNull(checklistTemplateId),
  };
}

/** Creates a job when `jobId` is undefined. */
export function buildJobWrite(
  jobId: string | undefined,
  { values, changes, version }: RecordEdit<JobFormValues>,
): Write<Job> {
  if (jobId === undefined) {
    return {
      request: buildCreateJobRequest(buildJobBody(values)),
      label: { action: 'createJob', subject: values.title },
    };
  }
  // The server recalculates the deadline of a season that arrives without one.
  const fields = changes.season
    ? { ...changes, deadline: values.deadline }
    : changes;
  return {
    request: buildUpdateJobRequest(jobId, { ...buildJobBody(fields), version }),
    recordId: jobId,
    label: { action: 'updateJob', subject: values.title },
  };
}
