// Arranges a job for a technician, and operates the screens of its visit.
import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '@/services/api/types';
import { readData } from './api';
import { getButton, getField } from './locators';
import { chooseFiles, drawSignature, type ChosenFile } from './phone';
import type { TestCompany } from './TestCompany';

export const JOB_TITLE = 'Heating unit inspection';

interface VisitJobOptions {
  items?: Schemas['TemplateItemInput'][];
  building?: Partial<Schemas['BuildingCreate']>;
}

const DEFAULT_ITEMS: Schemas['TemplateItemInput'][] = [
  { equipmentKind: 'heatingUnit', text: 'Heat exchanger free of leaks' },
  {
    equipmentKind: 'waterMeter',
    text: 'Meter reading',
    needsReading: true,
    unit: 'm³',
  },
  { equipmentKind: 'waterMeter', text: 'Seal intact' },
];

export async function addVisitJob(
  company: TestCompany,
  { items = DEFAULT_ITEMS, building: buildingFields }: VisitJobOptions = {},
) {
  const technician = await company.addUser('technician');
  const building = await company.addBuilding({
    equipment: [
      { kind: 'heatingUnit', label: 'Heating unit HU-1', serial: '77-20418' },
      { kind: 'waterMeter', label: 'Cold water meter', serial: '30551962' },
    ],
    ...buildingFields,
  });
  const template = await readData(
    company.admin.api.POST('/templates', {
      body: { name: 'Monthly round', items },
    }),
  );
  const job = await company.addJob({
    title: JOB_TITLE,
    buildingId: building.id,
    assigneeId: technician.id,
    checklistTemplateId: template.id,
    agreedTime: new Date().toISOString(),
  });
  return { technician, job };
}

/** Waits until the server has `count` acts of the job, and returns the latest one's visit. */
export async function waitForVisit(
  company: TestCompany,
  jobId: string,
  count = 1,
) {
  const { api } = company.admin;
  const fetchActs = async () =>
    (await readData(api.GET('/jobs/{id}', { params: { path: { id: jobId } } })))
      .acts;
  await expect.poll(fetchActs).toHaveLength(count);
  const id = (await fetchActs())[count - 1]!.visitId;
  return readData(api.GET('/visits/{id}', { params: { path: { id } } }));
}

export function getResult(page: Page, item: string, result: string): Locator {
  return page
    .getByRole('radiogroup', { name: item, exact: true })
    .getByRole('radio', { name: result });
}

export async function openJob(page: Page): Promise<void> {
  await page.getByRole('button', { name: JOB_TITLE }).click();
}

export async function openStep(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Answers the default checklist. */
export async function completeChecklist(page: Page): Promise<void> {
  await getResult(page, 'Heat exchanger free of leaks', 'Fault').click();
  await getField(page, 'Comment: Heat exchanger free of leaks').fill(
    'Drip at the lower flange',
  );
  await getResult(page, 'Meter reading', 'OK').click();
  await getField(page, 'Reading: Meter reading').fill('4266,9');
  await getResult(page, 'Seal intact', 'OK').click();
}

export async function addPhotos(
  page: Page,
  files: ChosenFile[],
): Promise<void> {
  await getButton(page, 'Add photo').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), files);
  await expect(getButton(page, `Remove photo ${files.length}`)).toBeVisible();
}

export async function addMaterial(
  page: Page,
  name: string,
  quantity: string,
): Promise<void> {
  await getButton(page, 'Add material').click();
  await getField(page, 'Material').fill(name);
  await getField(page, 'Quantity').fill(quantity);
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Material')).toBeHidden();
}

export async function signAct(page: Page): Promise<void> {
  await getField(page, "Signer's name").fill('Anna Berg');
  await getButton(page, 'Tap to sign').click();
  await drawSignature(page.getByRole('img', { name: 'Signature pad' }));
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Sign again')).toBeVisible();
}

/** Takes the default checklist from Job Detail to a signed act. */
export async function signVisit(
  page: Page,
  photos: ChosenFile[] = [],
): Promise<void> {
  await getButton(page, 'Start visit').click();
  await completeChecklist(page);
  if (photos.length > 0) {
    await openStep(page, 'Photos and materials');
    await addPhotos(page, photos);
  }
  await openStep(page, 'Act');
  await signAct(page);
}

/** Waits until the screen's PDF has been drawn. */
export async function waitForPdf(page: Page): Promise<void> {
  await expect(getButton(page, 'Share PDF')).toBeVisible();
  await expect(
    page.getByLabel('Loading').filter({ visible: true }),
  ).toBeHidden();
}
