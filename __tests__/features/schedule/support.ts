import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { openTab } from '../../support/renderInWorkspace';
import { colleague, heating, manager, technician } from './factories';

const WEDNESDAY_MORNING = new Date('2027-07-07T10:00');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(WEDNESDAY_MORNING.getTime());
});

export function renderSchedule(user, records = {}) {
  const users = [technician, colleague, manager].filter(
    other => other !== user,
  );
  return renderApp({
    user,
    records: { users, departments: [heating], ...records },
  });
}

export async function openSchedule(user, records = {}) {
  const app = await renderSchedule(user, records);
  await openTab(/^Schedule/);
  await screen.findByText('Heating');
  return app;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function pickValue(device, label: string, localTime: string) {
  device.datePicker.pickedDate = new Date(localTime);
  await pressButton(new RegExp(`^${label}:`));
  await pressButton('Confirm date');
}
