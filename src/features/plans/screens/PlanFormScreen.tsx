import { useTranslation } from 'react-i18next';

import { TemplateField, useAssigneeOptions } from '@/features/jobs';
import {
  MissingRecordScreen,
  StackScreen,
  useEditableRecord,
} from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import type { Plan } from '@/services/api/types';
import {
  Button,
  ButtonRow,
  InlineMessage,
  SelectField,
  Text,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { BuildingsField } from '../components/BuildingsField';
import { RecurrenceFields } from '../components/RecurrenceFields';
import { usePlanForm } from '../hooks/usePlanForm';

interface PlanFormProps {
  plan: Plan | undefined;
  buildingId: string | undefined;
}

function PlanForm({ plan, buildingId }: PlanFormProps) {
  const { t } = useTranslation();
  const { control, save, isBusy, error, ...actions } = usePlanForm(
    plan,
    buildingId,
  );
  const assigneeOptions = useAssigneeOptions(plan?.assigneeId, null);
  return (
    <StackScreen
      title={t(plan ? 'plans.editPlan' : 'plans.newPlan')}
      action={
        plan && {
          icon: 'trash-can-outline',
          label: t('plans.delete.action'),
          onPress: () => actions.deletePlan(plan),
        }
      }
      error={error}
      footer={
        plan ? (
          <ButtonRow>
            <Button
              label={t(
                plan.paused ? 'plans.resume.action' : 'plans.pause.action',
              )}
              icon={plan.paused ? 'play' : 'pause'}
              variant="secondary"
              onPress={() =>
                plan.paused ? actions.resumePlan(plan) : actions.pausePlan(plan)
              }
            />
            <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
          </ButtonRow>
        ) : (
          <Button
            label={t('plans.form.create')}
            isBusy={isBusy}
            onPress={save}
          />
        )
      }
    >
      {plan?.paused && (
        <InlineMessage
          tone="warning"
          icon="pause"
          message={t('plans.form.pausedNote')}
        />
      )}
      <BuildingsField control={control} isLocked={plan !== undefined} />
      <TextField
        control={control}
        name="title"
        label={t('jobs.fields.title')}
        placeholder={t('jobs.form.titlePlaceholder')}
        enterKeyHint="done"
      />
      <RecurrenceFields control={control} />
      <Text variant="secondary">
        {plan
          ? t('plans.form.editNote')
          : t('plans.form.createNote', { count: limits.planHorizonDays })}
      </Text>
      <SelectField
        control={control}
        name="assigneeId"
        label={t('jobs.fields.assignee')}
        options={assigneeOptions}
        emptyMessage={t('jobs.form.noAssignees')}
        isOptional
      />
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

export function PlanFormScreen({ route }: ScreenProps<'PlanForm'>) {
  const { t } = useTranslation();
  const { planId, buildingId } = route.params ?? {};
  const plan = useEditableRecord('plans', planId);
  return planId && !plan ? (
    <MissingRecordScreen title={t('plans.editPlan')} />
  ) : (
    <PlanForm plan={plan} buildingId={buildingId} />
  );
}
