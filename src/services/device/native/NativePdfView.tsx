import { useMemo, type JSX } from 'react';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import {
  buildPdfViewerHtml,
  type PdfViewerMessage,
} from '../pdfViewer/buildPdfViewerHtml';
import type { PdfViewProps } from '../types';

/** A URL outside this list would open in the browser, so every URL is in it. */
const ALL_ORIGINS = ['*'];

export function NativePdfView({
  base64,
  accessibilityLabel,
  backgroundColor,
  onLoad,
  onError,
}: PdfViewProps): JSX.Element {
  // Metro's inline requires defer loading the 2 MB viewer script to this call.
  const source = useMemo(
    () => ({ html: buildPdfViewerHtml({ base64, backgroundColor }) }),
    [base64, backgroundColor],
  );

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message: PdfViewerMessage = JSON.parse(nativeEvent.data);
    if (message.type === 'loaded') {
      onLoad(message.pageCount);
    } else {
      onError(new Error(message.message));
    }
  }

  function handleProcessTermination(): void {
    onError(new Error('The web content process of the PDF viewer terminated'));
  }

  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={source}
      style={{ backgroundColor }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={handleMessage}
      onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
      onContentProcessDidTerminate={handleProcessTermination}
      onRenderProcessGone={handleProcessTermination}
    />
  );
}
