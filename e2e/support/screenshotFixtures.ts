import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Role } from '@/services/api/types';
import accounts from '../../dev/accounts.json';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { findAxeViolations } from './accessibility';
import type { Credentials } from './api';
import { findLayoutDefects } from './findLayoutDefects';
import { expect, test as base } from './fixtures';
import { applyVariant, DEFAULT_VARIANT, getSelectedVariants } from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** Roles and labels are the same in every variant. Contrast is not. */
const AXE_VARIANT_NAMES = ['light-390', 'dark-390'];

interface ScreenshotFixtures {
  /**
   * Writes screenshots/<variant>/<name>.png for each variant, and checks the
   * screen. A finding fails the test at its end. `page` defaults to the newest.
   */
  capture(name: string, page?: Page): Promise<void>;
}

/** Returns the first demo company's account with `role`. */
export function getDemoAccount(role: Role): Credentials {
  return accounts.find(account => account.role === role)!;
}

/** A taller viewport clamps scroll offsets. The returned function restores them. */
async function saveScrollOffsets(page: Page): Promise<() => Promise<void>> {
  const offsets = await page.evaluateHandle(() =>
    [...document.querySelectorAll('div')]
      .filter(element => element.scrollTop > 0)
      .map(element => ({ element, top: element.scrollTop })),
  );
  return () =>
    offsets.evaluate(entries =>
      entries.forEach(({ element, top }) => element.scrollTo({ top })),
    );
}

async function captureVariants(page: Page, name: string): Promise<string[]> {
  const findings: string[] = [];
  const restoreScrollOffsets = await saveScrollOffsets(page);
  for (const variant of getSelectedVariants()) {
    await applyVariant(page, variant);
    await restoreScrollOffsets();
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
    });
    const defects = await page.evaluate(findLayoutDefects);
    if (AXE_VARIANT_NAMES.includes(variant.name)) {
      defects.push(...(await findAxeViolations(page)));
    }
    findings.push(...defects.map(defect => `${variant.name}: ${defect}`));
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await restoreScrollOffsets();
  return [...new Set(findings)];
}

async function writeReport(name: string, findings: string[]): Promise<void> {
  const reportPath = path.join(OUTPUT_DIRECTORY, 'findings', `${name}.txt`);
  if (findings.length === 0) {
    await rm(reportPath, { force: true });
  } else {
    await mkdir(path.dirname(reportPath), { recursive: true });
    await writeFile(reportPath, `${findings.join('\n')}\n`);
  }
}

export const test = base.extend<ScreenshotFixtures>({
  capture: ({ openPages }, provide) =>
    provide(async (name, page = openPages.at(-1)!) => {
      const findings = await captureVariants(page, name);
      await writeReport(name, findings);
      expect
        .soft(findings.length, `see screenshots/findings/${name}.txt`)
        .toBe(0);
    }),
});

export { expect };
