import { screen } from '@testing-library/react-native';

import errors from '@/i18n/locales/en/errors.json';

import { buildBuilding, buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  captureRequestBody,
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

const building = buildBuilding();
const otherBuilding = buildBuilding({ name: 'Old Mill' });
const disabledUser = buildUser({ active: false });
const plan = {
  id: 'plan',
  buildingId: building.id,
  title: 'Meter round',
  description: '',
  assigneeId: disabledUser.id,
  checklistTemplateId: null,
  startDate: '2027-01-31',
  localTime: '09:00:00',
  intervalCount: 3,
  intervalUnit: 'month',
  paused: false,
  nextDate: '2027-04-30',
  version: 1,
};

function openPlans(plans) {
  return openFromMoreTab(/Recurring jobs/, {
    user: buildUser({ role: 'manager', fullName: 'Nora Pärn' }),
    records: {
      plans,
      users: [disabledUser],
      buildings: [building, otherBuilding, buildBuilding({ archived: true })],
    },
  });
}

async function fillNewPlanForm(device) {
  device.datePicker.pickedDate = new Date(2027, 0, 31);
  await pressButton('New plan');
  await pressButton('Select all 2 objects');
  await fillField('Title', 'Meter round');
  await pressButton('First visit: Choose');
  await pressButton('Confirm date');
}

it('marks a plan whose assignee is disabled', async () => {
  await openPlans([plan]);

  expect(
    await screen.findByRole('button', { name: /Meter round/ }),
  ).toHaveTextContent(/Every 3 months.*Needs a new assignee/);
});

it('creates plans for every active building', async () => {
  const { api, device } = await openPlans([]);
  api.setHandler('POST /plans', () => ({ items: [] }));

  await fillNewPlanForm(device);

  expect(
    await captureRequestBody(api, 'POST /plans', 'Create plan'),
  ).toMatchObject({
    buildingIds: [building.id, otherBuilding.id],
    startDate: '2027-01-31',
    localTime: '09:00',
    intervalCount: 1,
    intervalUnit: 'month',
  });
});

it('keeps the input of a refused edit', async () => {
  const { api } = await openPlans([plan]);
  api.setHandler('PATCH /plans/*', () =>
    createErrorResponse(409, 'version_conflict'),
  );
  await pressButton(/Meter round/);

  await fillField('Title', 'Pump round');
  await pressButton('Save');

  expect(
    await screen.findByText(errors.codes.version_conflict),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pump round');
});

it('lists a plan that was created offline as queued', async () => {
  const { api, device } = await openPlans([]);
  await fillNewPlanForm(device);
  api.isOffline = true;

  await pressButton('Create plan');

  expect(
    await screen.findByRole('button', { name: /Meter round/ }),
  ).toHaveTextContent(/Queued/);
  expect(screen.queryByText('No recurring jobs yet')).not.toBeOnTheScreen();
});
