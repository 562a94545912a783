import { useTranslation } from 'react-i18next';

import {
  MissingRecordScreen,
  StackScreen,
  useEditableRecord,
} from '@/features/workspace';
import type { Job } from '@/services/api/types';
import {
  Button,
  InlineMessage,
  PickerField,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { AssigneeField } from '../components/AssigneeField';
import { BuildingField } from '../components/BuildingField';
import { TemplateField } from '../components/TemplateField';
import { TimingFields } from '../components/TimingFields';
import { useJobForm } from '../hooks/useJobForm';

const JOB_TYPES: Job['type'][] = ['job', 'request'];

interface JobFormProps {
  job: Job | undefined;
  /** The initial values of a new job. */
  defaults: Partial<Job>;
}

function JobForm({ job, defaults }: JobFormProps) {
  const { t } = useTranslation();
  const { form, save, isBusy, error } = useJobForm(job, defaults);
  const { control, formState } = form;
  // The invalid field may be scrolled out of view.
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  return (
    <StackScreen
      title={t(job ? 'jobs.editJob' : 'jobs.newJob')}
      error={hasFieldErrors ? t('errors.codes.validation_failed') : error}
      footer={
        <Button
          label={t(job ? 'common.save' : 'jobs.form.create')}
          isBusy={isBusy}
          onPress={save}
        />
      }
    >
      <BuildingField
        control={control}
        isLocked={job?.buildingLocked ?? false}
      />
      <TextField
        control={control}
        name="title"
        label={t('jobs.fields.title')}
        placeholder={t('jobs.form.titlePlaceholder')}
        enterKeyHint="done"
      />
      <PickerField
        control={control}
        name="type"
        label={t('jobs.fields.type')}
        options={JOB_TYPES.map(value => ({
          value,
          label: t(`jobs.types.${value}`),
        }))}
      />
      {job?.status === 'quoted' ? (
        <InlineMessage tone="info" message={t('jobs.form.quotePending')} />
      ) : (
        <TimingFields control={control} />
      )}
      <AssigneeField control={control} />
      <TemplateField control={control} name="checklistTemplateId" />
      <TextField
        control={control}
        name="description"
        label={t('jobs.fields.description')}
        multiline
        isOptional
      />
    </StackScreen>
  );
}

export function JobFormScreen({ route }: ScreenProps<'JobForm'>) {
  const { t } = useTranslation();
  const { jobId, ...defaults } = route.params ?? {};
  const job = useEditableRecord('jobs', jobId);
  if (jobId && !job) {
    return <MissingRecordScreen title={t('jobs.editJob')} />;
  }
  return <JobForm job={job} defaults={defaults} />;
}
