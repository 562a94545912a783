import type { Page } from '@playwright/test';
import { readData } from '../support/api';
import { test as base } from '../support/screenshotFixtures';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

const test = base.extend<{ morePage: Page }>({
  morePage: async ({ company, openApp }, provide) => {
    const { id: departmentId } = await readData(
      company.admin.api.POST('/departments', { body: { name: 'Heating' } }),
    );
    await company.addUser('technician', {
      fullName: 'Marta Kask',
      departmentId,
    });
    await company.addUser('propertyManager');
    const page = await openApp(company.admin);
    await page.getByRole('tab', { name: 'More' }).click();
    await provide(page);
  },
});

test('People and the account screens', async ({ morePage: page, capture }) => {
  await clickButton(page, /^People/);
  await capture('people');
  await clickButton(page, 'New person');
  await clickButton(page, 'Save');
  await capture('person-new-errors');
  await clickButton(page, 'Back');
  await clickButton(page, 'Marta Kask');
  await capture('person-edit');
  await clickButton(page, 'Set a new password');
  await capture('person-password');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await clickButton(page, 'Alice Admin');
  await capture('profile');
  await clickButton(page, 'Change password');
  await capture('change-password');
});

test('Departments, settings and templates', async ({
  morePage: page,
  capture,
}) => {
  await clickButton(page, /^Departments/);
  await capture('departments');
  await clickButton(page, 'Heating');
  await capture('department-edit');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await clickButton(page, 'Company settings');
  await capture('company-settings');
  await clickButton(page, 'Back');
  await clickButton(page, 'Checklist templates');
  await capture('templates');
  await clickButton(page, /^Heating unit/);
  await capture('template-editor');
  await clickButton(page, /^Edit Primary supply/);
  await capture('template-item');
});
