import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText } from '../support/locators';
import {
  chooseFiles,
  createPhotoFile,
  goOffline,
  goOnline,
} from '../support/phone';
import { addClientBuilding } from '../support/quotes';
import { submitVisit } from '../support/submitVisit';

const TITLE = 'No hot water';

test('a client reports a problem offline and follows it to the approved act', async ({
  company,
  openApp,
}) => {
  const { client, building } = await addClientBuilding(company);
  const manager = await company.addUser('manager');
  const technician = await company.addUser('technician');
  const page = await openApp(client);
  const expectStage = (stage: string) =>
    expect(page.getByLabel(`Now: ${stage}.`)).toBeVisible();

  await test.step('the client reports it with a photo, offline', async () => {
    await page.getByRole('tab', { name: 'My Table' }).click();
    await page.getByRole('button', { name: building.name }).click();
    await goOffline(page);
    await getButton(page, 'Report a problem').click();
    await page.getByRole('textbox', { name: 'What is wrong?' }).fill(TITLE);
    await getButton(page, 'Add photo').click();
    await chooseFiles(getButton(page, 'Choose from gallery'), [
      await createPhotoFile(page),
    ]);
    await expect(getButton(page, 'Remove photo 1')).toBeVisible();
    await getButton(page, 'Send request').click();
    await expect(page.getByRole('button', { name: TITLE })).toContainText(
      'Queued',
    );

    await goOnline(page);
    await page.getByRole('button', { name: /No hot water.*Received/ }).click();
    await expectStage('Received');
  });

  await test.step('the manager finds it among the jobs to plan, and quotes it', async () => {
    const managerPage = await openApp(manager);
    await managerPage
      .getByRole('button', { name: '1 job without a time' })
      .click();
    await managerPage
      .getByRole('button', { name: /No hot water.*Harbour House/ })
      .click();
    await expect(
      getVisibleText(managerPage, `Reported by ${client.fullName}`),
    ).toBeVisible();
    await expect(
      managerPage.getByRole('button', { name: /^Photo 1/ }),
    ).toBeVisible();
    await managerPage.getByRole('button', { name: 'Attach a quote' }).click();
    await managerPage.getByRole('textbox', { name: 'Amount' }).fill('180,50');
    await managerPage
      .getByRole('textbox', { name: 'What the price covers' })
      .fill('New mixing valve');
    await getButton(managerPage, 'Send quote').click();
    await expectStage('Quoted');
  });

  await test.step('the client approves the quote', async () => {
    await getButton(page, 'Approve').click();
    await page.getByRole('radio', { name: 'Autumn' }).click();
    await getButton(page, 'Approve for autumn').click();
    await expectStage('Planned');
  });

  await test.step('the work is done, and the client opens its act', async () => {
    const { changes } = await readData(manager.api.GET('/sync'));
    const job = changes.jobs[0]!;
    await readData(
      manager.api.PATCH('/jobs/{id}', {
        params: { path: { id: job.id } },
        body: {
          version: 'version' in job ? job.version : 0,
          assigneeId: technician.id,
        },
      }),
    );
    const { act } = await submitVisit(technician, job.id);
    await expectStage('In progress');

    await readData(
      manager.api.POST('/acts/{id}/decision', {
        params: { path: { id: act.id } },
        body: { decision: 'approve' },
      }),
    );
    await expectStage('Done');
    await page.getByRole('button', { name: `Act ${act.number}` }).click();
    await expect(page.getByRole('button', { name: /Share/ })).toBeVisible();
  });
});
