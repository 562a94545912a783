import { Mutex } from 'async-mutex';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';

import type { PdfRenderer } from '../types';
import { assertFileExists, toFileUri } from './fileSystem';

const RENDER_TIMEOUT_MS = 30_000;

/** Lengths are in points. Only iOS reads the options after `height`. */
const A4_PAGE: Omit<PDFOptions, 'html'> = {
  width: 595,
  height: 842,
  padding: 28,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

/** Android rejects an overlapping call, and iOS drops the earlier promise. */
const renderMutex = new Mutex();

/** iOS has no timeout, so a failed page load would hold the mutex forever. */
function generatePdfFile(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    generatePDF({ html, ...A4_PAGE })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const filePath = await renderMutex.runExclusive(() =>
      generatePdfFile(html),
    );
    // iOS resolves even when it fails to write the file.
    await assertFileExists(filePath);
    return { uri: toFileUri(filePath) };
  },
};
