import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Building, Job } from '@/services/api/types';
import { useRecord, useWorkspace } from '@/services/workspace/hooks';
import { Avatar, ListRow, RowGroup } from '@/shared/components';
import { joinDetails } from '@/shared/utils';

import { ChecklistSummaryRow } from './ChecklistSummaryRow';

interface JobFactsProps {
  job: Job;
  building: Building | undefined;
  onAssign?(): void;
}

/** The building, its notes, the checklist and the assignee. */
export function JobFacts({ job, building, onAssign }: JobFactsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useWorkspace();
  const template = useRecord('templates', job.checklistTemplateId);
  const assignee = useRecord('users', job.assigneeId);
  return (
    <RowGroup>
      {building && (
        <ListRow
          title={building.name}
          subtitle={joinDetails(
            building.address,
            building.archived && t('jobs.detail.archived'),
          )}
          icon="office-building-outline"
          onPress={() =>
            navigation.navigate('BuildingDetail', { buildingId: building.id })
          }
        />
      )}
      {building?.notes ? (
        <ListRow
          title={t('jobs.detail.buildingNotes')}
          subtitle={building.notes}
          icon="note-text-outline"
          tone="warning"
        />
      ) : null}
      {template && building && (
        <ChecklistSummaryRow template={template} building={building} />
      )}
      {assignee && (assignee.id !== userId || onAssign) && (
        <ListRow
          title={assignee.fullName}
          subtitle={joinDetails(
            t('jobs.fields.assignee'),
            assignee.active === false && t('jobs.detail.inactiveAssignee'),
          )}
          leading={<Avatar name={assignee.fullName} />}
          onPress={onAssign}
        />
      )}
      {job.assigneeId === null && (
        <ListRow
          title={t('jobs.detail.unassigned')}
          icon="account-question-outline"
          tone="neutral"
          onPress={onAssign}
        />
      )}
    </RowGroup>
  );
}
