import { buildPdfViewerHtml } from '@/services/device/pdfViewer/buildPdfViewerHtml';

it('does not let an option close its script element', () => {
  const html = buildPdfViewerHtml({
    base64: '</script><h1>',
    backgroundColor: 'white',
  });

  expect(html.match(/<\/script>/g)).toHaveLength(2);
});
