import { addDays, setHours, startOfToday } from 'date-fns';
import { readData } from '../support/api';
import { goOffline } from '../support/phone';
import { expect, test } from '../support/screenshotFixtures';

function getTime(dayOffset: number, hour: number): string {
  return setHours(addDays(startOfToday(), dayOffset), hour).toISOString();
}

test('Jobs of a new company', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await expect(page.getByText('Plan your first job')).toBeVisible();
  await capture('jobs-setup');

  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('button', { name: 'Create job' }).click();
  await capture('job-form-errors');
});

test('Jobs, My Jobs and Job Detail', async ({ company, openApp, capture }) => {
  const technician = await company.addUser('technician', {
    fullName: 'Marta Kask',
  });
  const building = await company.addBuilding({
    name: 'Birch Residences',
    address: '31 Mill Road',
    notes: 'Basement, door B. Key box by the bins.',
    equipment: [{ kind: 'heatingUnit', label: 'HU-1' }],
  });
  const { changes } = await readData(company.admin.api.GET('/sync'));
  for (const fields of [
    { title: 'Replace the mixing valve', agreedTime: getTime(-2, 9) },
    {
      title: 'Heating unit inspection',
      description:
        'Residents on the top floor report cool radiators. Check the supply temperature first.',
      agreedTime: getTime(0, 10),
      checklistTemplateId: changes.templates?.[0]?.id,
    },
    {
      title: 'Dripping stop valve',
      agreedTime: getTime(0, 13),
      assigneeId: null,
    },
    {
      title: 'Noise from the circulation pump',
      type: 'request',
      agreedTime: getTime(0, 14),
    },
    { title: 'Flush the heat exchanger', season: 'summer' },
  ] as const) {
    await company.addJob({
      buildingId: building.id,
      assigneeId: technician.id,
      ...fields,
    });
  }

  const page = await openApp(company.admin);
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  await expect(page.getByText('Dripping stop valve')).toBeVisible();
  await capture('jobs');
  await page.getByRole('tab', { name: 'This week' }).click();
  await capture('jobs-week');
  await pressButton('Search jobs');
  await capture('job-list');
  await pressButton('Heating unit inspection');
  await capture('job-detail-manager');
  await pressButton('More actions');
  await capture('job-menu');
  await pressButton('Edit job');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await capture('job-form');
  await pressButton('Assignee: Marta Kask');
  await capture('job-assignee');

  const technicianPage = await openApp(technician);
  await expect(technicianPage.getByText('2 days late')).toBeVisible();
  await goOffline(technicianPage);
  await technicianPage.getByText('Heating unit inspection').click();
  await capture('job-detail');
  await technicianPage.getByRole('button', { name: 'Start visit' }).click();
  await expect(
    technicianPage.getByRole('progressbar', { name: 'Checklist' }),
  ).toBeVisible();
  await technicianPage.getByRole('button', { name: 'Back' }).click();
  await expect(
    technicianPage.getByRole('button', { name: 'Continue visit' }),
  ).toBeVisible();
  await technicianPage.getByRole('button', { name: 'Back' }).click();
  await capture('my-jobs-offline');
});
