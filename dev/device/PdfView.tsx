import { useEffect, useMemo, useRef } from 'react';
import {
  buildPdfViewerHtml,
  type PdfViewerMessage,
} from '@/services/device/pdfViewer/buildPdfViewerHtml';
import type { PdfViewProps } from '@/services/device/types';

export function PdfView({
  base64,
  accessibilityLabel,
  backgroundColor,
  onLoad,
  onError,
}: PdfViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const html = useMemo(
    () => buildPdfViewerHtml({ base64, backgroundColor }),
    [base64, backgroundColor],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source !== frameRef.current?.contentWindow) {
        return;
      }
      const message: PdfViewerMessage = JSON.parse(event.data);
      if (message.type === 'loaded') {
        onLoad(message.pageCount);
      } else {
        onError(new Error(message.message));
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onLoad, onError]);

  return (
    <iframe
      ref={frameRef}
      className="device-fill"
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={html}
    />
  );
}
