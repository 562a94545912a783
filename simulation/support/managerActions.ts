import { RefusalError } from './api';
import type { Company } from './Company';
import { incrementCounter } from './counters';

/** Maps any non-negative `index` to an element of `items`. */
export function selectItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

async function decideAct(company: Company, index: number, isApproval: boolean) {
  const { items } = await company.api.call('GET', '/acts?status=submitted');
  const act = selectItem(items, index);
  if (!act) {
    throw new RefusalError('no act awaits a decision');
  }
  const refusal = act.conflictReason ? 'dismiss' : 'reject';
  await company.api.call(
    'POST',
    `/acts/${act.id}/decision`,
    isApproval
      ? { decision: 'approve' }
      : { decision: refusal, reason: 'Check it again' },
  );
}

function editBuilding(company: Company, index: number, getChanges) {
  const buildingId = selectItem(company.buildingIds, index);
  return company.editRecord('buildings', buildingId, getChanges);
}

/** `index` selects the job, building or act. */
export const MANAGER_ACTIONS = {
  reassignJob: (company: Company, index: number) =>
    company.editRecord('jobs', selectItem(company.jobIds, index), job => ({
      assigneeId: company.technicians.find(({ id }) => id !== job.assigneeId)
        .id,
    })),
  cancelJob: ({ api, jobIds }: Company, index: number) =>
    api.call('POST', `/jobs/${selectItem(jobIds, index)}/cancel`),
  // New jobs go to the first building, which therefore stays active.
  archiveBuilding: ({ api, buildingIds }: Company) =>
    api.call('POST', `/buildings/${buildingIds[1]}/archive`),
  approveAct: (company: Company, index: number) =>
    decideAct(company, index, true),
  rejectAct: (company: Company, index: number) =>
    decideAct(company, index, false),
  editTemplate: (company: Company) =>
    company.editRecord('templates', company.templateId, ({ items }) => ({
      items: [...items.slice(1), { equipmentKind: 'pump', text: 'New item' }],
    })),
  replacePump: (company: Company, index: number) =>
    editBuilding(company, index, () => ({
      equipment: [{ kind: 'pump', label: 'New pump' }],
    })),
  toggleClientLink: (company: Company, index: number) =>
    editBuilding(company, index, ({ managerUserIds }) => ({
      managerUserIds: managerUserIds.length > 0 ? [] : [company.client.id],
    })),
};

/** An action that the record's state forbids is skipped, and not counted. */
export async function runManagerAction(company: Company, { name, index }) {
  try {
    await MANAGER_ACTIONS[name](company, index);
    incrementCounter(`manager: ${name}`);
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      throw error;
    }
  }
}
