import type { Page } from '@playwright/test';
import type {} from '../../dev/previewControls';

/** Reanimated and Animated run in JavaScript, where Playwright cannot skip them. */
const ANIMATION_DURATION_MS = 500;

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

function createVariant(
  colorScheme: Variant['colorScheme'],
  viewport: Variant['viewport'],
): Variant {
  const name = `${colorScheme}-${viewport.width}`;
  return { name, colorScheme, viewport, fontScale: 1 };
}

/** Every flow runs in this variant between its captures. */
export const DEFAULT_VARIANT = createVariant('light', DEFAULT_VIEWPORT);

export const LARGE_TEXT_VARIANT: Variant = {
  ...DEFAULT_VARIANT,
  name: 'text-200',
  fontScale: 2,
};

/** The order needs the fewest changes of colour scheme, which render everything. */
const VARIANTS = [
  DEFAULT_VARIANT,
  createVariant('light', SMALL_VIEWPORT),
  createVariant('light', LARGE_VIEWPORT),
  createVariant('dark', LARGE_VIEWPORT),
  createVariant('dark', SMALL_VIEWPORT),
  createVariant('dark', DEFAULT_VIEWPORT),
  LARGE_TEXT_VARIANT,
];

/** Returns the variants that `VARIANTS` in the environment names, or all of them. */
export function getSelectedVariants(): Variant[] {
  const names = process.env.VARIANTS?.split(',');
  return (
    names?.map(name => {
      const variant = VARIANTS.find(candidate => candidate.name === name);
      if (!variant) {
        const validNames = VARIANTS.map(candidate => candidate.name).join(', ');
        throw new Error(`VARIANTS has "${name}". Expected: ${validNames}`);
      }
      return variant;
    }) ?? VARIANTS
  );
}

/**
 * A sheet finds its position only when its own size changes, using the window
 * height of that moment. Runs in the page, and resolves once sheets are still.
 */
async function repositionSheets(): Promise<void> {
  const STILL_FRAME_COUNT = 8;
  const modals = [...document.querySelectorAll<HTMLElement>('[aria-modal]')];
  if (modals.length === 0) {
    return;
  }
  for (const width of ['calc(100% - 1px)', '']) {
    modals.forEach(modal => modal.style.setProperty('width', width));
    let lastTops = '';
    for (let stillCount = 0; stillCount < STILL_FRAME_COUNT;) {
      await new Promise(requestAnimationFrame);
      const tops = modals
        .map(modal => modal.querySelector('[role="heading"]'))
        .map(heading => Math.round(heading?.getBoundingClientRect().top ?? 0))
        .join();
      stillCount = tops === lastTops ? stillCount + 1 : 0;
      lastTops = tops;
    }
  }
}

/** Switches the open screen to `variant`, and waits for its layout. */
export async function applyVariant(
  page: Page,
  { colorScheme, viewport, fontScale }: Variant,
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(scale => {
    window.previewControls.setFontScale(scale);
    window.previewControls.scaleMountedText();
  }, fontScale);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // The new layout can mount more text.
  await page.evaluate(() => window.previewControls.scaleMountedText());
  await page.evaluate(repositionSheets);
}
