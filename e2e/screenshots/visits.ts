import {
  getButton,
  getField,
  getVisibleText,
  pressButton,
} from '../support/locators';
import {
  changePhoneSetting,
  createPhotoFile,
  drawSignature,
  goOffline,
} from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshotFixtures';
import {
  addMaterial,
  addPhotos,
  addVisitJob,
  completeChecklist,
  getResult,
  JOB_TITLE,
  openJob,
  openStep,
  waitForPdf,
} from '../support/visit';

test('Visit', async ({ company, openApp, capture }) => {
  const { technician } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await goOffline(page);
  await getButton(page, 'Start visit').click();
  await getResult(page, 'Heat exchanger free of leaks', 'OK').click();
  await capture('visit-checklist');

  await completeChecklist(page);
  await getField(page, 'Reading: Meter reading').clear();
  await openStep(page, 'Act');
  await getButton(page, 'Close visit').click();
  await capture('visit-checklist-blocked');

  await getField(page, 'Reading: Meter reading').fill('4266.9');
  await getButton(page, 'Continue').click();
  await addPhotos(page, [
    await createPhotoFile(page, { color: 'slategray' }),
    await createPhotoFile(page, { color: 'peru' }),
  ]);
  await addMaterial(page, 'Gasket DN32', '2');
  await capture('visit-attachments');
  await page.getByRole('button', { name: 'Gasket DN32' }).click();
  await capture('visit-material');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Continue').click();
  await getField(page, 'Work summary').fill(
    'Replaced the gasket and topped up.',
  );
  await capture('visit-act');
  await getField(page, "Signer's name").fill('Anna Berg');
  await getButton(page, 'Tap to sign').click();
  await drawSignature(page.getByRole('img', { name: 'Signature pad' }));
  await capture('visit-signature');
  await getButton(page, 'Done').click();
  await getButton(page, 'Sign again').scrollIntoViewIfNeeded();
  await capture('visit-act-signed');

  await getField(page, "Client's remarks").fill('A');
  await capture('visit-change-after-signing');
  await pressButton(page, 'Keep the signature');

  await getButton(page, 'Generate PDF').click();
  await waitForPdf(page);
  await capture('visit-pdf');
  await getButton(page, 'Back').click();

  await getButton(page, 'Close visit').click();
  await expect(getButton(page, 'View visit')).toBeVisible();
  await capture('visit-queued');
  await getButton(page, 'View visit').click();
  await capture('visit-closed');
});

test('Rework', async ({ openApp, capture }) => {
  const page = await openApp(getDemoAccount('technician'));
  await pressButton(page, /Replace the pump seal/);
  await pressButton(page, 'Start rework');
  await capture('visit-rework');
  await changePhoneSetting(page, 'cameraDenied', true);
  await openStep(page, 'Photos and materials');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await capture('visit-camera-denied');
});

test('A visit without a checklist', async ({ company, openApp, capture }) => {
  const technician = await company.addUser('technician');
  await company.addJob({
    title: JOB_TITLE,
    buildingId: (await company.addBuilding()).id,
    assigneeId: technician.id,
    season: 'summer',
  });
  const page = await openApp(technician);
  await openJob(page);
  await pressButton(page, 'Start visit');
  await capture('visit-checklist-empty');
  await pressButton(page, 'Continue');
  await capture('visit-attachments-empty');
});
