import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  fillField,
  openFromMoreTab,
  pressButton,
  reconnect,
} from '../../support/userActions';

async function createDepartmentOffline() {
  const app = await openFromMoreTab(/Departments/, {
    user: buildUser({ role: 'manager' }),
  });
  await pressButton('New department');
  await fillField('Name', 'Plumbing');
  app.api.isOffline = true;
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen(),
  );
  return app;
}

it('lists a record that was created offline as queued', async () => {
  await createDepartmentOffline();

  expect(screen.getByRole('button', { name: /Plumbing/ })).toHaveTextContent(
    /Queued/,
  );
});

it('replaces the queued row with the delivered record', async () => {
  const app = await createDepartmentOffline();
  const department = { id: 'plumbing', name: 'Plumbing', version: 1 };
  app.api.records.departments = [department];
  app.api.setHandler('POST /departments', () => department);

  app.api.isOffline = false;
  await reconnect(app.device);

  await waitFor(() =>
    expect(screen.queryByText('Queued')).not.toBeOnTheScreen(),
  );
  expect(screen.getAllByText('Plumbing')).toHaveLength(1);
});

it('shows the reason in the row of a refused creation', async () => {
  const app = await createDepartmentOffline();
  app.api.setHandler('POST /departments', () =>
    createErrorResponse(403, 'forbidden'),
  );

  app.api.isOffline = false;
  await reconnect(app.device);

  expect(
    await screen.findByText("Your role doesn't allow this."),
  ).toBeOnTheScreen();
});

it('shows no empty state under a queued record', async () => {
  await createDepartmentOffline();

  expect(screen.queryByText('No departments yet')).not.toBeOnTheScreen();
});
