/**
 * Describes each clipped or overflowing text and control. It runs in the page,
 * through `page.evaluate`, so it can use nothing from outside its own body.
 */
export function findLayoutDefects(): string[] {
  const TOLERANCE_PX = 2;
  /** A longer word, an address or a file name may have to break anywhere. */
  const UNBREAKABLE_WORD = /(?<![\S])\p{L}{2,14}(?=[.,:]?(\s|$))/gu;
  const CONTROL_SELECTOR =
    'input, textarea, button, [role="button"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';

  /** Returns the axis on which `element` leaves a container that does not scroll. */
  function findOverflowAxis(element: Element, isText: boolean): string | null {
    const box = element.getBoundingClientRect();
    const hasNegativeMargin = getComputedStyle(element).margin.includes('-');
    let checksX = true;
    let checksY = true;
    for (
      let parent = element.parentElement;
      parent;
      parent = parent.parentElement
    ) {
      const style = getComputedStyle(parent);
      const bounds = parent.getBoundingClientRect();
      checksX &&= !/auto|scroll/.test(style.overflowX);
      checksY &&= !/auto|scroll/.test(style.overflowY);
      if (bounds.width === 0 || bounds.height === 0) {
        continue;
      }
      // A control or a negative margin overlaps a transparent parent on purpose.
      const isBoundary =
        style.overflow !== 'visible' ||
        (isText && !hasNegativeMargin && parent === element.parentElement) ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const overflowX = Math.max(
        bounds.left - box.left,
        box.right - bounds.right,
      );
      const overflowY = Math.max(
        bounds.top - box.top,
        box.bottom - bounds.bottom,
      );
      if (isBoundary && checksX && overflowX > TOLERANCE_PX) {
        return 'horizontally';
      }
      if (isBoundary && checksY && overflowY > TOLERANCE_PX) {
        return 'vertically';
      }
    }
    return null;
  }

  function findBrokenWord(element: Element): string | undefined {
    const range = document.createRange();
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) {
        continue;
      }
      for (const match of node.data.matchAll(UNBREAKABLE_WORD)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(rect => rect.top);
        if (new Set(lineTops).size > 1) {
          return match[0];
        }
      }
    }
    return undefined;
  }

  function describeDefect(element: Element): string | null {
    const isText = !element.matches(CONTROL_SELECTOR);
    const overflowAxis = findOverflowAxis(element, isText);
    if (overflowAxis) {
      return `overflows ${overflowAxis}`;
    }
    if (!isText) {
      return null;
    }
    if (element.scrollWidth > element.clientWidth + TOLERANCE_PX) {
      return 'is truncated';
    }
    const brokenWord = findBrokenWord(element);
    return brokenWord ? `breaks inside "${brokenWord}"` : null;
  }

  // A sheet covers the screen, which has its own capture.
  const root =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  return [...root.querySelectorAll(`[dir="auto"], ${CONTROL_SELECTOR}`)]
    .filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        // A sheet's backdrop is taller than the window.
        !(
          element.matches(CONTROL_SELECTOR) &&
          element.textContent === '' &&
          element.clientHeight > innerHeight
        ) &&
        !element.closest('[aria-hidden="true"]'),
    )
    .flatMap(element => {
      const defect = describeDefect(element);
      const name = element.ariaLabel ?? element.textContent ?? '';
      return defect ? [`"${name.slice(0, 60)}" ${defect}`] : [];
    });
}
