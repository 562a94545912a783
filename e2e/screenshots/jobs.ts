import type { Page } from '@playwright/test';
import { failRequests, stallRequests, SYNC_URL } from '../support/forcedStates';
import {
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/locators';
import { goOffline } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';
import { submitSignInForm } from '../support/signIn';

async function chooseBuilding(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Object: Choose');
  await page.getByRole('radio', { name }).click();
}

test('Jobs of a new company', async ({ company, openApp, capture }) => {
  const page = await openApp(company.admin);
  await expect(getButton(page, 'Next: add an object')).toBeVisible();
  await capture('jobs-setup');
  await company.addBuilding();
  const technician = await company.addUser('technician');
  await expect(getButton(page, 'Next: create a job')).toBeVisible();
  await capture('jobs-setup-last-step');
  await pressButton(page, 'Next: create a job');
  await pressButton(page, 'Create job');
  await capture('job-form-errors');

  const technicianPage = await openApp(technician);
  await expect(getVisibleText(technicianPage, 'No jobs for you')).toBeVisible();
  await capture('my-jobs-empty');
});

test('First load of Jobs', async ({ openApp, capture }) => {
  const page = await openApp();
  const resumeSync = await stallRequests(page, SYNC_URL);
  await submitSignInForm(page, getDemoAccount('manager'));
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
  await capture('jobs-loading');
  await resumeSync();
});

test('Failed first load of Jobs', async ({ openApp, capture }) => {
  const page = await openApp();
  await failRequests(page, SYNC_URL);
  await submitSignInForm(page, getDemoAccount('manager'));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('jobs-error');
});

test("A manager's jobs", async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('manager'));
  await expect(getButton(page, /without a time/)).toBeVisible();
  await capture('jobs');
  await openTab(page, 'This week');
  await capture('jobs-week');
  await pressButton(page, /without a time/);
  await capture('job-list');
  await page.getByRole('searchbox').fill('chimney');
  await capture('job-list-no-results');
  await pressButton(page, 'Back');

  await goOffline(page);
  await openTab(page, 'Today');
  await pressButton(page, 'New job');
  await chooseBuilding(page, 'Birch Residences');
  await getField(page, 'Title').fill('Bleed the top-floor radiators');
  await capture('job-form');
  await pressButton(page, 'Create job');
  await expect(getButton(page, /Bleed the top-floor.*Queued/)).toBeVisible();
  await capture('jobs-queued');
});

test('My Jobs', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await expect(getButton(page, /Replace the mixing valve/)).toBeVisible();
  await capture('my-jobs');
  await goOffline(page);
  await capture('my-jobs-offline');
  await pressButton(page, 'Search jobs');
  await page.getByRole('searchbox').fill('chimney');
  await capture('my-jobs-no-results');
});

test('A job with long texts', async ({ company, openApp, capture }) => {
  const technician = await company.addUser('technician', {
    fullName: 'Maximiliane Konstantine von Hohenberg-Lichtenstein',
  });
  const building = await company.addBuilding({
    name: 'St Bartholomew and All Angels Residential Care Home, Wing B',
    address: '1128 Great Northern Railway Terrace, Upper Kingsbridge',
  });
  await company.addJob({
    title: 'Replace both circulation pumps and rebalance the east risers',
    type: 'request',
    buildingId: building.id,
    assigneeId: technician.id,
    agreedTime: new Date().toISOString(),
    season: 'autumn',
  });
  const page = await openApp(company.admin);
  await expect(getButton(page, /Replace both/)).toBeVisible();
  await capture('jobs-long');
  await pressButton(page, /Replace both/);
  await capture('job-detail-long');
});
