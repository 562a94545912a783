export { PdfPreview } from './components/PdfPreview';
export { PhotoGrid } from './components/PhotoGrid';
export { PhotoProblemMessage } from './components/PhotoProblemMessage';
export { PhotoSourceMenu } from './components/PhotoSourceMenu';
export { useAddPhotos } from './hooks/useAddPhotos';
export {
  type SharedDownload,
  useShareDownload,
} from './hooks/useShareDownload';
export { useShareFile } from './hooks/useShareFile';
export { createPdfFileName, useSharePdf } from './hooks/useSharePdf';
export { PdfDocumentScreen } from './screens/PdfDocumentScreen';
export { PhotoGalleryScreen } from './screens/PhotoGalleryScreen';
