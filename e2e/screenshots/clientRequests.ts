import { getButton } from '../support/locators';
import { getDemoAccount, test } from '../support/screenshotFixtures';

test('Client requests', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('propertyManager'));
  await page.getByRole('tab', { name: 'My Table' }).click();
  await capture('requests-my-table');
  await page.getByRole('button', { name: 'Birch Residences' }).click();
  await capture('requests-building');
  await page.getByRole('button', { name: /open job/ }).click();
  await capture('requests-building-jobs');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: 'Requests' }).click();
  await capture('requests-list');
  await page
    .getByRole('button', { name: 'Water on the plant room floor' })
    .click();
  await capture('requests-progress');
  await getButton(page, 'Back').click();
  await getButton(page, 'Report a problem').click();
  await capture('requests-form');
});
