// Runs in the phone's WebView and in the preview's iframe.

// With the worker module loaded first, pdf.js needs no worker URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  getDocument,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type {
  PdfViewerMessage,
  PdfViewerOptions,
} from '../../src/services/device/pdfViewer/buildPdfViewerHtml';

declare global {
  interface Window {
    pdfViewerOptions: PdfViewerOptions;
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** Twice a phone's width, for zooming, and at most 11 MB for an A4 page. */
const PAGE_WIDTH_PX = Math.min(1400, 730 * window.devicePixelRatio);

function postViewerMessage(message: PdfViewerMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(json);
  } else {
    window.parent.postMessage(json, '*');
  }
}

function postError(error: unknown): void {
  postViewerMessage({ type: 'error', message: String(error) });
}

async function renderPage(
  page: PDFPageProxy,
  canvas: HTMLCanvasElement,
): Promise<void> {
  const scale = PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) {
    throw new Error(`no 2D context for page ${page.pageNumber}`);
  }
  await page.render({ canvasContext, viewport }).promise;
}

function appendCanvas(page: PDFPageProxy): HTMLCanvasElement {
  const { width, height } = page.getViewport({ scale: 1 });
  const canvas = document.createElement('canvas');
  canvas.style.aspectRatio = `${width} / ${height}`;
  return document.body.appendChild(canvas);
}

function appendLazyPage(page: PDFPageProxy): void {
  const canvas = appendCanvas(page);
  const observer = new IntersectionObserver(entries => {
    if (entries.some(entry => entry.isIntersecting)) {
      observer.disconnect();
      renderPage(page, canvas).catch(postError);
    }
  });
  observer.observe(canvas);
}

async function showDocument({
  base64,
  backgroundColor,
}: PdfViewerOptions): Promise<void> {
  document.body.style.backgroundColor = backgroundColor;
  const pdf = await getDocument({
    data: window.atob(base64),
    isEvalSupported: false,
  }).promise;

  const firstPage = await pdf.getPage(1);
  await renderPage(firstPage, appendCanvas(firstPage));
  for (let pageNumber = 2; pageNumber <= pdf.numPages; pageNumber++) {
    appendLazyPage(await pdf.getPage(pageNumber));
  }
  postViewerMessage({ type: 'loaded', pageCount: pdf.numPages });
}

showDocument(window.pdfViewerOptions).catch(postError);
