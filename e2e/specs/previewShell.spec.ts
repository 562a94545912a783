import accounts from '../../dev/accounts.json';
import { expect, test } from '../support/fixtures';

test('choosing a demo account submits its credentials', async ({ openApp }) => {
  const { email, password } = accounts[0]!;
  const page = await openApp(undefined, {
    viewport: { width: 1280, height: 960 },
  });
  const loginRequest = page.waitForRequest('**/auth/login');

  await page.getByRole('button', { name: email }).click();

  expect((await loginRequest).postDataJSON()).toEqual({ email, password });
});
