import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, setHours, startOfToday } from 'date-fns';

import { buildBuilding, buildJob, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const building = buildBuilding({ notes: 'Key box by the bins' });
export const technician = buildUser();
export const manager = buildUser({ role: 'manager', fullName: 'Nora Pärn' });

export function getNoon(dayOffset: number) {
  return setHours(addDays(startOfToday(), dayOffset), 12).toISOString();
}

/** A job of `technician` in `building`, at noon today. */
export function buildTodayJob(overrides = {}) {
  return buildJob({
    buildingId: building.id,
    assigneeId: technician.id,
    agreedTime: getNoon(0),
    ...overrides,
  });
}

export function renderJobs(user, jobs, records = {}) {
  const users = [technician, manager].filter(other => other !== user);
  return renderApp({
    user,
    records: { jobs, users, buildings: [building], ...records },
  });
}

export async function chooseOption(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
