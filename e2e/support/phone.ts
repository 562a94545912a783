// Operates the simulated phone: its network, pickers and notifications.
import type { Locator, Page } from '@playwright/test';
import { format } from 'date-fns/format';
import type { PhoneSetting } from '../../dev/phoneSettings';
import type {} from '../../dev/previewControls';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function waitForAppStart(page: Page): Promise<void> {
  await page.waitForFunction(() => 'previewControls' in window);
}

export async function changePhoneSetting(
  page: Page,
  setting: PhoneSetting,
  isOn: boolean,
): Promise<void> {
  await waitForAppStart(page);
  await page.evaluate(
    change => window.previewControls.changeSetting(change.setting, change.isOn),
    { setting, isOn },
  );
}

/** Turns off the browser's network and turns on airplane mode. */
export async function goOffline(page: Page): Promise<void> {
  await changePhoneSetting(page, 'airplaneMode', true);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await changePhoneSetting(page, 'airplaneMode', false);
}

/** Starts the app afresh with its stored data. An offline phone stays offline. */
export async function restartApp(page: Page): Promise<void> {
  const wasOffline = await page.evaluate(() => !navigator.onLine);
  // The page itself needs the network. Airplane mode still blocks the API.
  await page.context().setOffline(false);
  await page.goto('/');
  await waitForAppStart(page);
  await page.context().setOffline(wasOffline);
}

/** Returns a JPEG of one CSS `color`, large enough to be resized by default. */
export async function createPhotoFile(
  page: Page,
  { color = 'steelblue', width = 2000, height = 1500 } = {},
): Promise<ChosenFile> {
  const dataUri = await page.evaluate(
    photo => {
      const canvas = document.createElement('canvas');
      canvas.width = photo.width;
      canvas.height = photo.height;
      const context = canvas.getContext('2d')!;
      context.fillStyle = photo.color;
      context.fillRect(0, 0, photo.width, photo.height);
      return canvas.toDataURL('image/jpeg');
    },
    { color, width, height },
  );
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUri.replace(/^.*,/, ''), 'base64'),
  };
}

/** Presses `button` and answers the camera, gallery or document picker. */
export async function chooseFiles(
  button: Locator,
  files: ChosenFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(files);
}

export async function drawSignature(pad: Locator): Promise<void> {
  const { mouse } = pad.page();
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  const pointCount = 24;

  await mouse.move(x + width * 0.15, y + height * 0.5);
  await mouse.down();
  for (let index = 1; index <= pointCount; index++) {
    const progress = index / pointCount;
    await mouse.move(
      x + width * (0.15 + 0.65 * progress + 0.05 * Math.sin(index * 0.9)),
      y + height * (0.5 - 0.3 * (1 - progress) * Math.cos(index * 0.9)),
    );
  }
  await mouse.up();
}

/** Fills the open date, time or date-and-time picker, and confirms it. */
export async function pickDateTime(page: Page, value: Date): Promise<void> {
  const picker = page.getByRole('form', { name: 'Date and time picker' });
  await picker.waitFor();
  for (const input of await picker.locator('input').all()) {
    const isDate = (await input.getAttribute('type')) === 'date';
    await input.fill(format(value, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
  }
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Locates the tappable banner of the latest notification. */
export function getNotificationBanner(page: Page): Locator {
  return page.getByLabel('System notification').getByRole('button').first();
}
