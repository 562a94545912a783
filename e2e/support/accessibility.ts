import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const DIALOG_SELECTOR = '[role="dialog"]';

/** Describes each serious or critical axe-core violation on the page. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Only the top sheet has this role, and nothing under it can be reached.
  const hasDialog = (await page.locator(DIALOG_SELECTOR).count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .include(hasDialog ? DIALOG_SELECTOR : 'html')
    // The default mode opens a second page for each run.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => {
        const html = node.html.replace(/ (class|style)="[^"]*"/g, '');
        const reason = [...node.any, ...node.all, ...node.none][0]?.message;
        return `${id}: ${html.slice(0, 160)} (${reason})`;
      }),
    );
}
