import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import more from '@/i18n/locales/en/more.json';

import { buildNotice, buildUser } from '../../support/factories';
import { openMoreTab } from '../../support/renderInWorkspace';
import { renderApp } from '../../support/renderApp';

async function openMenu(options = {}) {
  const app = await renderApp(options);
  await openMoreTab();
  await screen.findByText(app.user.email);
  return app;
}

async function openSignOutQuestion() {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
}

it.each([
  ['technician', ['Buildings']],
  ['propertyManager', []],
  [
    'manager',
    ['MyTable', 'Plans', 'Reports', 'Import', 'Departments', 'Templates'],
  ],
  [
    'admin',
    [
      'MyTable',
      'Plans',
      'Reports',
      'Import',
      'Users',
      'Departments',
      'Templates',
      'CompanySettings',
    ],
  ],
])('lists the screens of a %s', async (role, roleRoutes) => {
  await openMenu({ user: buildUser({ role }) });

  const shownRoutes = Object.entries(more.links)
    .filter(([, link]) => screen.queryByText(link.subtitle))
    .map(([route]) => route);

  expect(new Set(shownRoutes)).toEqual(
    new Set([...roleRoutes, 'Uploads', 'ChangePassword']),
  );
});

it('counts unread notices on the bell of a manager', async () => {
  await openMenu({
    user: buildUser({ role: 'manager' }),
    records: {
      notices: [buildNotice({ read: false }), buildNotice({ read: true })],
    },
  });

  expect(
    screen.getByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeOnTheScreen();
});

it('shows the banner when the connection is lost', async () => {
  const { device } = await openMenu();

  act(() => device.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Offline' })).toBeOnTheScreen();
});

it('signs out after a confirmation', async () => {
  await openMenu();
  await openSignOutQuestion();

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

it('stays signed in when the confirmation is cancelled', async () => {
  const { api } = await openMenu();
  await openSignOutQuestion();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() =>
    expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen(),
  );

  expect(api.getRequests('POST /auth/logout')).toEqual([]);
});
