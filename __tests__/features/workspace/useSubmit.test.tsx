import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { StackScreen, useSubmit } from '@/features/workspace';
import { Button, TextField } from '@/shared/components';

import { createErrorResponse } from '../../support/fakeApi';
import { renderInWorkspace } from '../../support/renderInWorkspace';

function DepartmentForm() {
  const form = useForm({ defaultValues: { name: 'Heating' } });
  const { submit, error } = useSubmit(form);
  const save = form.handleSubmit(body =>
    submit(
      {
        request: { method: 'post', path: '/departments', body },
        label: { action: 'createDepartment', subject: body.name },
      },
      'Department saved',
    ),
  );
  return (
    <StackScreen
      title="Department"
      error={error}
      footer={<Button label="Save" onPress={save} />}
    >
      <TextField control={form.control} name="name" label="Name" />
    </StackScreen>
  );
}

async function saveForm(handler) {
  const { api } = await renderInWorkspace(DepartmentForm);
  api.setHandler('POST /departments', handler);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('confirms a write that was sent', async () => {
  await saveForm(() => ({ id: 'department-1' }));

  expect(await screen.findByText('Department saved')).toBeOnTheScreen();
});

it('says that a write is queued when the server fails', async () => {
  await saveForm(() => createErrorResponse(503, 'service_unavailable'));

  expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByText(/1 upload waiting/)).toBeOnTheScreen();
});

it('shows a field error at its field only', async () => {
  await saveForm(() =>
    createErrorResponse(422, 'validation_failed', { name: 'too_long' }),
  );

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
  expect(
    screen.queryByText('Some details need correcting.'),
  ).not.toBeOnTheScreen();
});

it('shows an inline error when the form lacks the refused field', async () => {
  await saveForm(() =>
    createErrorResponse(422, 'validation_failed', { version: 'invalid' }),
  );

  expect(
    await screen.findByText('Some details need correcting.'),
  ).toBeOnTheScreen();
});

it('shows a general message for an unknown error code', async () => {
  await saveForm(() => createErrorResponse(409, 'added_later'));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
