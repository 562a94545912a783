import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { getErrorMessage } from '@/features/workspace';
import { useDevice } from '@/services/device/DeviceContext';
import { useWorkspace } from '@/services/workspace/hooks';
import { ErrorState } from '@/shared/components';
import { useTheme } from '@/theme';

interface PdfPreviewProps {
  remoteKey: string;
  label: string;
}

function PdfPages({ remoteKey, label }: PdfPreviewProps) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { files, PdfView } = useDevice();
  const { media } = useWorkspace();
  const [viewStatus, setViewStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const content = useQuery({
    queryKey: ['pdfContent', remoteKey],
    queryFn: async () => files.readBase64(await media.ensureLocal(remoteKey)),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (content.isError || viewStatus === 'failed') {
    return (
      // The parent may be shorter than the message.
      <ScrollView contentContainerStyle={tw`grow`}>
        <ErrorState
          title={t('media.pdfUnavailable')}
          message={
            content.isError
              ? getErrorMessage(content.error)
              : t('media.pdfDamaged')
          }
          onRetry={() =>
            content.isError ? content.refetch() : setViewStatus('loading')
          }
        />
      </ScrollView>
    );
  }
  return (
    <View style={tw`flex-1`}>
      {content.isSuccess && (
        <PdfView
          base64={content.data}
          accessibilityLabel={label}
          backgroundColor={colors.background}
          onLoad={() => setViewStatus('loaded')}
          onError={() => setViewStatus('failed')}
        />
      )}
      {viewStatus === 'loading' && (
        <View
          style={tw`absolute inset-0 items-center justify-center bg-background`}
        >
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.primary}
          />
        </View>
      )}
    </View>
  );
}

/** Fills its parent, downloading the file if needed. */
export function PdfPreview(props: PdfPreviewProps) {
  return <PdfPages key={props.remoteKey} {...props} />;
}
