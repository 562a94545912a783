// The main screens in each translation, where longer texts may clip.
import { pickLanguage } from '../support/language';
import { getButton, openTab } from '../support/locators';
import { getDemoAccount, test } from '../support/screenshotFixtures';
import { addVisitJob, openJob, openStep } from '../support/visit';

for (const language of ['es', 'fr'] as const) {
  test(`Sign-in in ${language}`, async ({ openApp, capture }) => {
    await openApp(undefined, { locale: language });
    await capture(`${language}-sign-in`);
  });

  test(`Manager in ${language}`, async ({ openApp, capture }) => {
    const page = await openApp(getDemoAccount('manager'));
    const { workspace, jobs, more } = await pickLanguage(page, language);
    await capture(`${language}-more`);
    for (const [name, label] of Object.entries({
      buildings: workspace.tabs.BuildingsTab,
      approvals: workspace.tabs.ApprovalsTab,
      schedule: workspace.tabs.ScheduleTab,
      jobs: workspace.tabs.JobsTab,
    })) {
      await openTab(page, label);
      await capture(`${language}-${name}`);
    }
    await getButton(page, jobs.newJob).click();
    await capture(`${language}-job-form`);
    await page.reload();
    await openTab(page, workspace.tabs.MoreTab);
    await page.getByRole('button', { name: more.links.Reports.title }).click();
    await capture(`${language}-reports`);
  });

  test(`Property manager in ${language}`, async ({ openApp, capture }) => {
    const page = await openApp(getDemoAccount('propertyManager'));
    const { workspace } = await pickLanguage(page, language);
    await openTab(page, workspace.tabs.QuotesTab);
    await capture(`${language}-quotes`);
  });

  test(`Technician in ${language}`, async ({ company, openApp, capture }) => {
    const { technician } = await addVisitJob(company);
    const page = await openApp(technician);
    const { workspace, visits } = await pickLanguage(page, language);
    await openTab(page, workspace.tabs.MyJobsTab);
    await capture(`${language}-my-jobs`);
    await openJob(page);
    await capture(`${language}-job-detail`);
    await getButton(page, visits.start).click();
    await capture(`${language}-visit-checklist`);
    await openStep(page, visits.steps.Act);
    await capture(`${language}-visit-act`);
  });
}
