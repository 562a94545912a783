import viewerScript from './generated/viewerScript.json';

/** What the page posts, as JSON, to `window.ReactNativeWebView ?? parent`. */
export type PdfViewerMessage =
  { type: 'loaded'; pageCount: number } | { type: 'error'; message: string };

export interface PdfViewerOptions {
  base64: string;
  backgroundColor: string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data: blob:";

/** Returns a self-contained page that displays a PDF without any request. */
export function buildPdfViewerHtml({
  base64,
  backgroundColor,
}: PdfViewerOptions): string {
  // An unescaped "<" could close the script element.
  const optionsJson = JSON.stringify({ base64, backgroundColor }).replace(
    /</g,
    '\\u003c',
  );

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<style>
body { margin: 12px; }
canvas { display: block; width: 100%; margin-bottom: 12px; background: white; }
</style>
</head>
<body>
<script>window.pdfViewerOptions = ${optionsJson};</script>
<script>${viewerScript}</script>
</body>
</html>`;
}
