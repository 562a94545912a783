import type { Page } from '@playwright/test';
import { test as base, expect } from '../support/fixtures';
import { Mailbox } from '../support/Mailbox';
import { createUniqueEmail } from '../support/TestCompany';

const test = base.extend<{ mailbox: Mailbox }>({
  mailbox: async ({}, provide) => {
    const mailbox = new Mailbox();
    await provide(mailbox);
    await mailbox.stop();
  },
});

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByLabel('New password').fill('my-own-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('a mailed code resets the password and signs out the other phone', async ({
  company,
  mailbox,
  openApp,
}) => {
  const technician = await company.addUser('technician');
  const oldPhone = await openApp(technician);
  const page = await openApp();

  await page
    .getByRole('textbox', { name: 'Work email' })
    .fill(technician.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await submitCode(page, await mailbox.waitForCode(technician.email));

  await expect(page.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
  await expect(oldPhone.getByText('Your session has ended')).toBeVisible();
});

test('an invited person signs in with the mailed code', async ({
  company,
  mailbox,
  openApp,
}) => {
  const email = createUniqueEmail('invited');
  const adminPage = await openApp(company.admin);
  await adminPage.getByRole('tab', { name: 'More' }).click();
  await adminPage.getByRole('button', { name: /^People/ }).click();
  await adminPage.getByRole('button', { name: 'New person' }).click();
  await adminPage.getByRole('textbox', { name: 'Full name' }).fill('Ida Ilves');
  await adminPage.getByRole('textbox', { name: 'Email' }).fill(email);
  await adminPage.getByRole('switch', { name: 'Send an invitation' }).click();
  await adminPage.getByRole('button', { name: 'Save' }).click();
  await expect(adminPage.getByText('Invited', { exact: true })).toBeVisible();

  const page = await openApp();
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'I have an invitation' }).click();
  await submitCode(page, await mailbox.waitForCode(email));

  await expect(page.getByRole('heading', { name: 'My Jobs' })).toBeVisible();
  await expect(adminPage.getByText('Invited', { exact: true })).toBeHidden();
});
