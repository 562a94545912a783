import html2canvas from 'html2canvas-pro';
import { jsPDF } from 'jspdf';
import type { TemporaryFile } from '@/services/device/types';
import { createTemporaryFile } from './blobs';
import { splitIntoPages, type VerticalRange } from './splitIntoPages';

// A4 at 96 pixels an inch.
const MARGIN_PX = 45;
const CONTENT_WIDTH_PX = 794 - 2 * MARGIN_PX;
const CONTENT_HEIGHT_PX = 1123 - 2 * MARGIN_PX;

const RASTER_SCALE = 2;
const JPEG_QUALITY = 0.85;
const UNBREAKABLE_SELECTOR = 'tr, img, p, li, h1, h2, h3, h4';
/** A heading keeps this much of the following content on its page. */
const KEEP_WITH_NEXT_PX = 48;

function loadFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.style.cssText = `position: fixed; left: 100vw; border: 0; color-scheme: light; width: ${CONTENT_WIDTH_PX}px; height: ${CONTENT_HEIGHT_PX}px`;
  frame.srcdoc = html;
  return new Promise(resolve => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

function measureUnbreakableBlocks(body: HTMLElement): VerticalRange[] {
  return [...body.querySelectorAll('*')].flatMap(element => {
    const { breakInside, breakAfter } = getComputedStyle(element);
    if (breakInside !== 'avoid' && !element.matches(UNBREAKABLE_SELECTOR)) {
      return [];
    }
    const { top, bottom } = element.getBoundingClientRect();
    const trailingHeight = breakAfter === 'avoid' ? KEEP_WITH_NEXT_PX : 0;
    return {
      top: Math.round(top),
      bottom: Math.round(bottom) + trailingHeight,
    };
  });
}

async function rasterizeDocument({
  body,
  documentElement,
}: Document): Promise<Blob> {
  documentElement.style.overflow = 'hidden';
  const pages = splitIntoPages({
    contentHeight: documentElement.scrollHeight,
    pageHeight: CONTENT_HEIGHT_PX,
    blocks: measureUnbreakableBlocks(body),
  });
  const pdf = new jsPDF({ format: 'a4', unit: 'px', hotfixes: ['px_scaling'] });

  for (const [pageIndex, { top, bottom }] of pages.entries()) {
    const size = { width: CONTENT_WIDTH_PX, height: bottom - top };
    const canvas = await html2canvas(documentElement, {
      ...size,
      y: top,
      scale: RASTER_SCALE,
      logging: false,
    });
    if (pageIndex > 0) {
      pdf.addPage();
    }
    pdf.addImage({
      ...size,
      imageData: canvas.toDataURL('image/jpeg', JPEG_QUALITY),
      x: MARGIN_PX,
      y: MARGIN_PX,
    });
  }
  return pdf.output('blob');
}

/** Each page is an image, whereas a phone's PDF has selectable text. */
export async function renderPdf(html: string): Promise<TemporaryFile> {
  const frame = await loadFrame(html);
  try {
    if (!frame.contentDocument) {
      throw new Error('the PDF frame has no document');
    }
    return createTemporaryFile(await rasterizeDocument(frame.contentDocument));
  } finally {
    frame.remove();
  }
}
