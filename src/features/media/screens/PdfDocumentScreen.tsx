import { useTranslation } from 'react-i18next';

import { StackLayout } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { PdfPreview } from '../components/PdfPreview';
import { useSharePdf } from '../hooks/useSharePdf';

export function PdfDocumentScreen({ route }: ScreenProps<'PdfDocument'>) {
  const { remoteKey, title } = route.params;
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  return (
    <StackLayout
      title={title}
      isScrollable={false}
      action={{
        icon: 'share-variant-outline',
        label: t('media.sharePdf'),
        onPress: () => sharePdf(remoteKey, title),
      }}
    >
      <PdfPreview remoteKey={remoteKey} label={title} />
    </StackLayout>
  );
}
