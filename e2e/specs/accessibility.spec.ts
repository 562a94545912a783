import type { Page } from '@playwright/test';
import { findAxeViolations } from '../support/accessibility';
import { findLayoutDefects } from '../support/findLayoutDefects';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import {
  applyVariant,
  DEFAULT_VARIANT,
  LARGE_TEXT_VARIANT,
} from '../support/variants';
import { addVisitJob, openJob, openStep } from '../support/visit';

async function expectAccessibleScreen(page: Page, name: string): Promise<void> {
  await applyVariant(page, LARGE_TEXT_VARIANT);
  expect.soft(await page.evaluate(findLayoutDefects), name).toEqual([]);
  expect.soft(await findAxeViolations(page), name).toEqual([]);
}

for (const role of ['manager', 'technician', 'propertyManager'] as const) {
  test(`every tab of a ${role} passes axe and fits at 200% text`, async ({
    company,
    openApp,
  }) => {
    const { technician } = await addVisitJob(company);
    const page = await openApp(
      role === 'technician' ? technician : await company.addUser(role),
    );

    for (const tab of await page
      .getByRole('tablist')
      .last()
      .getByRole('tab')
      .all()) {
      await tab.click();
      await expectAccessibleScreen(page, await tab.innerText());
    }
  });
}

test('every step of a visit passes axe and fits at 200% text', async ({
  company,
  openApp,
}) => {
  const { technician } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await expectAccessibleScreen(page, 'Job');
  await getButton(page, 'Start visit').click();

  for (const step of ['Checklist', 'Photos and materials', 'Act']) {
    await openStep(page, step);
    await expectAccessibleScreen(page, step);
  }
});

test('a focused field stays in view when a keyboard shrinks the screen', async ({
  company,
  openApp,
}) => {
  const KEYBOARD_HEIGHT = 380;
  const { width, height } = DEFAULT_VARIANT.viewport;
  const { technician } = await addVisitJob(company);
  const page = await openApp(technician);
  await openJob(page);
  await getButton(page, 'Start visit').click();
  const field = page.getByRole('textbox', { name: 'Reading: Meter reading' });
  await field.click();

  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });

  await expect(field).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
});
