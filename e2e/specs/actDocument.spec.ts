// The preview rasterizes the act, so this prints its HTML as Android's WebView does.
import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { createPhotoFile } from '../support/phone';
import {
  addMaterial,
  addPhotos,
  addVisitJob,
  completeChecklist,
  getResult,
  openJob,
  signAct,
} from '../support/visit';

const BUILDING_NAME = 'Łódź, Тепловой узел №2';
const COMMENT = '<b>Leak</b> & "rust" at 4 m³ °C';
const ROW_COUNT = 120;
const PHOTO_COUNT = 20;

/** Presses Generate PDF, and returns the HTML that the app hands to the renderer. */
async function generateActHtml(page: Page): Promise<string> {
  const capture = await page.evaluateHandle(() => ({
    html: new Promise<string>(resolve => {
      new MutationObserver(() => {
        const frame = document.querySelector<HTMLIFrameElement>(
          'body > iframe[srcdoc]',
        );
        if (frame) {
          resolve(frame.srcdoc);
        }
      }).observe(document.body, { childList: true });
    }),
  }));
  await getButton(page, 'Generate PDF').click();
  return capture.evaluate(({ html }) => html);
}

async function readPdfPages(pdf: Buffer) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  return Promise.all(
    Array.from({ length: document.numPages }, async (_, index) => {
      const page = await document.getPage(index + 1);
      const { items } = await page.getTextContent();
      const { fnArray } = await page.getOperatorList();
      return {
        text: items
          .map(item => ('str' in item ? item.str || ' ' : ''))
          .join(' ')
          .replace(/\s+/g, ''),
        imageCount: fnArray.filter(code => code === OPS.paintImageXObject)
          .length,
      };
    }),
  );
}

/** A PDF has no reliable spaces, so text is compared without them. */
function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

test('a long act prints with intact text, repeated headers and an unsplit signature', async ({
  company,
  openApp,
}, testInfo) => {
  const itemTexts = Array.from(
    { length: ROW_COUNT },
    (_, index) => `Check point (${index + 1})`,
  );
  const { technician } = await addVisitJob(company, {
    building: { name: BUILDING_NAME },
    items: itemTexts.map(text => ({ equipmentKind: 'heatingUnit', text })),
  });
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await getResult(page, 'Check point (1)', 'Fault').click();
  await getField(page, 'Comment: Check point (1)').fill(COMMENT);
  await getButton(page, 'Rest OK').click();
  await getButton(page, 'Continue').click();
  const photo = await createPhotoFile(page, { width: 400, height: 300 });
  await addPhotos(page, Array(PHOTO_COUNT).fill(photo));
  await addMaterial(page, 'Gasket DN32', '2');
  await getButton(page, 'Continue').click();
  await signAct(page);

  const html = await generateActHtml(page);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await writeFile(testInfo.outputPath('act.pdf'), pdf);

  const pages = await readPdfPages(pdf);
  const fullText = pages.map(({ text }) => text).join('');
  for (const text of [company.name, BUILDING_NAME, COMMENT, ...itemTexts]) {
    expect(fullText).toContain(removeSpaces(text));
  }
  const checklistPages = pages.filter(({ text }) =>
    text.includes('Checkpoint'),
  );
  expect(checklistPages.length).toBeGreaterThan(2);
  for (const { text } of checklistPages) {
    expect(text).toContain('EquipmentCheckResultHeatingunitHU-1');
  }
  expect(pages.reduce((sum, { imageCount }) => sum + imageCount, 0)).toBe(
    PHOTO_COUNT + 1,
  );
  expect(pages.at(-1)!.text).toContain(
    removeSpaces(
      'I confirm the work above was done. Anna Berg, for the client Signed',
    ),
  );
});

test("a French company's act is French on an English phone", async ({
  company,
  openApp,
}) => {
  const { api } = company.admin;
  const { changes } = await readData(api.GET('/sync'));
  const { version } = changes.companies[0]!;
  await readData(api.PATCH('/company', { body: { version, language: 'fr' } }));
  const { technician } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  await completeChecklist(page);
  await getButton(page, 'Continue').click();
  await addMaterial(page, 'Joint DN32', '2');
  await getButton(page, 'Continue').click();
  await signAct(page);

  const html = await generateActHtml(page);

  const frenchDate = new Date().toLocaleDateString('fr-FR', {
    dateStyle: 'long',
  });
  for (const text of [
    'lang="fr"',
    'Rapport d’intervention',
    'Défaut',
    '4266,9 m³',
    '2 pce',
    frenchDate,
    'Anna Berg, pour le client',
  ]) {
    expect(html).toContain(text);
  }
});
