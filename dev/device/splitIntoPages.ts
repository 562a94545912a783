export interface VerticalRange {
  top: number;
  bottom: number;
}

interface PageLayout {
  contentHeight: number;
  pageHeight: number;
  /** Ranges that a page break should not cut. */
  blocks: VerticalRange[];
}

/** Returns each page's range. Only a block taller than a page is cut. */
export function splitIntoPages({
  contentHeight,
  pageHeight,
  blocks,
}: PageLayout): VerticalRange[] {
  const blocksFromBottom = blocks
    .filter(block => block.bottom - block.top <= pageHeight)
    .sort((first, second) => second.top - first.top);
  const pages: VerticalRange[] = [];

  let top = 0;
  while (contentHeight - top > pageHeight) {
    let bottom = top + pageHeight;
    for (const block of blocksFromBottom) {
      if (top < block.top && block.top < bottom && bottom < block.bottom) {
        bottom = block.top;
      }
    }
    pages.push({ top, bottom });
    top = bottom;
  }
  return [...pages, { top, bottom: contentHeight }];
}
