import { screen } from '@testing-library/react-native';

import { buildUser } from '../../support/factories';
import { createErrorResponse } from '../../support/fakeApi';
import {
  captureRequestBody,
  fillField,
  openFromMoreTab,
  pressButton,
} from '../../support/userActions';

const department = { id: 'heating', name: 'Heating', version: 3 };

function openDepartments(users = []) {
  return openFromMoreTab(/Departments/, {
    user: buildUser({ role: 'manager' }),
    records: {
      departments: [department],
      users,
    },
  });
}

it('creates a department', async () => {
  const { api } = await openDepartments();
  await pressButton('New department');
  await fillField('Name', 'Plumbing');

  expect(await captureRequestBody(api, 'POST /departments', 'Save')).toEqual({
    name: 'Plumbing',
  });
});

it('renames a department', async () => {
  const { api } = await openDepartments();
  await pressButton(/Heating/);
  await fillField('Name', 'Boilers');

  expect(
    await captureRequestBody(api, 'PATCH /departments/heating', 'Save'),
  ).toEqual({ name: 'Boilers', version: 3 });
});

it('shows why the server refused a deletion', async () => {
  const { api } = await openDepartments();
  api.setHandler('DELETE /departments/*', () =>
    createErrorResponse(409, 'department_in_use'),
  );
  await pressButton(/Heating/);

  await pressButton('Delete department');
  await pressButton('Delete');

  expect(
    await screen.findByText(/Move this department's people/),
  ).toBeOnTheScreen();
});

it('offers no deletion of a department with members', async () => {
  await openDepartments([buildUser({ departmentId: department.id })]);

  await pressButton(/1 person/);

  expect(
    await screen.findByText(/^To delete this department/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Delete department')).not.toBeOnTheScreen();
});
